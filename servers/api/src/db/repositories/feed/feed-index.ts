import type { Category } from '@item-sharing/shared/rules';
import type { Database, Statement } from 'better-sqlite3';
import type { CellRange } from './cell-walk';
import { Density } from './density';
import type { FeedSearch } from './feed-search';
import {
  BLOCKED_SQL,
  candidatesSql,
  CARDS_SQL,
  CELL_SAMPLE_SQL,
  LAST_KEY_SQL,
  TEXT_SAMPLE_SQL,
  WITH_SHORT_WORD_SQL,
  WITH_TRIGRAMS_SQL,
  type Source,
} from './feed-sql';
import type { Bounds, Candidate, Entry } from './shortlist';
import { unitVectorOf } from './sphere';
import { TextSample } from './text-sample';

/** A further trigram costs more to look up than the few false matches that it removes. */
const TRIGRAMS_PER_PROBE = 3;
const SHORT_WORD_PROBES = 3;
/** The samples are drawn again after this many posts, plus a tenth of the items. */
const RESAMPLE_AFTER_POSTS = 100;

interface Samples {
  density: Density;
  text?: TextSample;
  goodUntilKey: number;
}

/** The reads that a feed search is made of, as prepared SQLite statements. */
export class FeedIndex {
  private readonly statements = new Map<string, Statement>();
  private samples?: Samples;

  constructor(private readonly sqlite: Database) {}

  density(): Density {
    return this.currentSamples().density;
  }

  textSample(): TextSample {
    return (this.currentSamples().text ??= new TextSample(
      this.prepared(TEXT_SAMPLE_SQL).pluck().all() as string[],
    ));
  }

  /** `source` is one of those that take a list: of cell ranges, or of keys. */
  candidates(
    source: Source,
    search: FeedSearch,
    bounds: Bounds,
    list: CellRange[] | number[],
  ): Candidate[] {
    const statement = this.prepared(candidatesSql(source, search)).raw();
    return statement.all(
      search.words,
      parametersOf(search, bounds, list),
    ) as Candidate[];
  }

  newestFirst(search: FeedSearch, bounds: Bounds): Iterable<Candidate> {
    const statement = this.prepared(candidatesSql('newest', search)).raw();
    return statement.iterate(
      search.words,
      parametersOf(search, bounds, []),
    ) as Iterable<Candidate>;
  }

  /** The keys of all items that may contain the words, or null if there are more than `most`. */
  keysThatMayMatch(words: string[], most: number): number[] | null {
    const limit = Math.ceil(most) + 1;
    for (const [sql, term] of this.probesFor(words)) {
      const keys = this.prepared(sql).pluck().all({ term, limit }) as number[];
      if (keys.length < limit) return keys;
    }
    return null;
  }

  /** The users whom the viewer blocks or is blocked by. */
  blockedWith(viewerKey: number): Set<number> {
    return new Set(
      this.prepared(BLOCKED_SQL).pluck().all({ viewerKey }) as number[],
    );
  }

  cardsJson(entries: Entry[]): string {
    const list = JSON.stringify(entries.map(({ cell, key }) => [cell, key]));
    return this.prepared(CARDS_SQL).pluck().get({ list }) as string;
  }

  /** Each of these lists every match, and maybe more: the long words together, or one short word. */
  private probesFor(words: string[]): [sql: string, term: string][] {
    const probes = words
      .filter(word => Array.from(word).length < 3)
      .slice(0, SHORT_WORD_PROBES)
      .map((word): [string, string] => [WITH_SHORT_WORD_SQL, word]);
    const trigrams = this.textSample()
      .rarestTrigrams(words)
      .slice(0, TRIGRAMS_PER_PROBE)
      .map(trigram => `"${trigram.replaceAll('"', '""')}"`);
    if (trigrams.length > 0)
      probes.unshift([WITH_TRIGRAMS_SQL, trigrams.join(' AND ')]);
    return probes;
  }

  private currentSamples(): Samples {
    const lastKey = this.prepared(LAST_KEY_SQL).pluck().get() as number;
    if (!this.samples || lastKey > this.samples.goodUntilKey) {
      const rows = this.prepared(CELL_SAMPLE_SQL).raw().iterate();
      const density = new Density(rows as Iterable<[number, Category]>);
      const goodUntilKey = lastKey + RESAMPLE_AFTER_POSTS + density.total / 10;
      this.samples = { density, goodUntilKey };
    }
    return this.samples;
  }

  private prepared(sql: string): Statement {
    const statement = this.statements.get(sql) ?? this.sqlite.prepare(sql);
    this.statements.set(sql, statement);
    return statement;
  }
}

function parametersOf(
  search: FeedSearch,
  bounds: Bounds,
  list: CellRange[] | number[],
): object {
  const { x, y, z } = unitVectorOf(search.origin);
  return {
    x,
    y,
    z,
    minSquared: bounds.minChord ** 2,
    maxSquared: bounds.maxChord ** 2,
    earliest: bounds.earliest,
    latest: bounds.latest,
    categories: JSON.stringify(search.categories),
    list: JSON.stringify(list),
  };
}

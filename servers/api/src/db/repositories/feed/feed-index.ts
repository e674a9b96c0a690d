import type { Category } from '@item-sharing/shared/rules';
import type { Database, Statement } from 'better-sqlite3';
import type { ItemSummaryRow } from '../../../views/item-summary.view';
import type { CellRange } from './cell-walk';
import { Density } from './density';
import type { FeedSearch } from './feed-search';
import {
  candidatesSql,
  CARDS_SQL,
  LAST_KEY_SQL,
  SAMPLE_SQL,
  WITH_SHORT_WORD_SQL,
  WITH_TRIGRAMS_SQL,
  type Source,
} from './feed-sql';
import type { Bounds, Candidate } from './shortlist';
import { unitVectorOf } from './sphere';

/** More would hardly narrow the match. */
const MAX_TRIGRAMS = 24;
const MAX_SHORT_WORDS = 3;
/** The sample is drawn again after this many posts, plus a tenth of the items. */
const RESAMPLE_AFTER_POSTS = 100;

function quotedTrigramsOf(word: string): string[] {
  const letters = Array.from(word, letter => (letter === '"' ? '""' : letter));
  return letters
    .slice(2)
    .map((_, at) => `"${letters.slice(at, at + 3).join('')}"`);
}

/** Each of these lists every match, and maybe more: the long words together, or one short word. */
function probesFor(words: string[]): [sql: string, term: string][] {
  const trigrams = [...new Set(words.flatMap(quotedTrigramsOf))].slice(
    0,
    MAX_TRIGRAMS,
  );
  const probes = words
    .filter(word => Array.from(word).length < 3)
    .slice(0, MAX_SHORT_WORDS)
    .map((word): [string, string] => [WITH_SHORT_WORD_SQL, word]);
  if (trigrams.length > 0)
    probes.unshift([WITH_TRIGRAMS_SQL, trigrams.join(' AND ')]);
  return probes;
}

/** The reads that a feed search is made of, as prepared SQLite statements. */
export class FeedIndex {
  private readonly statements = new Map<string, Statement>();
  private sample?: { density: Density; goodUntilKey: number };

  constructor(private readonly sqlite: Database) {}

  density(): Density {
    const lastKey = this.prepared(LAST_KEY_SQL).pluck().get() as number;
    if (!this.sample || lastKey > this.sample.goodUntilKey) {
      const density = this.drawSample();
      const goodUntilKey = lastKey + RESAMPLE_AFTER_POSTS + density.total / 10;
      this.sample = { density, goodUntilKey };
    }
    return this.sample.density;
  }

  inCells(
    search: FeedSearch,
    bounds: Bounds,
    ranges: CellRange[],
  ): Candidate[] {
    const source = search.categories.length > 0 ? 'categoryCells' : 'cells';
    return this.candidates(source, search).all(
      ...parametersOf(search, bounds, ranges),
    );
  }

  withKeys(search: FeedSearch, bounds: Bounds, keys: number[]): Candidate[] {
    return this.candidates('keys', search).all(
      ...parametersOf(search, bounds, keys),
    );
  }

  newestFirst(search: FeedSearch, bounds: Bounds): Iterable<Candidate> {
    return this.candidates('newest', search).iterate(
      ...parametersOf(search, bounds),
    );
  }

  /** The keys of all items that may contain the words, or null if there are more than `most`. */
  keysThatMayMatch(words: string[], most: number): number[] | null {
    const limit = Math.ceil(most) + 1;
    for (const [sql, term] of probesFor(words)) {
      const keys = this.prepared(sql).pluck().all({ term, limit }) as number[];
      if (keys.length < limit) return keys;
    }
    return null;
  }

  /** In the order of the keys. */
  cards(keys: number[]): ItemSummaryRow[] {
    const list = JSON.stringify(keys);
    return this.prepared(CARDS_SQL).all({ list }) as ItemSummaryRow[];
  }

  private drawSample(): Density {
    const cellNumbers: number[] = [];
    const categoryCounts = new Map<Category, number>();
    const rows = this.prepared(SAMPLE_SQL).raw().iterate();
    for (const [cell, category] of rows as Iterable<[number, Category]>) {
      cellNumbers.push(cell);
      categoryCounts.set(category, (categoryCounts.get(category) ?? 0) + 1);
    }
    return new Density(Float64Array.from(cellNumbers), categoryCounts);
  }

  private candidates(
    source: Source,
    search: FeedSearch,
  ): Statement<unknown[], Candidate> {
    return this.prepared(candidatesSql(source, search)).raw() as Statement<
      unknown[],
      Candidate
    >;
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
  list?: CellRange[] | number[],
): unknown[] {
  const { x, y, z } = unitVectorOf(search.origin);
  const named = {
    x,
    y,
    z,
    minSquared: bounds.minChord ** 2,
    maxSquared: bounds.maxChord ** 2,
    earliest: bounds.earliest,
    latest: bounds.latest,
    viewerKey: search.viewerKey,
    categories: JSON.stringify(search.categories),
    list: JSON.stringify(list),
  };
  return [search.words, named];
}

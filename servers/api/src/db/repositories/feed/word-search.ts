import { setImmediate } from 'node:timers/promises';
import type { Database } from 'better-sqlite3';
import type { Catalogue } from './catalogue';
import type { Cell } from './cells';
import {
  TEXT_SAMPLE_SQL,
  WITH_SHORT_WORD_SQL,
  WITH_TRIGRAMS_SQL,
  withWordsSql,
  type TextSource,
} from './feed-sql';
import { LeafWalk } from './leaf-walk';
import type { Reader } from './reader-threads';
import type { Shortlist } from './shortlist';
import { TextSample } from './text-sample';

/** The first batch of leaves should hold this many times the matches wanted. Each later one is twice as large. */
const FIRST_BATCH_MARGIN = 2;
/** Bounds the time that one batch takes on the main thread. */
const MOST_IN_BATCH = 50_000;
/** Reading a text by its key costs as much as scanning this many in the index. */
const KEY_READ_COST = 6;
/** A further trigram costs more to look up than the few false matches that it removes. */
const TRIGRAMS_PER_PROBE = 3;
const SHORT_WORD_PROBES = 3;
/** The sample is drawn again after this many changes, plus a tenth of the items. */
const RESAMPLE_AFTER_CHANGES = 100;

/** The next leaves, holding about this many items, as ranges of cell numbers. */
function takeRanges(
  walk: LeafWalk,
  wanted: number,
): { ranges: [number, number][]; items: number } {
  const cells: Cell[] = [];
  let items = 0;
  for (let leaf; items < wanted && (leaf = walk.next()); items += leaf.count)
    cells.push(leaf.cell);

  const ranges: [number, number][] = [];
  for (const { first, span } of cells.sort((a, b) => a.first - b.first)) {
    const previous = ranges.at(-1);
    if (previous?.[1] === first) previous[1] += span;
    else ranges.push([first, first + span]);
  }
  return { ranges, items };
}

/** Scans texts leaf by leaf, until asking the trigram index for every match is cheaper. */
export class WordSearch {
  private sampled?: { sample: TextSample; goodUntil: number };

  constructor(
    private readonly sqlite: Database,
    private readonly catalogue: Catalogue,
    private readonly reader: Reader,
  ) {}

  async fill(shortlist: Shortlist, words: string[]): Promise<void> {
    const { root, listings } = this.catalogue;
    const walk = new LeafWalk(root, shortlist);
    const share = this.sample().shareOf(words);
    const offered = new Set<number>();
    const offerMatches = async (
      source: TextSource,
      list: unknown[],
    ): Promise<void> => {
      for (const key of await this.reader.read<number>(
        withWordsSql(source, words),
        JSON.stringify(list),
        ...words,
      )) {
        if (listings.has(key) && !offered.has(key)) shortlist.offer(key);
        offered.add(key);
      }
    };

    // A probe for fewer matches than are expected, or than the last one found, would be wasted.
    let probedUpTo = share * root.count;
    for (
      let batch = (FIRST_BATCH_MARGIN * shortlist.capacity) / share;
      ;
      batch *= 2
    ) {
      const worthProbing = 2 * KEY_READ_COST * probedUpTo;
      const { ranges, items } = takeRanges(
        walk,
        Math.min(batch, worthProbing, MOST_IN_BATCH),
      );
      if (items === 0) return;
      const affordable = Math.ceil(
        Math.min(items, MOST_IN_BATCH) / KEY_READ_COST,
      );
      if (affordable > probedUpTo) {
        const keys = await this.keysThatMayMatch(
          words,
          (probedUpTo = affordable),
        );
        if (keys) return offerMatches('keys', keys);
      }
      await offerMatches('ranges', ranges);
      // The threads' answers can arrive back to back, without the event loop turning.
      if (batch > MOST_IN_BATCH / 10) await setImmediate();
    }
  }

  /** The keys of all items that may contain the words, unless there are more than `most`. */
  private async keysThatMayMatch(
    words: string[],
    most: number,
  ): Promise<number[] | undefined> {
    for (const [sql, term] of this.probesFor(words)) {
      const keys = await this.reader.read<number>(sql, {
        term,
        limit: most + 1,
      });
      if (keys.length <= most) return keys;
    }
    return undefined;
  }

  /** Each of these lists every match, and maybe more: the long words together, or one short word. */
  private probesFor(words: string[]): [sql: string, term: string][] {
    const probes = words
      .filter(word => Array.from(word).length < 3)
      .slice(0, SHORT_WORD_PROBES)
      .map((word): [string, string] => [WITH_SHORT_WORD_SQL, word]);
    const trigrams = this.sample()
      .rarestTrigrams(words)
      .slice(0, TRIGRAMS_PER_PROBE)
      .map(trigram => `"${trigram.replaceAll('"', '""')}"`);
    if (trigrams.length > 0)
      probes.unshift([WITH_TRIGRAMS_SQL, trigrams.join(' AND ')]);
    return probes;
  }

  private sample(): TextSample {
    const { revision, root } = this.catalogue;
    if (!this.sampled || revision > this.sampled.goodUntil) {
      const texts = this.sqlite
        .prepare<[], string>(TEXT_SAMPLE_SQL)
        .pluck()
        .all();
      this.sampled = {
        sample: new TextSample(texts),
        goodUntil: revision + RESAMPLE_AFTER_CHANGES + root.count / 10,
      };
    }
    return this.sampled.sample;
  }
}

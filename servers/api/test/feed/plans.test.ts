import { describe, expect, it } from 'vitest';
import {
  candidatesSql,
  CARDS_SQL,
  SAMPLE_SQL,
} from '../../src/db/repositories/feed/feed-sql';
import { Shelf } from './shelf';

const { sqlite } = new Shelf();

function planOf(sql: string) {
  const steps = sqlite
    .prepare(`EXPLAIN QUERY PLAN ${sql.replace(/:\w+|\?/g, '(SELECT 1)')}`)
    .all();
  return steps.map(step => (step as { detail: string }).detail).join('\n');
}

describe("the feed's query plans", () => {
  it.each([
    ['cells', [], 'COVERING INDEX feed_by_cell (cell>? AND cell<?)'],
    [
      'categoryCells',
      ['toys'],
      'COVERING INDEX feed_by_category (category=? AND cell>? AND cell<?)',
    ],
    [
      'newest',
      ['toys'],
      'COVERING INDEX feed_by_time (created_at>? AND created_at<?)',
    ],
    ['keys', ['toys'], 'INTEGER PRIMARY KEY (rowid=?)'],
  ] as const)(
    'reach items by %s, with no scan and no sort',
    (source, categories, access) => {
      const plan = planOf(
        candidatesSql(source, { categories: [...categories], words: [] }),
      );
      expect(plan).toContain(`SEARCH items USING ${access}`);
      expect(plan).not.toMatch(
        /SCAN (items|blocks)|TEMP B-TREE|CORRELATED|AUTOMATIC/,
      );

      const withWords = planOf(
        candidatesSql(source, { categories: [...categories], words: ['tv'] }),
      );
      expect(withWords).toContain(
        `SEARCH items USING ${access.replace('COVERING ', '')}`,
      );
    },
  );

  it('read a card and its giver by key, in one statement for the page', () => {
    expect(planOf(CARDS_SQL)).toMatch(
      /items USING INTEGER PRIMARY KEY.*\n.*users USING INTEGER PRIMARY KEY/,
    );
  });

  it('draw the sample from an index alone', () => {
    expect(planOf(SAMPLE_SQL)).toBe(
      'SCAN items USING COVERING INDEX feed_by_cell',
    );
  });
});

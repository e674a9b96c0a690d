import { describe, expect, it } from 'vitest';
import {
  candidatesSql,
  CARDS_SQL,
  CELL_SAMPLE_SQL,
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
    ['cells', [], [], 'COVERING INDEX feed_by_cell (cell>? AND cell<?)'],
    [
      'categoryCells',
      ['toys'],
      [],
      'COVERING INDEX feed_by_category (category=? AND cell>? AND cell<?)',
    ],
    [
      'textCells',
      ['toys'],
      ['tv'],
      'COVERING INDEX feed_with_text (cell>? AND cell<?)',
    ],
    [
      'newest',
      ['toys'],
      [],
      'COVERING INDEX feed_by_time (created_at>? AND created_at<?)',
    ],
    [
      'newest',
      [],
      ['tv'],
      'INDEX feed_by_time (created_at>? AND created_at<?)',
    ],
    ['keys', ['toys'], ['tv'], 'INTEGER PRIMARY KEY (rowid=?)'],
  ] as const)(
    'reach items by %s with %j %j, with no scan and no sort',
    (source, categories, words, access) => {
      const plan = planOf(
        candidatesSql(source, {
          categories: [...categories],
          words: [...words],
        }),
      );
      expect(plan).toContain(`SEARCH items USING ${access}`);
      expect(plan).not.toMatch(
        /SCAN (items|blocks)|TEMP B-TREE|CORRELATED|AUTOMATIC/,
      );
    },
  );

  it('read a card and its giver by key, in one statement for the page', () => {
    expect(planOf(CARDS_SQL)).toMatch(
      /COVERING INDEX feed_cards \(cell=\? AND key=\?.*\n.*users USING INTEGER PRIMARY KEY/,
    );
  });

  it('draw the sample from an index alone', () => {
    expect(planOf(CELL_SAMPLE_SQL)).toBe(
      'SCAN items USING COVERING INDEX feed_by_cell',
    );
  });
});

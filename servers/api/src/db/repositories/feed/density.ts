import {
  toRadians,
  type Category,
  type GeoPoint,
} from '@item-sharing/shared/rules';
import { leastChord, quartersOf, WORLD, type Cell } from './cells';

export const SAMPLE_ONE_IN = 16;

/**
 * Roughly where the available items are, from a sample of them. It chooses how to search and
 * never what to leave out, so a stale one costs time and nothing else.
 */
export class Density {
  readonly total: number;
  private readonly cellNumbers: Float64Array;
  private readonly categoryCounts = new Map<Category, number>();

  /** The sample comes sorted by cell. */
  constructor(sample: Iterable<[cell: number, category: Category]>) {
    const cellNumbers: number[] = [];
    for (const [cell, category] of sample) {
      cellNumbers.push(cell);
      this.categoryCounts.set(
        category,
        (this.categoryCounts.get(category) ?? 0) + 1,
      );
    }
    this.cellNumbers = Float64Array.from(cellNumbers);
    this.total = cellNumbers.length * SAMPLE_ONE_IN;
  }

  itemsIn({ first, span }: Cell): number {
    return (this.below(first + span) - this.below(first)) * SAMPLE_ONE_IN;
  }

  itemsWithin(origin: GeoPoint, chord: number, cell: Cell = WORLD): number {
    const items = this.itemsIn(cell);
    if (items === 0 || leastChord(origin, cell) > chord) return 0;
    if (cell.span === 1 || toRadians(cell.height) < chord / 3) return items;
    return quartersOf(cell).reduce(
      (sum, quarter) => sum + this.itemsWithin(origin, chord, quarter),
      0,
    );
  }

  /** The part of all items that is in these categories. Never zero. */
  shareOf(categories: Category[]): number {
    if (categories.length === 0) return 1;
    const sampled = categories.reduce(
      (sum, category) => sum + (this.categoryCounts.get(category) ?? 0),
      0,
    );
    return (sampled + 1) / (this.cellNumbers.length + 1);
  }

  private below(cellNumber: number): number {
    let low = 0;
    let high = this.cellNumbers.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.cellNumbers[middle] as number) < cellNumber) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

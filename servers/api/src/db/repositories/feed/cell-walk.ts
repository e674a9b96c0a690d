import type { GeoPoint } from '@item-sharing/shared/rules';
import TinyQueue from 'tinyqueue';
import {
  greatestSquaredChord,
  leastChord,
  quartersOf,
  WORLD,
  type Cell,
} from './cells';
import { SAMPLE_ONE_IN, type Density } from './density';
import type { Bounds } from './shortlist';

/** From the first cell number up to, and not including, the second. */
export type CellRange = [number, number];

interface Batch {
  ranges: CellRange[];
  /** An estimate. */
  items: number;
}

/** A batch is cut into cells of at most this part of it, so that it is roughly a disc. */
const CELLS_PER_BATCH = 6;
/** The sample says too little about a smaller cell to be worth splitting it. */
const SMALL_CELL_ITEMS = 2 * SAMPLE_ONE_IN;
/** What a cell with no sampled item is taken to hold. */
const UNSEEN_ITEMS = SAMPLE_ONE_IN / 4;
/** Covers the rounding in `greatestSquaredChord`. */
const SQUARED_SLACK = 1e-12;

function joinAdjacent(cells: Cell[]): CellRange[] {
  const ranges: CellRange[] = [];
  for (const { first, span } of cells.sort((a, b) => a.first - b.first)) {
    const previous = ranges.at(-1);
    if (previous?.[1] === first) previous[1] += span;
    else ranges.push([first, first + span]);
  }
  return ranges;
}

/** Hands out the world's cells, each once, from the nearest outwards. */
export class CellWalk {
  private readonly waiting = new TinyQueue(
    [{ cell: WORLD, chord: 0 }],
    (a, b) => a.chord - b.chord,
  );

  constructor(
    private readonly origin: GeoPoint,
    private readonly density: Density,
  ) {}

  /** The next cells, holding about this many items. Empty when none is left within the bounds. */
  take(items: number, { minChord, maxChord }: Bounds): Batch {
    const taken: Cell[] = [];
    let takenItems = 0;
    while (takenItems < items) {
      const next = this.waiting.pop();
      // Bounds only narrow, so a cell beyond them is never wanted again.
      if (!next || next.chord > maxChord) break;
      const { cell, chord } = next;
      if (chord < minChord && this.liesWithin(cell, minChord)) continue;

      const held = this.density.itemsIn(cell);
      if (
        held > Math.max(items / CELLS_PER_BATCH, SMALL_CELL_ITEMS) &&
        cell.span > 1
      ) {
        this.split(cell);
      } else {
        taken.push(cell);
        takenItems += held || UNSEEN_ITEMS;
      }
    }
    return { ranges: joinAdjacent(taken), items: takenItems };
  }

  private liesWithin(cell: Cell, chord: number): boolean {
    return greatestSquaredChord(this.origin, cell) + SQUARED_SLACK < chord ** 2;
  }

  private split(cell: Cell): void {
    for (const quarter of quartersOf(cell)) {
      const chord = leastChord(this.origin, quarter);
      this.waiting.push({ cell: quarter, chord });
    }
  }
}

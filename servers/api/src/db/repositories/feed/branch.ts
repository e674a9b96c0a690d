import { quarterHolding, quarterOf, radiusMetresOf, type Cell } from './cells';
import type { Listings } from './listings';

const MOST_KEYS_IN_LEAF = 64;

/** A cell of the quadtree: a leaf that holds keys, or a fork with up to four quarters. */
export class Branch {
  readonly radiusMetres: number;
  keys: number[] = [];
  quarters: (Branch | undefined)[] = [];
  count = 0;
  /** These two only rule a branch out, so they may go on counting items that have left. */
  categoryBits = 0;
  newest = 0;

  constructor(
    readonly cell: Cell,
    private readonly listings: Listings,
  ) {
    this.radiusMetres = radiusMetresOf(cell);
  }

  add(key: number): void {
    this.count++;
    this.categoryBits |= this.listings.categoryBitOf(key);
    this.newest = Math.max(this.newest, this.listings.createdAtOf(key));
    if (this.quarters.length > 0) return this.quarterFor(key).add(key);

    this.keys.push(key);
    if (this.count > MOST_KEYS_IN_LEAF && this.cell.span > 1) {
      for (const held of this.keys) this.quarterFor(held).add(held);
      this.keys = [];
    }
  }

  remove(key: number): void {
    this.count--;
    if (this.quarters.length > 0) this.quarterFor(key).remove(key);
    else this.keys.splice(this.keys.indexOf(key), 1);
  }

  private quarterFor(key: number): Branch {
    const index = quarterHolding(this.cell, this.listings.cellOf(key));
    return (this.quarters[index] ??= new Branch(
      quarterOf(this.cell, index),
      this.listings,
    ));
  }
}

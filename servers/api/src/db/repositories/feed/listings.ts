import {
  CATEGORIES,
  type Category,
  type GeoPoint,
} from '@item-sharing/shared/rules';

/** All that the feed filters and ranks an item by, but its text. */
export type Listing = [
  key: number,
  cell: number,
  lat: number,
  lng: number,
  createdAt: number,
  ownerKey: number,
  category: Category,
];

export const bitOf = (category: Category): number =>
  1 << CATEGORIES.indexOf(category);

const [LAT, LNG, CREATED_AT, OWNER_KEY, FIELDS] = [0, 1, 2, 3, 4];

/**
 * The available items in flat arrays indexed by key: 41 bytes each, where an object would take
 * four times that. What a search reads of one item shares a line of the processor's cache.
 */
export class Listings {
  private records = new Float64Array();
  private cells = new Float64Array();
  /** Zero where there is no available item. */
  private categoryBits = new Uint8Array();

  pointOf(key: number): GeoPoint {
    return { lat: this.field(key, LAT), lng: this.field(key, LNG) };
  }

  createdAtOf(key: number): number {
    return this.field(key, CREATED_AT);
  }

  ownerOf(key: number): number {
    return this.field(key, OWNER_KEY);
  }

  cellOf(key: number): number {
    return this.cells[key] as number;
  }

  categoryBitOf(key: number): number {
    return this.categoryBits[key] ?? 0;
  }

  has(key: number): boolean {
    return this.categoryBitOf(key) !== 0;
  }

  set([key, cell, lat, lng, createdAt, ownerKey, category]: Listing): void {
    this.makeRoomFor(key);
    this.records.set([lat, lng, createdAt, ownerKey], key * FIELDS);
    this.cells[key] = cell;
    this.categoryBits[key] = bitOf(category);
  }

  delete(key: number): void {
    this.categoryBits[key] = 0;
  }

  makeRoomFor(key: number): void {
    const { records, cells, categoryBits } = this;
    if (key < cells.length) return;
    // Spare room takes no memory until it is written.
    const length = 2 * (key + 1);
    (this.records = new Float64Array(length * FIELDS)).set(records);
    (this.cells = new Float64Array(length)).set(cells);
    (this.categoryBits = new Uint8Array(length)).set(categoryBits);
  }

  private field(key: number, field: number): number {
    return this.records[key * FIELDS + field] as number;
  }
}

import type { ItemState } from '@item-sharing/shared/rules';
import type { Database, Statement } from 'better-sqlite3';
import { Branch } from './branch';
import { WORLD } from './cells';
import {
  CHANGES_SQL,
  LAST_KEY_SQL,
  LAST_REVISION_SQL,
  LISTINGS_SQL,
} from './feed-sql';
import { Listings, type Listing } from './listings';

type Change = [revision: number, state: ItemState, ...Listing];

/** The available items in memory, kept in step with the database whichever process writes to it. */
export class Catalogue {
  readonly listings = new Listings();
  readonly root = new Branch(WORLD, this.listings);
  private readonly changesSince: Statement<[number], Change>;
  private lastRevision: number;

  constructor(sqlite: Database) {
    const numberFrom = (sql: string): number =>
      sqlite.prepare(sql).pluck().get() as number;
    this.changesSince = sqlite.prepare<[number], Change>(CHANGES_SQL).raw();
    // Read first: a change made during the load is then applied again, which does no harm.
    this.lastRevision = numberFrom(LAST_REVISION_SQL);
    this.listings.makeRoomFor(numberFrom(LAST_KEY_SQL));
    for (const listing of sqlite
      .prepare<[], Listing>(LISTINGS_SQL)
      .raw()
      .iterate())
      this.add(listing);
  }

  /** Rises with every change to an item. */
  get revision(): number {
    return this.lastRevision;
  }

  catchUp(): void {
    for (const [revision, state, ...listing] of this.changesSince.iterate(
      this.lastRevision,
    )) {
      this.remove(listing[0]);
      if (state === 'available') this.add(listing);
      this.lastRevision = revision;
    }
  }

  private add(listing: Listing): void {
    this.listings.set(listing);
    this.root.add(listing[0]);
  }

  private remove(key: number): void {
    if (!this.listings.has(key)) return;
    this.root.remove(key);
    this.listings.delete(key);
  }
}

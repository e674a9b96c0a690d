import type { Queries } from '../database';
import type { Row } from '../tables';

export class FavouriteRepository {
  constructor(private readonly db: Queries) {}

  async add(favourite: Row<'favourites'>): Promise<void> {
    await this.db
      .insertInto('favourites')
      .values(favourite)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }

  async remove(userKey: number, itemKey: number): Promise<void> {
    await this.db
      .deleteFrom('favourites')
      .where('user_key', '=', userKey)
      .where('item_key', '=', itemKey)
      .execute();
  }

  async has(userKey: number, itemKey: number): Promise<boolean> {
    const found = await this.db
      .selectFrom('favourites')
      .select('item_key')
      .where('user_key', '=', userKey)
      .where('item_key', '=', itemKey)
      .executeTakeFirst();
    return found !== undefined;
  }

  allOf(userKey: number): Promise<{ item_id: string; created_at: number }[]> {
    return this.db
      .selectFrom('favourites')
      .innerJoin('items', 'items.key', 'item_key')
      .select(['items.id as item_id', 'favourites.created_at'])
      .where('user_key', '=', userKey)
      .orderBy('favourites.created_at')
      .execute();
  }
}

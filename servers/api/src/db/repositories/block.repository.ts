import type { Page, PageQuery } from '@item-sharing/shared/schemas';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Queries } from '../database';
import type { Row } from '../tables';
import { readPage } from './paging';
import type { UserRow } from './user.repository';

type UserKey = number | RawBuilder<unknown>;

/** True when either user blocks the other. */
export function blockBetween(
  one: UserKey,
  other: UserKey,
): RawBuilder<SqlBool> {
  return sql`exists (
    select 1 from blocks
    where (blocker_key = ${one} and blocked_key = ${other}) or (blocker_key = ${other} and blocked_key = ${one})
  )`;
}

export type BlockedUserRow = UserRow & { blocked_at: number };

export class BlockRepository {
  constructor(private readonly db: Queries) {}

  async add(block: Row<'blocks'>): Promise<void> {
    await this.db
      .insertInto('blocks')
      .values(block)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }

  async remove(blockerKey: number, blockedKey: number): Promise<void> {
    await this.db
      .deleteFrom('blocks')
      .where('blocker_key', '=', blockerKey)
      .where('blocked_key', '=', blockedKey)
      .execute();
  }

  madeBy(blockerKey: number, page: PageQuery): Promise<Page<BlockedUserRow>> {
    const query = this.db
      .selectFrom('blocks')
      .innerJoin('users', 'users.key', 'blocked_key')
      .selectAll('users')
      .select('blocks.created_at as blocked_at')
      .where('blocker_key', '=', blockerKey);
    return readPage(
      query,
      { time: 'blocks.created_at', key: 'blocked_key' },
      page,
    );
  }
}

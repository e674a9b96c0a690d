import type { Insertable, Updateable } from 'kysely';
import type { Queries } from '../database';
import type { Row, Tables } from '../tables';

export type UserRow = Row<'users'>;
export type UserChanges = Updateable<Tables['users']>;

export class UserRepository {
  constructor(private readonly db: Queries) {}

  /** Nothing when the email is taken. */
  insert(user: Insertable<Tables['users']>): Promise<UserRow | undefined> {
    return this.db
      .insertInto('users')
      .values(user)
      .onConflict(conflict => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
  }

  byKey(key: number): Promise<UserRow> {
    return this.db
      .selectFrom('users')
      .selectAll()
      .where('key', '=', key)
      .executeTakeFirstOrThrow();
  }

  find(by: 'id' | 'email', value: string): Promise<UserRow | undefined> {
    return this.db
      .selectFrom('users')
      .selectAll()
      .where(by, '=', value)
      .executeTakeFirst();
  }

  /** Reads the user through a write, so that their transactions take turns on any engine. */
  lock(key: number): Promise<UserRow> {
    return this.db
      .updateTable('users')
      .set(row => ({ status: row.ref('status') }))
      .where('key', '=', key)
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  update(key: number, changes: UserChanges): Promise<UserRow> {
    return this.db
      .updateTable('users')
      .set(changes)
      .where('key', '=', key)
      .returningAll()
      .executeTakeFirstOrThrow();
  }
}

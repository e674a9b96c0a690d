import type { Queries } from '../database';
import type { Row } from '../tables';

type TokenRow = Row<'refresh_tokens'>;

export class SessionRepository {
  constructor(private readonly db: Queries) {}

  async addToken(token: TokenRow): Promise<void> {
    await this.db.insertInto('refresh_tokens').values(token).execute();
  }

  findToken(hash: string): Promise<TokenRow | undefined> {
    return this.db
      .selectFrom('refresh_tokens')
      .selectAll()
      .where('hash', '=', hash)
      .executeTakeFirst();
  }

  async expireTokenBy(hash: string, time: number): Promise<void> {
    await this.db
      .updateTable('refresh_tokens')
      .set({ expires_at: time })
      .where('hash', '=', hash)
      .where('expires_at', '>', time)
      .execute();
  }

  async end(sessionId: string): Promise<void> {
    await this.db
      .deleteFrom('refresh_tokens')
      .where('session_id', '=', sessionId)
      .execute();
  }

  async endAllOf(userKey: number): Promise<void> {
    await this.db
      .deleteFrom('refresh_tokens')
      .where('user_key', '=', userKey)
      .execute();
  }

  async removeExpired(now: number): Promise<void> {
    await this.db
      .deleteFrom('refresh_tokens')
      .where('expires_at', '<=', now)
      .execute();
  }
}

import type { Database } from '../database';
import type { Row } from '../tables';

/** The signed-in user behind a request or a socket event. */
export type Viewer = Pick<
  Row<'users'>,
  'key' | 'id' | 'role' | 'status' | 'suspension_reason' | 'radius_km'
>;

export type ViewerLookup = (sessionId: string) => Viewer | undefined;

/**
 * Runs on every request, so it is prepared once. Nothing is cached: a sign-out, a suspension or a
 * command run in another process holds from the next request on.
 */
export function prepareViewerLookup({
  queries,
  sqlite,
}: Database): ViewerLookup {
  const { sql } = queries
    .selectFrom('refresh_tokens')
    .innerJoin('users', 'users.key', 'refresh_tokens.user_key')
    .select([
      'users.key',
      'users.id',
      'role',
      'status',
      'suspension_reason',
      'radius_km',
    ])
    .where('session_id', '=', '')
    .compile();
  const statement = sqlite.prepare<[string], Viewer>(sql);
  return sessionId => statement.get(sessionId);
}

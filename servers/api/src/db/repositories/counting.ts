import type { SelectQueryBuilder } from 'kysely';

export async function countRows<Schema, From extends keyof Schema>(
  query: SelectQueryBuilder<Schema, From, object>,
): Promise<number> {
  const { count } = await query
    .select(row => row.fn.countAll().as('count'))
    // Some drivers give a count as text.
    .$castTo<{ count: number | string }>()
    .executeTakeFirstOrThrow();
  return Number(count);
}

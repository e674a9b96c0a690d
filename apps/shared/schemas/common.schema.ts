import {
  Type,
  type Static,
  type TSchema,
  type TUnsafe,
} from '@sinclair/typebox';
import { LIMITS } from '../rules';

// `enum` and `nullable` serialise in one pass, where TypeBox's unions validate each branch in turn.
export function oneOf<const Value extends string>(
  values: readonly Value[],
): TUnsafe<Value> {
  return Type.Unsafe<Value>({ type: 'string', enum: [...values] });
}

export function orNull<Schema extends TSchema>(
  schema: Schema,
): TUnsafe<Static<Schema> | null> {
  return Type.Unsafe<Static<Schema> | null>({ ...schema, nullable: true });
}

export const Id = Type.String({
  minLength: 1,
  maxLength: 64,
  pattern: '^[!-~]+$',
});
export const Timestamp = Type.String({ description: 'ISO 8601, in UTC' });
export const Latitude = Type.Number({ minimum: -90, maximum: 90 });
export const Longitude = Type.Number({ minimum: -180, maximum: 180 });
export const RadiusKm = Type.Number({
  minimum: LIMITS.radiusKm.min,
  maximum: LIMITS.radiusKm.max,
});

export const ById = Type.Object({ id: Id });

export const PageQuery = Type.Object({
  cursor: Type.Optional(Type.String({ maxLength: 300 })),
  limit: Type.Optional(
    Type.Integer({ minimum: 1, maximum: LIMITS.pageSize.max }),
  ),
});
export type PageQuery = Static<typeof PageQuery>;

export interface Page<Row> {
  data: Row[];
  nextCursor: string | null;
}

export function answerOf<Schema extends TSchema>(
  data: Schema,
): TUnsafe<{ data: Static<Schema> }> {
  return Type.Unsafe(Type.Object({ data }));
}

export function pageOf<Schema extends TSchema>(
  row: Schema,
): TUnsafe<Page<Static<Schema>>> {
  return Type.Unsafe(
    Type.Object({ data: Type.Array(row), nextCursor: orNull(Type.String()) }),
  );
}

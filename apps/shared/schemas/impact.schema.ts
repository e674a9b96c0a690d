import { Type, type Static } from '@sinclair/typebox';
import { CATEGORIES } from '../rules';
import { Id, oneOf, Timestamp } from './common.schema';

export const Gift = Type.Object({
  itemId: Id,
  title: Type.String(),
  category: oneOf(CATEGORIES),
  givenAt: Timestamp,
});
export type Gift = Static<typeof Gift>;

export const ImpactRecord = Type.Object({
  gifts: Type.Array(Gift, { description: 'Oldest first' }),
  factors: Type.Array(
    Type.Object({
      category: oneOf(CATEGORIES),
      co2Kg: Type.Number(),
      wasteKg: Type.Number(),
    }),
  ),
});
export type ImpactRecord = Static<typeof ImpactRecord>;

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

export const CelebrationClaim = Type.Object({
  claimId: Id,
  givenCount: Type.Integer({ minimum: 0, maximum: 1_000_000_000 }),
});
export type CelebrationClaim = Static<typeof CelebrationClaim>;

export const CelebrationVerdict = Type.Object({
  granted: Type.Boolean({
    description:
      'True for the first claimId to ask for the badge of this count, however often it asks.',
  }),
});
export type CelebrationVerdict = Static<typeof CelebrationVerdict>;

import { Type, type Static } from '@sinclair/typebox';
import { REFUSAL_STATUS, type RefusalCode } from '../rules';
import { oneOf } from './common.schema';

export const Failure = Type.Object({
  error: Type.Object({
    code: oneOf(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
    message: Type.String({ description: 'In English, for developers' }),
    field: Type.Optional(Type.String({ description: 'The input at fault' })),
  }),
});
export type Failure = Static<typeof Failure>;

import { Type, type Static } from '@sinclair/typebox';
import { oneOf } from './common.schema';

/** Every code that the server answers with, and its HTTP status. The app translates each one. */
export const REFUSAL_STATUS = {
  invalid_request: 400,
  text_too_short: 400,
  text_too_long: 400,
  email_invalid: 400,
  password_too_short: 400,
  password_too_long: 400,
  location_required: 400,
  photo_count: 400,
  photo_unreadable: 400,
  photo_unknown: 400,
  not_with_yourself: 400,
  token_invalid: 401,
  refresh_refused: 401,
  password_wrong: 401,
  recovery_wrong: 401,
  forbidden: 403,
  account_suspended: 403,
  conversation_read_only: 403,
  not_found: 404,
  account_unknown: 404,
  item_state_conflict: 409,
  item_limit_reached: 409,
  recipient_unknown: 409,
  photo_too_large: 413,
  request_too_large: 413,
  rate_limited: 429,
  server_error: 500,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export const Failure = Type.Object({
  error: Type.Object({
    code: oneOf(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
    message: Type.String({ description: 'In English, for developers' }),
    field: Type.Optional(Type.String({ description: 'The input at fault' })),
  }),
});
export type Failure = Static<typeof Failure>;

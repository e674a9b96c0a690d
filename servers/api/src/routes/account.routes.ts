import {
  Account,
  AccountChanges,
  answerOf,
  CelebrationClaim,
  CelebrationVerdict,
  ImpactRecord,
  PersonalData,
} from '@item-sharing/shared/schemas';
import { enveloped, NO_CONTENT, noContent, type Api } from '../http/api';
import { PER_ADDRESS } from '../http/throttling';
import type { Services } from '../services';

const tags = ['Account'];

export function accountRoutes(
  api: Api,
  { accounts, erasure, exports, impact }: Services,
): void {
  api.get('/me', {
    schema: {
      tags,
      summary: 'The signed-in user',
      response: { 200: answerOf(Account) },
    },
    handler: ({ viewer }) => enveloped(accounts.get(viewer)),
  });

  api.patch('/me', {
    schema: {
      tags,
      summary: 'Change the profile and preferences',
      body: AccountChanges,
      response: { 200: answerOf(Account) },
    },
    handler: ({ viewer, body }) => enveloped(accounts.change(viewer, body)),
  });

  api.delete('/me', {
    schema: { tags, summary: 'Delete the account', response: NO_CONTENT },
    handler: ({ viewer }, reply) =>
      noContent(reply, erasure.deleteAccount(viewer)),
  });

  api.get('/me/impact', {
    schema: {
      tags,
      summary: 'Every gift, and what a gift of each category saves',
      response: { 200: answerOf(ImpactRecord) },
    },
    handler: ({ viewer }) => enveloped(impact.recordOf(viewer)),
  });

  api.post('/me/celebration', {
    schema: {
      tags,
      summary: "Claim a new badge's one celebration",
      body: CelebrationClaim,
      response: { 200: answerOf(CelebrationVerdict) },
    },
    handler: ({ viewer, body }) =>
      enveloped(impact.claimCelebration(viewer, body)),
  });

  api.get('/me/export', {
    config: PER_ADDRESS.export,
    schema: {
      tags,
      summary: "The user's personal data",
      response: { 200: answerOf(PersonalData) },
    },
    handler: ({ viewer }) => enveloped(exports.everythingOf(viewer)),
  });
}

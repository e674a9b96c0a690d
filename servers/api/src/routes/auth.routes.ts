import {
  answerOf,
  RecoverBody,
  RefreshBody,
  SignedIn,
  SignInBody,
  TokenPair,
} from '@item-sharing/shared/schemas';
import { enveloped, NO_CONTENT, noContent, type Api } from '../http/api';
import { PER_ADDRESS } from '../http/throttling';
import type { Services } from '../services';

const tags = ['Sign-in'];

export function signInRoutes(api: Api, { signIn, sessions }: Services): void {
  api.post('/auth/signin', {
    config: PER_ADDRESS.credentials,
    schema: {
      tags,
      summary: 'Sign in, or create an account with `create`',
      body: SignInBody,
      response: { 200: answerOf(SignedIn) },
    },
    handler: ({ body }) => enveloped(signIn.signIn(body)),
  });

  api.post('/auth/recover', {
    config: PER_ADDRESS.credentials,
    schema: {
      tags,
      summary:
        'Set a new password with the recovery code, and end all sessions',
      body: RecoverBody,
      response: { 200: answerOf(SignedIn) },
    },
    handler: ({ body }) => enveloped(signIn.recover(body)),
  });

  api.post('/auth/refresh', {
    config: PER_ADDRESS.session,
    schema: {
      tags,
      summary: 'Exchange a refresh token for new tokens',
      body: RefreshBody,
      response: { 200: answerOf(TokenPair) },
    },
    handler: ({ body }) => enveloped(sessions.refresh(body.refreshToken)),
  });

  api.post('/auth/signout', {
    config: PER_ADDRESS.session,
    schema: {
      tags,
      summary: 'End a session',
      body: RefreshBody,
      response: NO_CONTENT,
    },
    handler: ({ body }, reply) =>
      noContent(reply, sessions.signOut(body.refreshToken)),
  });
}

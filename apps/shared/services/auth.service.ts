import type { RecoverBody, SignedIn, SignInBody } from '../schemas';
import { callServer } from './transport.service';

export async function requestSignIn(
  serverAddress: string,
  body: SignInBody,
): Promise<SignedIn> {
  return (
    await callServer<{ data: SignedIn }>(
      'POST',
      `${serverAddress}/auth/signin`,
      { body },
    )
  ).data;
}

export async function requestRecovery(
  serverAddress: string,
  body: RecoverBody,
): Promise<SignedIn> {
  return (
    await callServer<{ data: SignedIn }>(
      'POST',
      `${serverAddress}/auth/recover`,
      { body },
    )
  ).data;
}

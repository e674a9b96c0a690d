import { useEffect, useState, type ReactElement } from 'react';
import { SessionProvider } from '@item-sharing/shared/contexts';
import type { SignedIn } from '@item-sharing/shared/schemas';
import { Session, type SessionHost } from '@item-sharing/shared/services';
import { DEVICE_STORE } from '../platform/device-store';
import { SERVER_ADDRESS } from '../platform/server-address';
import { RecoveryCodeScreen } from '../screens/RecoveryCodeScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { AccountGate } from './AccountGate';

type Stage =
  | { name: 'starting' }
  | { name: 'welcome'; sessionExpired: boolean }
  | { name: 'signed-in'; session: Session; signedIn?: SignedIn };

export function SignInGate(): ReactElement | null {
  const [stage, setStage] = useState<Stage>({ name: 'starting' });
  const [host] = useState<SessionHost>({
    serverAddress: SERVER_ADDRESS,
    device: DEVICE_STORE,
    onEnd: reason =>
      setStage({ name: 'welcome', sessionExpired: reason === 'expired' }),
  });

  useEffect(() => {
    void Session.resume(host).then(session =>
      setStage(
        session
          ? { name: 'signed-in', session }
          : { name: 'welcome', sessionExpired: false },
      ),
    );
  }, [host]);

  if (stage.name === 'starting') return null;
  if (stage.name === 'welcome') {
    const enter = async (signedIn: SignedIn): Promise<void> =>
      setStage({
        name: 'signed-in',
        session: await Session.begin(host, signedIn),
        signedIn,
      });
    return (
      <WelcomeScreen sessionExpired={stage.sessionExpired} onSignedIn={enter} />
    );
  }

  const { session, signedIn } = stage;
  return (
    <SessionProvider session={session} freshAccount={signedIn?.user}>
      {signedIn?.recoveryCode ? (
        <RecoveryCodeScreen
          code={signedIn.recoveryCode}
          onSaved={() => setStage({ name: 'signed-in', session })}
        />
      ) : (
        <AccountGate />
      )}
    </SessionProvider>
  );
}

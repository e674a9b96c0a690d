import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import {
  createContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { QUERY_ROOT } from '../constants';
import type { Account } from '../schemas';
import {
  cachePersistence,
  createLiveSocket,
  createQueryCache,
  type LiveSocket,
  type Session,
} from '../services';
import { useRequired } from './required-context';

const SessionContext = createContext<Session | null>(null);
const LiveContext = createContext<LiveSocket | null>(null);

interface Props {
  session: Session;
  /** The account as sign-in returned it, which saves fetching it again. */
  freshAccount?: Account;
  children: ReactNode;
}

/** Everything that lives and ends with one signed-in account: calls, cache and socket. */
export function SessionProvider({
  session,
  freshAccount,
  children,
}: Props): ReactElement {
  const [socket] = useState(() => createLiveSocket(session));
  const [persistence] = useState(() => cachePersistence(session.store));
  const [cache] = useState(() => {
    const client = createQueryCache();
    client.setQueryData([QUERY_ROOT.account], freshAccount);
    return client;
  });

  return (
    <SessionContext value={session}>
      <LiveContext value={socket}>
        <PersistQueryClientProvider client={cache} persistOptions={persistence}>
          <OnceRestored>{children}</OnceRestored>
        </PersistQueryClientProvider>
      </LiveContext>
    </SessionContext>
  );
}

function OnceRestored({ children }: { children: ReactNode }): ReactNode {
  return useIsRestoring() ? null : children;
}

export const useSession = (): Session => useRequired(SessionContext);
export const useLiveSocket = (): LiveSocket => useRequired(LiveContext);

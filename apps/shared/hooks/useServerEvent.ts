import { useEffect, useEffectEvent } from 'react';
import type { Socket } from 'socket.io-client';
import { useLiveSocket } from '../contexts';
import type { EventsFromServer } from '../schemas';

type LiveEvents = EventsFromServer & { connect: () => void };

export function useServerEvent<Name extends keyof LiveEvents>(
  name: Name,
  handler: LiveEvents[Name],
): void {
  // Socket.IO's listener types cannot follow a generic event name.
  const socket = useLiveSocket() as Socket;
  const onEvent = useEffectEvent(handler as (payload: unknown) => void);
  useEffect(() => {
    const listener = (payload: unknown): void => onEvent(payload);
    socket.on(name as string, listener);
    return () => void socket.off(name as string, listener);
  }, [socket, name]);
}

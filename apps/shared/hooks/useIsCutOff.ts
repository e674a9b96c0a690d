import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { isWorthRetrying } from '../services';

const subscribe = (onChange: () => void): (() => void) =>
  onlineManager.subscribe(onChange);

/** Whether the device is offline, or `error` says that the server gave no fresh data. */
export function useIsCutOff(error: unknown): boolean {
  const isOnline = useSyncExternalStore(subscribe, () =>
    onlineManager.isOnline(),
  );
  return !isOnline || (Boolean(error) && isWorthRetrying(error));
}

import { createContext, useMemo } from 'react';
import { useRequired } from '../contexts';
import { useWording } from '../hooks';
import { isWorthRetrying } from '../services';

export interface ToastContent {
  message: string;
  detail?: string;
  isFailure?: boolean;
  onRetry?: () => void;
}

export const ToastContext = createContext<
  ((content: ToastContent) => void) | null
>(null);

interface Toasts {
  success: (message: string, detail?: string) => void;
  problem: (message: string) => void;
  /** Says why a call failed, and offers `retry` when trying again could help. */
  failure: (error: unknown, retry?: () => void) => void;
}

export function useToasts(): Toasts {
  const show = useRequired(ToastContext);
  const wording = useWording();
  return useMemo(
    () => ({
      success: (message, detail) => show({ message, detail }),
      problem: message => show({ message, isFailure: true }),
      failure: (error, retry) =>
        show({
          message: wording.failure(error),
          isFailure: true,
          onRetry: isWorthRetrying(error) ? retry : undefined,
        }),
    }),
    [show, wording],
  );
}

import { onlineManager } from '@tanstack/react-query';

/** The query cache follows a browser's events by itself, but assumes that it starts online. */
export function followConnectivity(): undefined {
  onlineManager.setOnline(navigator.onLine);
}

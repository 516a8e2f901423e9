import { onlineManager } from '@tanstack/react-query';

/** Whether our server answers. A network that is "connected" behind a captive portal counts as offline. */
export const reachability = {
  get: (): boolean => onlineManager.isOnline(),
  set: (online: boolean): void => onlineManager.setOnline(online),
  subscribe: (listener: (online: boolean) => void): (() => void) => onlineManager.subscribe(listener),
};

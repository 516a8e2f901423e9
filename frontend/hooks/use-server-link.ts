import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/services/api';
import { onFrontChange } from '@/services/app-state';
import { onSignal, openLive } from '@/services/live';
import { onNetworkChange } from '@/services/network-changes';
import { refresh } from '@/services/query-client';
import { reachability } from '@/services/reachability';
import { useOnline } from './use-live';

const PROBE_INTERVAL_MS = 4000;

function probe(): void {
  api('GET /health', { timeoutMs: PROBE_INTERVAL_MS }).catch(() => undefined);
}

/** Notices when the server can be reached again, and when the app comes back to the front. */
export function useReachabilityWatch(): void {
  const online = useOnline();
  useEffect(() => onNetworkChange((connected) => (connected ? probe() : reachability.set(false))), []);
  useEffect(() => onFrontChange((inFront) => focusManager.setFocused(inFront)), []);
  useEffect(() => {
    if (online) return;
    const timer = setInterval(probe, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [online]);
}

/** Keeps the socket open, and what is on screen in step with the server. */
export function useLiveUpdates(): void {
  useEffect(() => onSignal('stale', ({ paths }) => void refresh(...paths)), []);
  // The server keeps no signals for a socket that is away.
  useEffect(() => onSignal('connection', ({ connected }) => void (connected && refresh('/*'))), []);
  useEffect(() => {
    // Asking for `/me` settles whether the socket was dropped because the token has ended.
    const opening = openLive(() => void refresh('/me'));
    return () => void opening.then((close) => close());
  }, []);
}

import type { Signals, Topic } from '@event-companion/contract';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { follow, onSignal } from '@/services/live';
import { reachability } from '@/services/reachability';

/** Receives a topic's signals while the component is mounted. */
export function useTopic(topic: Topic | undefined): void {
  useEffect(() => topic && follow(topic), [topic]);
}

export function useSignal<Name extends keyof Signals>(name: Name, listener: (payload: Signals[Name]) => void): void {
  const hear = useEffectEvent(listener);
  useEffect(() => onSignal(name, (payload) => hear(payload as Signals[Name])), [name]);
}

export function useOnline(): boolean {
  return useSyncExternalStore(reachability.subscribe, reachability.get);
}

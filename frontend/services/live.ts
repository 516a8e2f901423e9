import type { Signals, Topic } from '@event-companion/contract';
import type { Socket } from 'socket.io-client';
import { SERVER_URL } from '@/constants/server';
import { authToken } from './api';
import { reachability } from './reachability';

const RETRY_MS = 5000;

type LocalSignals = Signals & { connection: { connected: boolean } };
type Listener = (payload: never) => void;

const listeners = new Map<string, Set<Listener>>();
const followers = new Map<Topic, number>();
let socket: Socket | undefined;

function dispatch(name: string, payload: unknown): void {
  for (const listener of [...(listeners.get(name) ?? [])]) listener(payload as never);
}

/** The socket, while it is connected. */
export function liveSocket(): Socket | undefined {
  return socket?.connected ? socket : undefined;
}

/** Listens to the server, across reconnects. `connection` reports each connect and disconnect. */
export function onSignal<Name extends keyof LocalSignals>(
  name: Name,
  listener: (payload: LocalSignals[Name]) => void,
): () => void {
  const named = listeners.get(name) ?? new Set();
  listeners.set(name, named.add(listener));
  return () => void named.delete(listener);
}

export function follow(topic: Topic): () => void {
  const count = followers.get(topic) ?? 0;
  followers.set(topic, count + 1);
  if (count === 0) liveSocket()?.emit('follow', topic);
  return () => {
    const left = (followers.get(topic) ?? 1) - 1;
    if (left > 0) return void followers.set(topic, left);
    followers.delete(topic);
    liveSocket()?.emit('unfollow', topic);
  };
}

/** Keeps one socket open until the returned function is called. `onDropped` runs when the server itself refuses or ends it. */
export async function openLive(onDropped: () => void): Promise<() => void> {
  const { io } = await import('socket.io-client');
  const opened = io(SERVER_URL, {
    auth: (send) => send({ token: authToken() }),
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    forceNew: true,
  });
  let retry: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO does not reconnect by itself after the server refuses or ends a connection, even for a passing reason.
  function retryIfDropped(): void {
    if (opened.active) return;
    onDropped();
    clearTimeout(retry);
    retry = setTimeout(() => opened.connect(), RETRY_MS);
  }

  opened.onAny(dispatch);
  opened.on('connect', () => {
    for (const topic of followers.keys()) opened.emit('follow', topic);
    reachability.set(true);
    dispatch('connection', { connected: true });
  });
  opened.on('connect_error', retryIfDropped);
  opened.on('disconnect', () => {
    dispatch('connection', { connected: false });
    retryIfDropped();
  });
  const stopWatching = reachability.subscribe((online) => online && !opened.connected && opened.connect());
  socket = opened;

  return () => {
    stopWatching();
    clearTimeout(retry);
    opened.off().offAny().disconnect();
    if (socket === opened) socket = undefined;
  };
}

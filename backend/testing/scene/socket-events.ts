import { randomUUID } from 'node:crypto';
import type { Scene } from './scene';

/** What `scene.friend` may send for each event that the server listens for. */
export const SOCKET_EVENTS = {
  follow: ({ event }) => `event:${event.id}`,
  unfollow: ({ event }) => `event:${event.id}`,
  'message:send': ({ connection }) => ({ connectionId: connection.id, text: 'See you there.', clientId: randomUUID() }),
} satisfies Record<string, (scene: Scene) => unknown>;

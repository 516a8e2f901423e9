import type { ChatMessage } from '@event-companion/contract';
import type { api } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { takeTurns } from '@/utils/take-turns';
import type { ChatTransport } from './transport';

interface EmitterTransport extends ChatTransport {
  setConnected: (connected: boolean) => void;
}

interface Member {
  userId: string;
  connected: boolean;
  listeners: Set<(message: ChatMessage) => void>;
}

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Stands in for Socket.IO between people in one process. It holds no rule: the API stores or refuses each message. */
export class ChatEmitter {
  private readonly members = new Set<Member>();
  private readonly delivered = new Set<string>();

  /** `call` reaches the API as that person. */
  join(userId: string, call: typeof api): EmitterTransport {
    const member: Member = { userId, connected: true, listeners: new Set() };
    const watchers = new Set<() => void>();
    const inTurn = takeTurns();
    this.members.add(member);
    return {
      isConnected: () => member.connected,
      setConnected(connected) {
        member.connected = connected;
        for (const watcher of [...watchers]) watcher();
      },
      onConnectionChange: (listener) => subscribe(watchers, listener),
      onMessage: (listener) => subscribe(member.listeners, listener),
      send: async ({ connectionId, ...body }) => {
        if (!member.connected) throw ApiError.offline();
        const params = { id: connectionId };
        // A socket keeps its messages in order, which calls side by side would not.
        return inTurn(async () => {
          const { person } = await call('GET /connections/:id', { params });
          const message = await call('POST /connections/:id/messages', { params, body });
          this.deliver(message, [userId, person.id]);
          return message;
        });
      },
    };
  }

  private deliver(message: ChatMessage, userIds: string[]): void {
    if (this.delivered.has(message.id)) return;
    this.delivered.add(message.id);
    for (const { userId, connected, listeners } of this.members)
      if (connected && userIds.includes(userId)) for (const listener of [...listeners]) listener(message);
  }
}

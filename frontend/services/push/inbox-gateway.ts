import type { Notification } from '@event-companion/contract';
import { Platform } from 'react-native';
import { api } from '@/services/api';
import type { Push, PushGateway } from './types';

/** The local gateway: it raises what is new in the inbox, while the app runs. */
export class InboxGateway implements PushGateway {
  private readonly handlers = new Set<(push: Push) => void>();
  private readonly seen = new Set<string>();
  /** The newest entry's time at the first reading. Nothing from before that reading is raised. */
  private floor: string | undefined;
  /** The token that the server is known to hold: null for none, and undefined until it has been told. */
  private held: string | null | undefined;

  async register(token: string): Promise<void> {
    if (this.held === token) return;
    await api('POST /devices', { body: { token, platform: Platform.OS as 'ios' | 'android' | 'web' } });
    this.held = token;
  }

  async unregister(): Promise<void> {
    if (this.held === null) return;
    await api('DELETE /devices', {});
    this.held = null;
  }

  onReceive(handler: (push: Push) => void): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  /** Takes the inbox's first page, newest first. What arrives without the system's permission is never raised. */
  feed(inbox: Notification[], permitted: boolean): void {
    const { floor } = this;
    this.floor ??= inbox[0]?.createdAt ?? '';
    for (const entry of [...inbox].reverse()) {
      const isNew = floor !== undefined && entry.createdAt >= floor && !entry.readAt && !this.seen.has(entry.id);
      this.seen.add(entry.id);
      if (isNew && permitted) for (const handler of this.handlers) handler(entry);
    }
  }
}

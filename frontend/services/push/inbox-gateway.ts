import type { Notification } from '@event-companion/contract';
import { Platform } from 'react-native';
import { api } from '@/services/api';
import type { Push, PushGateway } from './types';

/** The local gateway: it raises what is new in the inbox, while the app runs and is registered. */
export class InboxGateway implements PushGateway {
  private readonly handlers = new Set<(push: Push) => void>();
  private readonly seen = new Set<string>();
  /** The newest entry's time at the first reading. Nothing from before that reading is raised. */
  private floor: string | undefined;
  private registered = false;

  async register(token: string): Promise<void> {
    this.registered = true;
    await api('POST /devices', { body: { token, platform: Platform.OS as 'ios' | 'android' | 'web' } });
  }

  async unregister(): Promise<void> {
    if (!this.registered) return;
    this.registered = false;
    await api('DELETE /devices', {});
  }

  onReceive(handler: (push: Push) => void): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  /** Takes the inbox's first page, newest first. */
  feed(inbox: Notification[]): void {
    const { floor } = this;
    this.floor ??= inbox[0]?.createdAt ?? '';
    for (const entry of [...inbox].reverse()) {
      const isNew = floor !== undefined && entry.createdAt >= floor && !entry.readAt && !this.seen.has(entry.id);
      this.seen.add(entry.id);
      if (isNew && this.registered) for (const handler of this.handlers) handler(entry);
    }
  }
}

import type { Server } from 'socket.io';
import type { Audience } from './context';

const COALESCE_MS = 400;

export const userRoom = (userId: string): string => `user:${userId}`;
export const tokenRoom = (tokenHash: string): string => `token:${tokenHash}`;

/** Joins this process's sockets to those of other processes. Resolves to the function that parts them. */
export type ShareSignals = (io: Server, report: (error: unknown) => void) => Promise<() => Promise<void>>;

/** The sending side of Socket.IO. */
export class Sockets {
  readonly io: Server;
  readonly #report: (error: unknown) => void;
  readonly #pending = new Map<string, NodeJS.Timeout>();

  constructor(io: Server, report: (error: unknown) => void) {
    this.io = io;
    this.#report = report;
  }

  emit(audience: Audience, name: string, payload: unknown): void {
    const rooms = typeof audience === 'string' ? [audience] : audience.map(userRoom);
    // Socket.IO takes an empty list of rooms to mean everyone.
    if (rooms.length > 0) this.io.to(rooms).emit(name, payload);
  }

  coalesce(key: string, send: () => unknown): void {
    if (this.#pending.has(key)) return;
    const run = async (): Promise<unknown> => {
      this.#pending.delete(key);
      return send();
    };
    this.#pending.set(
      key,
      setTimeout(() => void run().catch(this.#report), COALESCE_MS),
    );
  }

  drop(room: string): void {
    this.io.in(room).disconnectSockets(true);
  }

  /** Closes transports without a goodbye, so that apps reconnect by themselves to the next process. */
  async close(): Promise<void> {
    for (const timer of this.#pending.values()) clearTimeout(timer);
    this.io.engine.close();
    await this.io.of('/').adapter.close();
  }
}

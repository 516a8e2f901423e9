import { performance } from 'node:perf_hooks';
import { setTimeout as delay } from 'node:timers/promises';
import type { Signals } from '@event-companion/contract';
import type { Server } from 'socket.io';
import { inBatches } from './columns';
import type { Audience } from './context';
import { nextTurn } from './turns';

const COALESCE_MS = 400;
const SHARE_EVERY_MS = 20;
/** So many sockets are written to in one turn of the event loop. */
const SLICE = 25;
/** Each app answers `stale` with requests, so a crowd is told a few at a time, and more slowly while the server is busy. */
const STALE = { slice: 5, pauseMs: 8, busyShare: 0.6, mostPauses: 10 };

export const userRoom = (userId: string): string => `user:${userId}`;
export const tokenRoom = (tokenHash: string): string => `token:${tokenHash}`;

/** Joins this process's sockets to those of other processes. Resolves to the function that parts them. */
export type ShareSignals = (io: Server, report: (error: unknown) => void) => Promise<() => Promise<void>>;

type Stale = Signals['stale'];
type Sent = [audience: Audience, name: string, payload: unknown];

async function lull(): Promise<void> {
  for (let pauses = 0; pauses < STALE.mostPauses; pauses++) {
    const before = performance.eventLoopUtilization();
    await delay(STALE.pauseMs);
    if (performance.eventLoopUtilization(before).utilization < STALE.busyShare) return;
  }
}

/** The sending side of Socket.IO. */
export class Sockets {
  readonly io: Server;
  readonly #report: (error: unknown) => void;
  readonly #pending = new Map<string, NodeJS.Timeout>();
  /** Signals that other processes have yet to be given. Undefined where there can be no other process. */
  readonly #unshared: Sent[] | undefined;
  /** Sockets in line for a `stale`, with its paths. */
  readonly #untold = new Map<string, string[]>();
  #closed = false;

  constructor(io: Server, report: (error: unknown) => void, { shared }: { shared: boolean }) {
    this.io = io;
    this.#report = report;
    this.#unshared = shared ? [] : undefined;
    io.on('signals', (batch: Sent[]) => batch.forEach((sent) => void this.#deliver(sent).catch(report)));
  }

  emit(...sent: Sent): void {
    if (sent[0].length === 0) return;
    this.#deliver(sent).catch(this.#report);
    // One message to the other processes for each period, where a rush would make one for each request.
    if (this.#unshared?.push(sent)) this.coalesce('share', () => this.#share(), SHARE_EVERY_MS);
  }

  #share(): void {
    if (this.#unshared?.length) this.io.serverSideEmit('signals', this.#unshared.splice(0));
  }

  /** Reaches this process's sockets: a few at once, and a crowd slice by slice, so that requests are served between. */
  async #deliver([audience, name, payload]: Sent): Promise<void> {
    const { rooms } = this.io.sockets.adapter;
    const roomNames = typeof audience === 'string' ? [audience] : [...new Set(audience)].map(userRoom);
    const socketIds = roomNames.flatMap((room) => [...(rooms.get(room) ?? [])]);
    if (name === 'stale' && socketIds.length > STALE.slice) return this.#tellInTurn(socketIds, payload as Stale);
    for (const [index, slice] of inBatches(socketIds, SLICE).entries()) {
      if (index > 0) await nextTurn();
      if (this.#closed) return;
      this.io.local.to(slice).emit(name, payload);
    }
  }

  /** A socket that is still in line gets the new paths with the earlier ones, and so reads each only once. */
  async #tellInTurn(socketIds: string[], { paths }: Stale): Promise<void> {
    const isMoving = this.#untold.size > 0;
    for (const id of socketIds) this.#untold.set(id, [...new Set([...(this.#untold.get(id) ?? []), ...paths])]);
    if (isMoving) return;
    let told = 0;
    for (const [id] of this.#untold) {
      if (++told % STALE.slice === 0) await lull();
      if (this.#closed) return;
      this.io.local.to(id).emit('stale', { paths: this.#untold.get(id) });
      this.#untold.delete(id);
    }
  }

  /** A period's signal goes to everybody, so the period is at least a millisecond for each connected socket. */
  coalesce(key: string, send: () => unknown, periodMs = Math.max(COALESCE_MS, this.io.engine.clientsCount)): void {
    if (this.#pending.has(key)) return;
    const run = async (): Promise<unknown> => {
      this.#pending.delete(key);
      return send();
    };
    this.#pending.set(
      key,
      setTimeout(() => void run().catch(this.#report), periodMs),
    );
  }

  drop(room: string): void {
    this.#share();
    this.io.in(room).disconnectSockets(true);
  }

  /** Closes transports without a goodbye, so that apps reconnect by themselves to the next process. */
  async close(): Promise<void> {
    this.#share();
    this.#closed = true;
    for (const timer of this.#pending.values()) clearTimeout(timer);
    this.io.engine.close();
    await this.io.of('/').adapter.close();
  }
}

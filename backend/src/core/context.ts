import type { Signals, Topic } from '@event-companion/contract';
import { type Db, DEADLOCK, errorCode } from './database';
import type { Services } from './services';

const DEADLOCK_TRIES = 3;

/** A topic, or the ids of the people to reach on all their devices. */
export type Audience = Topic | readonly string[];

/** One unit of work: a request, a socket message or a job. It holds the only database handle that the work may use. */
export class Context {
  readonly services: Services;
  readonly now: Date;
  readonly #ownDb: Db;
  #transaction: { db: Db; afterCommit: (() => unknown)[] } | undefined;

  constructor(services: Services, { urgent = false } = {}) {
    this.#ownDb = urgent ? services.database.urgentDb : services.database.db;
    this.services = services;
    this.now = services.clock();
  }

  /** The open transaction, if there is one. Read it anew after opening one. */
  get db(): Db {
    return this.#transaction?.db ?? this.#ownDb;
  }

  /** Runs `work` in a transaction, or in the one already open. It is run again if PostgreSQL finds a deadlock. */
  async transaction<T>(work: () => Promise<T>): Promise<T> {
    if (this.#transaction) return work();
    for (let attempt = 1; ; attempt++) {
      const afterCommit: (() => unknown)[] = [];
      try {
        const result = await this.services.database.transaction((db) => {
          this.#transaction = { db, afterCommit };
          return work().finally(() => (this.#transaction = undefined));
        });
        for (const effect of afterCommit) this.afterCommit(effect);
        return result;
      } catch (error) {
        if (errorCode(error) !== DEADLOCK || attempt === DEADLOCK_TRIES) throw error;
      }
    }
  }

  /** Runs an effect once the change is safe, and never if it is rolled back. Its failure does not fail the request. */
  afterCommit(effect: () => unknown): void {
    if (this.#transaction) this.#transaction.afterCommit.push(effect);
    else (async () => effect())().catch(this.services.report);
  }

  signal<Name extends keyof Signals>(audience: Audience, name: Name, payload: Signals[Name]): void {
    this.afterCommit(() => this.services.sockets.emit(audience, name, payload));
  }

  /** Tells open apps to read these API paths again. */
  markStale(audience: Audience, ...paths: string[]): void {
    this.signal(audience, 'stale', { paths });
  }

  /** For news that changes many times a second in a rush: `send` runs shortly after commit, once per key and period. */
  signalSoon(key: string, send: (later: Context) => unknown): void {
    this.afterCommit(() => this.services.sockets.coalesce(key, () => send(new Context(this.services))));
  }
}

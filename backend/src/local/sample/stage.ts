import type { Body, Params, Query, Reply, Route } from '@event-companion/contract';
import { API_PREFIX, pathOf } from '@event-companion/contract/shared/paths';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { Temporal } from 'temporal-polyfill';
import { toInstant } from '../../core/zones';

interface CallInput<R extends Route> {
  params?: Params<R>;
  query?: Query<R>;
  body?: Body<R>;
  file?: { name: string; content: Uint8Array | string };
}

/** Calls the API as one person. A refusal throws, so a sample that no longer fits the rules cannot pass unseen. */
export type Call = <R extends Route>(route: R, input?: CallInput<R>) => Promise<Reply<R>>;

export interface StageOptions {
  app: FastifyInstance;
  /** The moment that the sample leads up to. */
  now: Date;
  /** Sets the clock that the app reads. */
  setClock: (time: Date) => void;
}

/** The running app, and the clock that the sample's story is played on. Days count from today in the venue's zone. */
export class Stage {
  readonly now: Date;
  readonly timezone: string;
  readonly #options: StageOptions;
  readonly #today: Temporal.PlainDate;

  constructor(options: StageOptions, timezone: string) {
    this.#options = options;
    this.now = options.now;
    this.timezone = timezone;
    this.#today = Temporal.Instant.fromEpochMilliseconds(+options.now).toZonedDateTimeISO(timezone).toPlainDate();
  }

  get year(): number {
    return this.#today.year;
  }

  /** A wall-clock time as the API takes it. */
  wall(day: number, time: string): string {
    return `${this.#today.add({ days: day }).toString()}T${time}`;
  }

  instant(day: number, time: string): Date {
    return toInstant(this.wall(day, time), this.timezone, 'time');
  }

  /** What follows happens some minutes after `time`, but never later than now. */
  from(time: Date | string, minutesLater = 0): void {
    this.#options.setClock(new Date(Math.min(+new Date(time) + minutesLater * 60_000, +this.now)));
  }

  on(day: number, time = '10:00', minutesLater = 0): void {
    this.from(this.instant(day, time), minutesLater);
  }

  minutesAgo(minutes: number): void {
    this.from(this.now, -minutes);
  }

  callAs(token?: string): Call {
    return async (route, { params, query, body, file } = {}) => {
      const form = new FormData();
      if (file) form.append('file', new Blob([Buffer.from(file.content)]), file.name);
      const response = await this.#options.app.inject({
        method: route.split(' ')[0] as InjectOptions['method'],
        url: API_PREFIX + pathOf(route, params),
        query: query as InjectOptions['query'],
        headers: token ? { authorization: `Bearer ${token}` } : {},
        payload: (file ? form : body) as InjectOptions['payload'],
      });
      if (response.statusCode >= 300) throw new Error(`The sample's ${route} was refused: ${response.body}`);
      return response.json();
    };
  }
}

/** Goes round a list, so that any index picks something. */
export function nth<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** A fixed number from 0 to 1 for its arguments: variety that is the same on every start. */
export function chance(...seeds: number[]): number {
  const hash = seeds.reduce((mixed, seed) => Math.imul(mixed ^ (mixed >>> 15) ^ (seed + 1), 0x9e3779b1), 0x2545f491);
  return (Math.imul(hash ^ (hash >>> 16), 0x85ebca6b) >>> 0) / 2 ** 32;
}

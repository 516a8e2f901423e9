import { LRUCache } from 'lru-cache';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import type { Server } from 'socket.io';
import { Refusal } from './refusal';

/** Allowances are per person, not per address: a whole venue shares one address. */
const TIERS = {
  /** Wrong short codes. */
  guess: { points: 20, duration: 600 },
  /** Things that notify someone else: enquiries, questions, reports, connection requests. */
  outreach: { points: 30, duration: 3600 },
  chat: { points: 30, duration: 20 },
  upload: { points: 300, duration: 600 },
};

export type Tier = keyof typeof TIERS;

/** Before sign-in there is only the address. Each route allows it a call a second for each of 2,000 people. */
const PUBLIC_CALLS = { points: 120_000, duration: 60 };
/** So 6,000 refusals a minute use the allowance up: three for each of those people. */
const REFUSAL_COST = 20;

/** An upload is held in memory until it is stored. */
const MAX_UPLOADS_AT_ONCE = 6;

/** What one process tells the others of a typed code. */
type GuessNews = [outcome: 'missed' | 'forgiven', userId: string, code: string];

function tooMany(state: RateLimiterRes): Refusal {
  const seconds = Math.ceil(state.msBeforeNext / 1000);
  const wait = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} seconds`;
  return new Refusal(429, 'TOO_MANY', `Too many tries. Try again in ${wait}.`);
}

function consume(limiter: RateLimiterMemory, key: string): Promise<unknown> {
  return limiter.consume(key).catch((reason: unknown) => {
    throw reason instanceof RateLimiterRes ? tooMany(reason) : reason;
  });
}

/** Each process counts for itself, except that wrong codes are told to the others. */
export class Limits {
  readonly #limiters = Object.fromEntries(
    Object.entries(TIERS).map(([tier, options]) => [tier, new RateLimiterMemory(options)]),
  ) as Record<Tier, RateLimiterMemory>;
  readonly #lastMiss = new LRUCache<string, string>({ max: 10_000, ttl: 30_000 });
  readonly #publicCalls = new RateLimiterMemory(PUBLIC_CALLS);
  readonly #uploading = new Map<string, number>();
  readonly #peers: Server | undefined;

  /** `peers` reaches the other processes on the same database. */
  constructor(peers?: Server) {
    this.#peers = peers;
    peers?.on('guess', (...news: GuessNews) => this.#hear(...news));
  }

  #tell(...news: GuessNews): void {
    this.#peers?.serverSideEmit('guess', ...news);
  }

  #hear(...[outcome, userId, code]: GuessNews): void {
    if (outcome === 'missed') {
      this.#lastMiss.set(userId, code);
      void this.#limiters.guess.penalty(userId);
    } else if (this.#lastMiss.get(userId) === code) {
      this.#lastMiss.delete(userId);
      void this.#limiters.guess.reward(userId);
    }
  }

  /** Uses one of the person's tries, or refuses with 429. */
  async spend(tier: Tier, userId: string): Promise<void> {
    await consume(this.#limiters[tier], userId);
  }

  /** Answers a call that needs no sign-in, unless its address is flooding this route. */
  async publicCall<Answer>(route: string, address: string, answer: () => Promise<Answer>): Promise<Answer> {
    const key = `${route} ${address}`;
    await consume(this.#publicCalls, key);
    try {
      return await answer();
    } catch (error) {
      if (error instanceof Refusal && error.status < 500) await this.#publicCalls.penalty(key, REFUSAL_COST - 1);
      throw error;
    }
  }

  /** Takes an upload, unless the person has too many under way. */
  async upload<Answer>(userId: string, take: () => Promise<Answer>): Promise<Answer> {
    const underWay = (): number => this.#uploading.get(userId) ?? 0;
    if (underWay() >= MAX_UPLOADS_AT_ONCE)
      throw new Refusal(429, 'TOO_MANY', 'Too many uploads at once. Try again when the others have finished.');
    this.#uploading.set(userId, underWay() + 1);
    try {
      return await take();
    } finally {
      if (underWay() > 1) this.#uploading.set(userId, underWay() - 1);
      else this.#uploading.delete(userId);
    }
  }

  /**
   * Looks a typed code up. Only misses count against the person, so a busy door is never slowed. The scan screen tries
   * one code as a room and then as a person, so the code that last missed costs nothing more, and is forgiven if found.
   */
  async guess<Found>(
    userId: string,
    code: string,
    lookUp: () => Promise<Found | undefined>,
  ): Promise<Found | undefined> {
    const paidFor = this.#lastMiss.get(userId) === code;
    this.#lastMiss.delete(userId);
    // Paying first keeps guesses sent all at once within the allowance.
    if (!paidFor) await this.spend('guess', userId);
    let missed = false;
    try {
      const found = await lookUp();
      missed = found === undefined;
      return found;
    } finally {
      if (!missed) await this.#limiters.guess.reward(userId);
      else if (!paidFor) this.#lastMiss.set(userId, code);
      if (missed && !paidFor) this.#tell('missed', userId, code);
      if (!missed && paidFor) this.#tell('forgiven', userId, code);
    }
  }
}

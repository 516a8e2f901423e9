import { LRUCache } from 'lru-cache';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './refusal';

/** Allowances are per person, never per address: a whole venue shares one address. Each process counts for itself. */
const TIERS = {
  /** Wrong short codes. */
  guess: { points: 20, duration: 600 },
  /** Things that notify someone else: enquiries, questions, reports, connection requests. */
  outreach: { points: 30, duration: 3600 },
  chat: { points: 30, duration: 20 },
  upload: { points: 300, duration: 600 },
};

export type Tier = keyof typeof TIERS;

function tooMany(state: RateLimiterRes): Refusal {
  const seconds = Math.ceil(state.msBeforeNext / 1000);
  const wait = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} seconds`;
  return new Refusal(429, 'TOO_MANY', `Too many tries. Try again in ${wait}.`);
}

export class Limits {
  readonly #limiters = Object.fromEntries(
    Object.entries(TIERS).map(([tier, options]) => [tier, new RateLimiterMemory(options)]),
  ) as Record<Tier, RateLimiterMemory>;
  readonly #lastMiss = new LRUCache<string, string>({ max: 10_000, ttl: 30_000 });

  /** Uses one of the person's tries, or refuses with 429. */
  async spend(tier: Tier, userId: string): Promise<void> {
    await this.#limiters[tier].consume(userId).catch((reason: unknown) => {
      throw reason instanceof RateLimiterRes ? tooMany(reason) : reason;
    });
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
    }
  }
}

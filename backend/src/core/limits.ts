import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './refusal';

/** Allowances are per person, never per address: a whole venue shares one address. */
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

  /** Uses one of the person's tries, or refuses with 429. */
  async spend(tier: Tier, userId: string): Promise<void> {
    await this.#limiters[tier].consume(userId).catch((reason: unknown) => {
      throw reason instanceof RateLimiterRes ? tooMany(reason) : reason;
    });
  }

  /** Looks a typed code up. Only misses count against the person, so a busy door is never slowed. */
  async guess<Found>(userId: string, lookUp: () => Promise<Found | undefined>): Promise<Found | undefined> {
    await this.spend('guess', userId);
    const found = await lookUp();
    if (found !== undefined) await this.#limiters.guess.reward(userId);
    return found;
  }
}

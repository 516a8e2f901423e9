/** How long a code must be out of view before it counts as shown again. A shaky hand loses it for a second or two. */
export const AWAY_MS = 3000;

/** The camera reports a code many times a second. This tells a new showing from one that is still held in view. */
export class HeldCodes {
  readonly #lastSeen = new Map<string, number>();

  isNew(code: string, now: number): boolean {
    for (const [seen, at] of this.#lastSeen) if (now - at > AWAY_MS) this.#lastSeen.delete(seen);
    const held = this.#lastSeen.has(code);
    this.#lastSeen.set(code, now);
    return !held;
  }
}

import { DEADLOCK, errorCode, UNIQUE_VIOLATION } from '../../core/database';
import { newShortCode } from '../../core/signing';

const TRIES = 4;

/**
 * Runs a single statement, outside any transaction, with a fresh short code. It is run again if a unique index turns
 * it down: either the code was taken, or the same person's other tap won, which the next run then sees.
 */
export async function withShortCode<Result>(statement: (shortCode: string) => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await statement(newShortCode());
    } catch (error) {
      const code = errorCode(error);
      if ((code !== UNIQUE_VIOLATION && code !== DEADLOCK) || attempt === TRIES) throw error;
    }
  }
}

import { createHash, randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { prepared } from '../../core/database';
import type { Caller } from '../../core/domain';
import { DAY_MS, HOUR_MS } from '../../core/durations';
import { tokenRoom } from '../../core/sockets';
import { withRoleFromSettings } from './first-organizers';
import { authTokens, users } from './tables';

const LIFETIME_MS = 90 * DAY_MS;

export const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

const holderOf = prepared('auth_token_holder', (db) =>
  db
    .select({ user: users, lastUsedAt: authTokens.lastUsedAt })
    .from(authTokens)
    .innerJoin(users, eq(users.id, authTokens.userId))
    .where(eq(authTokens.hash, sql.placeholder('hash'))),
);

export async function issueAuthToken({ db, now }: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(authTokens).values({ hash: hashOf(token), userId, lastUsedAt: now });
  return token;
}

/** A token lasts 90 days from its last use, which is noted at most hourly to keep reads free of writes. */
export async function authenticate(context: Context, token: string): Promise<Caller | undefined> {
  const { db, now } = context;
  const tokenHash = hashOf(token);
  const [found] = await holderOf(db).execute({ hash: tokenHash });
  if (!found) return undefined;
  const idleMs = now.getTime() - found.lastUsedAt.getTime();
  if (idleMs > LIFETIME_MS) return undefined;
  if (idleMs > HOUR_MS) await db.update(authTokens).set({ lastUsedAt: now }).where(eq(authTokens.hash, tokenHash));
  return { ...(await withRoleFromSettings(context, found.user)), tokenHash };
}

export async function endAuthToken(context: Context, tokenHash: string): Promise<void> {
  await context.db.delete(authTokens).where(eq(authTokens.hash, tokenHash));
  context.afterCommit(() => context.services.sockets.drop(tokenRoom(tokenHash)));
}

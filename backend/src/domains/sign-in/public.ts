import { randomBytes } from 'node:crypto';
import { lt } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { DAY_MS } from '../../core/durations';
import { signInFailed } from '../../core/refusal';
import type { Signer } from '../../core/signing';
import { spentSignIns } from './tables';

/** Longer than any code or ID token is good for. */
const REMEMBER_MS = DAY_MS;

/** A nonce carries its own signature, so starting a sign-in writes nothing and any process can finish it. */
export function newNonce(signer: Signer, random = randomBytes(16).toString('base64url')): string {
  return `${random}.${signer.mac('sign-in-nonce', random).toString('base64url')}`;
}

/** Refuses a nonce that this chapter did not issue, or that has passed this step before. */
export async function spendNonce({ db, now, services }: Context, step: 'code' | 'id-token', nonce = ''): Promise<void> {
  if (nonce !== newNonce(services.signer, nonce.split('.')[0])) throw signInFailed();
  const spent = await db
    .insert(spentSignIns)
    .values({ key: `${step}:${nonce}`, spentAt: now })
    .onConflictDoNothing()
    .returning();
  if (spent.length === 0) throw signInFailed();
}

export async function forgetOldNonces({ db, now }: Context): Promise<void> {
  await db.delete(spentSignIns).where(lt(spentSignIns.spentAt, new Date(now.getTime() - REMEMBER_MS)));
}

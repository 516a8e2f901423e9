import { and, eq, gt, sum } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import type { Caller } from '../../core/domain';
import { DAY_MS } from '../../core/durations';
import { Refusal } from '../../core/refusal';
import { media } from './tables';

/** Room for a sponsor's pictures and all its brochures at the largest size. */
const DAILY_MB = 250;

/** Keeps one member from filling the disk. Organizers have no allowance. */
export async function checkAllowance({ db, now }: Context, user: Caller, sizeBytes: number): Promise<void> {
  if (user.role === 'organizer') return;
  const { stored } = only(
    await db
      .select({ stored: sum(media.sizeBytes) })
      .from(media)
      .where(and(eq(media.uploaderId, user.id), gt(media.createdAt, new Date(+now - DAY_MS)))),
  );
  if (Number(stored) + sizeBytes > DAILY_MB * 1024 * 1024)
    throw new Refusal(429, 'TOO_MANY', `You can upload ${DAILY_MB} MB a day. Try again tomorrow.`);
}

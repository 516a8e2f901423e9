import { links } from '@event-companion/contract/shared/links';
import { and, eq, not } from 'drizzle-orm';
import { isAnyOf } from '../../core/columns';
import type { Context } from '../../core/context';
import { invalid } from '../../core/refusal';
import { ensurePeople } from '../accounts/public';
import { users } from '../accounts/tables';
import type { EventRow } from '../events/tables';
import { type Notice, notify, notifyEach } from '../notifications/public';
import { type SponsorRow, sponsorReps, sponsors } from './tables';

/** The people that a request names as representatives, or undefined if it leaves them as they are. */
export async function namedRepresentatives(
  context: Context,
  { repUserIds, repEmails }: { repUserIds?: string[]; repEmails?: string[] },
): Promise<string[] | undefined> {
  if (!repUserIds && !repEmails) return undefined;
  const ids = [...new Set(repUserIds?.map((id) => id.toLowerCase()))];
  const known = await context.db.select({ id: users.id }).from(users).where(isAnyOf(users.id, ids)).for('key share');
  if (known.length < ids.length)
    throw invalid({ repUserIds: 'One of these people has no account. Name them by e-mail.' });
  const byEmail = await ensurePeople(
    context,
    (repEmails ?? []).map((email) => ({ email })),
  );
  return [...new Set([...ids, ...[...byEmail.values()].map((person) => person.id)])];
}

const welcome = (event: EventRow, sponsor: Pick<SponsorRow, 'id' | 'name'>): Notice => ({
  title: `You represent ${sponsor.name}`,
  body: `Edit its page and follow its leads at ${event.title}.`,
  target: links.sponsorWorkspace(sponsor.id),
});

export async function setRepresentatives(
  context: Context,
  event: EventRow,
  sponsor: SponsorRow,
  userIds: string[],
): Promise<void> {
  const { db } = context;
  const removed = await db
    .delete(sponsorReps)
    .where(and(eq(sponsorReps.sponsorId, sponsor.id), not(isAnyOf(sponsorReps.userId, userIds))))
    .returning();
  const rows = userIds.map((userId) => ({ sponsorId: sponsor.id, userId }));
  const added = rows.length > 0 ? await db.insert(sponsorReps).values(rows).onConflictDoNothing().returning() : [];
  context.markStale(
    [...removed, ...added].map((row) => row.userId),
    '/me',
    '/me/registrations',
    `/sponsors/${sponsor.id}*`,
  );
  if (event.status === 'draft') return;
  await notify(
    context,
    added.map((row) => row.userId),
    welcome(event, sponsor),
  );
}

/** People named in a draft hear of it, and get their sponsor's workspace, when it is published. */
export async function tellRepresentativesOfPublication(context: Context, event: EventRow): Promise<void> {
  const reps = await context.db
    .select({ id: sponsors.id, name: sponsors.name, userId: sponsorReps.userId })
    .from(sponsorReps)
    .innerJoin(sponsors, eq(sponsors.id, sponsorReps.sponsorId))
    .where(eq(sponsors.eventId, event.id));
  await notifyEach(
    context,
    reps.map((rep) => ({ ...welcome(event, rep), userIds: [rep.userId] })),
  );
  context.markStale(
    reps.map((rep) => rep.userId),
    '/me',
  );
}

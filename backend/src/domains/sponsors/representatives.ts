import { links } from '@event-companion/contract/shared/links';
import { and, eq, not } from 'drizzle-orm';
import { isAnyOf } from '../../core/columns';
import type { Context } from '../../core/context';
import { invalid } from '../../core/refusal';
import { ensurePeople } from '../accounts/public';
import { users } from '../accounts/tables';
import type { EventRow } from '../events/tables';
import { notify } from '../notifications/public';
import { type SponsorRow, sponsorReps } from './tables';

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
    {
      title: `You represent ${sponsor.name}`,
      body: `Edit its page and follow its leads at ${event.title}.`,
      target: links.sponsorWorkspace(sponsor.id),
    },
  );
}

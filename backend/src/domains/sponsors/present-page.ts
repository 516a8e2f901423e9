import type { Unparsed } from '@event-companion/contract';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { type UserRow, users } from '../accounts/tables';
import { sessions } from '../sessions/tables';
import { type SponsorRow, sponsorReps } from './tables';

export async function presentPage(
  { db }: Context,
  sponsor: SponsorRow,
  viewer: UserRow,
): Promise<Unparsed<'GET /sponsors/:id', 'output'>> {
  const representatives = await db
    .select({
      id: users.id,
      name: users.name,
      email: users.email,
      hasSignedIn: isNotNull(users.authSubject).mapWith(Boolean),
    })
    .from(sponsorReps)
    .innerJoin(users, eq(users.id, sponsorReps.userId))
    .where(eq(sponsorReps.sponsorId, sponsor.id))
    .orderBy(users.email);
  const sponsored = await db
    .select()
    .from(sessions)
    .where(
      and(eq(sessions.eventId, sponsor.eventId), eq(sessions.sponsorId, sponsor.id), eq(sessions.cancelled, false)),
    )
    .orderBy(sessions.startsAt);
  const repUserIds = representatives.map((person) => person.id);
  const seeLeads = repUserIds.includes(viewer.id);
  const edit = seeLeads || viewer.role === 'organizer';
  return { ...sponsor, ...(edit && { representatives, repUserIds }), sessions: sponsored, can: { edit, seeLeads } };
}

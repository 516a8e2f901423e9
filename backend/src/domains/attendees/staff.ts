import { links } from '@event-companion/contract/shared/links';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Request, Result } from '../../core/domain';
import { wholeList } from '../../core/paging';
import { Repeated } from '../../core/replies';
import { userRoom } from '../../core/sockets';
import { ensurePerson } from '../accounts/public';
import { users } from '../accounts/tables';
import type { EventRow } from '../events/tables';
import { notify } from '../notifications/public';
import { announceAttendees } from '../registrations/public';
import { hasSignedIn, personColumns } from './list';
import { eventStaff } from './tables';

function announceLink(context: Context, eventId: string, userId: string): void {
  context.markStale([userId], '/me', '/me/registrations');
  announceAttendees(context, eventId);
}

function tellStaff(context: Context, event: EventRow, userIds: string[]): Promise<void> {
  return notify(context, userIds, {
    title: `You are staff at ${event.title}`,
    body: 'You can check people in and mark attendance from the Console tab.',
    target: links.eventConsole(event.id),
  });
}

/** People appointed to a draft hear of it, and get their Console tab, when it is published. */
export async function tellStaffOfPublication(context: Context, event: EventRow): Promise<void> {
  const staff = await context.db.select().from(eventStaff).where(eq(eventStaff.eventId, event.id));
  const userIds = staff.map(({ userId }) => userId);
  await tellStaff(context, event, userIds);
  context.markStale(userIds, '/me');
}

export async function listStaff({
  db,
  event,
}: Request<'GET /events/:id/staff'>): Promise<Result<'GET /events/:id/staff'>> {
  return wholeList(
    await db
      .select({ ...personColumns, userId: users.id, hasSignedIn })
      .from(eventStaff)
      .innerJoin(users, eq(users.id, eventStaff.userId))
      .where(eq(eventStaff.eventId, event.id))
      .orderBy(users.publicSearch),
  );
}

export async function appointStaff(
  request: Request<'POST /events/:id/staff'>,
): Promise<Result<'POST /events/:id/staff'>> {
  const { db, event, body } = request;
  const person = await ensurePerson(request, body);
  const member = { ...person, userId: person.id, hasSignedIn: person.authSubject !== null };
  const added = await db
    .insert(eventStaff)
    .values({ eventId: event.id, userId: person.id })
    .onConflictDoNothing()
    .returning();
  if (added.length === 0) return new Repeated(member);

  announceLink(request, event.id, person.id);
  if (event.status === 'published') await tellStaff(request, event, [person.id]);
  return member;
}

export async function removeStaff(
  request: Request<'DELETE /events/:id/staff/:userId'>,
): Promise<Result<'DELETE /events/:id/staff/:userId'>> {
  const { db, event, params, services } = request;
  await db.delete(eventStaff).where(and(eq(eventStaff.eventId, event.id), eq(eventStaff.userId, params.userId)));
  announceLink(request, event.id, params.userId);
  // A door that they have open closes, and drops its saved list.
  request.markStale([params.userId], `/events/${event.id}/door`, `/events/${event.id}/door-list`);
  request.afterCommit(() => services.sockets.io.in(userRoom(params.userId)).socketsLeave(`door:${event.id}`));
  return {};
}

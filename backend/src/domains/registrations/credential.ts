import { formatShortCode } from '@event-companion/contract/shared/codes';
import { timeSpan } from '@event-companion/contract/shared/local-time';
import { TYPE_LABELS } from '@event-companion/contract/shared/registration-types';
import { and, eq, sql } from 'drizzle-orm';
import type { Request, Result } from '../../core/domain';
import { posterPdf } from '../../core/pdf';
import { conflict, type Refusal } from '../../core/refusal';
import type { FileReply } from '../../core/replies';
import { CODE_VERSIONS } from '../../core/signing';
import { zoneOf } from '../../core/zones';
import { users } from '../accounts/tables';
import { withShortCode } from './draw-code';
import { credentialToken, isActive, withType } from './look-up';
import { presentOwn } from './own-registrations';
import { announceAttendees } from './places';
import { registrations } from './tables';

function cancelled(): Refusal {
  return conflict('REGISTRATION_CANCELLED', 'This registration is cancelled.');
}

export async function replaceCode(
  request: Request<'POST /registrations/:id/code'>,
): Promise<Result<'POST /registrations/:id/code'>> {
  const { db, params, event } = request;
  const [registration] = await withShortCode((shortCode) =>
    db
      .update(registrations)
      .set({ shortCode, codeVersion: sql`(code_version + 1) % ${CODE_VERSIONS}` })
      .where(and(eq(registrations.id, params.id), isActive))
      .returning(withType),
  );
  if (!registration) throw cancelled();
  if (registration.userId) request.markStale([registration.userId], '/me/registrations');
  announceAttendees(request, event.id);
  return presentOwn(request, registration, event);
}

export async function credentialPdf(request: Request<'GET /registrations/:id/credential.pdf'>): Promise<FileReply> {
  const { db, params, event } = request;
  const [holder] = await db
    .select({ ...withType, name: users.name, company: users.company })
    .from(registrations)
    .innerJoin(users, eq(users.id, registrations.userId))
    .where(and(eq(registrations.id, params.id), isActive));
  if (!holder) throw cancelled();
  return posterPdf(`Credential ${holder.name}`, {
    heading: event.title,
    subheading: `${timeSpan(event, zoneOf(event))} · ${event.timezone.replaceAll('_', ' ')}`,
    title: holder.name,
    subtitle: [TYPE_LABELS[holder.type], holder.company].filter(Boolean).join(' · '),
    qr: credentialToken(request, holder),
    shortCode: formatShortCode(holder.shortCode),
    note: `Show this page at the door: ${event.venue}. Once you are checked in, attendees who scan the code connect with you.`,
  });
}

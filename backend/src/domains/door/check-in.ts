import type { Unparsed } from '@event-companion/contract';
import { readCode } from '@event-companion/contract/shared/codes';
import { clockTime } from '@event-companion/contract/shared/local-time';
import { eq } from 'drizzle-orm';
import type { Request } from '../../core/domain';
import { conflict, invalid, notValid } from '../../core/refusal';
import { zoneOf } from '../../core/zones';
import { type EventRow, events } from '../events/tables';
import { type Answer, recordScan, type Scan } from './record-scan';

type CheckInRequest = Request<'POST /checkins'>;
type CheckedIn = Unparsed<'POST /checkins', 'output'>;

/** The success that an answer stands for. Any other answer is thrown as its refusal. */
export function checkedIn({ outcome, registrationId, name, type, checkedInAt }: Answer, event: EventRow): CheckedIn {
  if (outcome !== 'checked_in' && outcome !== 'already_in') throw notValid(outcome);
  if (registrationId === null || name === null || !type || !checkedInAt) throw notValid('unknown');
  const person = { registrationId, name, type, checkedInAt };
  if (outcome === 'checked_in') return { message: 'Checked in', ...person };
  throw conflict('ALREADY_CHECKED_IN', `Already checked in at ${clockTime(checkedInAt, zoneOf(event))}.`, person);
}

async function scannersEvent(request: CheckInRequest): Promise<EventRow> {
  const { body, db, services } = request;
  if (body.eventId) return request.event;
  if (body.qrToken === undefined) throw invalid({ eventId: 'Name the event that this door is for.' });
  const signed = services.signer.verify('credential', body.qrToken);
  const [event] = signed ? await db.select().from(events).where(eq(events.id, signed.eventId)) : [];
  if (!event) throw notValid('unknown');
  return event;
}

function whomItNames({ body, services }: CheckInRequest, event: EventRow): Pick<Scan, 'method' | 'holder' | 'miss'> {
  const text = body.qrToken ?? body.shortCode;
  if (text === undefined)
    return { method: 'search', holder: body.registrationId ? { id: body.registrationId } : undefined };
  const read = readCode(text);
  if (read.kind === 'short') return { method: 'short_code', holder: { shortCode: read.code } };
  const signed = services.signer.verify('credential', text);
  if (signed && signed.eventId !== event.id) return { method: 'qr', holder: undefined, miss: 'other_event' };
  return { method: body.qrToken === undefined ? 'short_code' : 'qr', holder: signed };
}

/** Runs outside a transaction, so that a refused scan stays in the log. */
export async function checkIn(request: CheckInRequest): Promise<CheckedIn> {
  const { body, user, now, services } = request;
  const event = await scannersEvent(request);
  const scan: Scan = {
    eventId: event.id,
    scannerId: user.id,
    scanId: body.scanId,
    at: new Date(+now - (body.seenMsAgo ?? 0)),
    ...whomItNames(request, event),
    ...(body.seenMsAgo !== undefined && { method: 'offline' }),
    ...(event.status !== 'published' && { holder: undefined, miss: 'not_open' }),
  };
  if (!scan.holder || !('shortCode' in scan.holder)) return checkedIn(await recordScan(request, scan), event);

  const answer = await services.limits.guess(user.id, scan.holder.shortCode, async () => {
    const tried = await recordScan(request, scan);
    return tried.outcome === 'unknown' ? undefined : tried;
  });
  if (!answer) throw notValid('unknown');
  return checkedIn(answer, event);
}

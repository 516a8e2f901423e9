import type { Body, CheckIn, EventSummary, ScanOutcome } from '@event-companion/contract';
import { readCode } from '@event-companion/contract/shared/codes';
import { codeDigest } from '@event-companion/contract/shared/door-list';
import { api } from '@/services/api';
import { ApiError, OFFLINE_MESSAGE } from '@/services/api-error';
import { newId } from '@/services/new-id';
import { reachability } from '@/services/reachability';
import { awaitsCheckIn, findGuests, type Sighting } from '@/utils/door-list';
import {
  checkedInVerdict,
  clockOrDay,
  type DoorVerdict,
  nameAndType,
  notValidVerdict,
  repeatVerdict,
} from '@/utils/door-verdicts';
import { NOT_VALID, wrongKind } from '@/utils/verdict';
import { changeSeen, doorOf, forgetSighting, markSightings, noteCheckIn, restoreDoor } from './door';
import { withdrawSighting } from './door-review';

/** How long a person waits for the server before the saved list answers. */
const PATIENCE_MS = 3000;
const SHORTEST_RETRY_MS = 300;

/** A scanned or typed code, or someone picked from a search. */
export type Shown = { code: string } | { registrationId: string };

const gotNoAnswer = (error: unknown): boolean => error instanceof ApiError && (error.isOffline || error.status >= 500);

/** A reply that is lost is asked for again under the same `scanId`, so the server gives its first answer. */
async function askServer(body: Body<'POST /checkins'>): Promise<CheckIn> {
  const deadline = Date.now() + PATIENCE_MS;
  return api('POST /checkins', { body, timeoutMs: PATIENCE_MS }).catch((error: unknown) => {
    const timeoutMs = deadline - Date.now();
    if (!gotNoAnswer(error) || timeoutMs < SHORTEST_RETRY_MS) throw error;
    return api('POST /checkins', { body, timeoutMs });
  });
}

export function acceptCheckIn(eventId: string, person: CheckIn): DoorVerdict {
  noteCheckIn(eventId, person.registrationId, Date.parse(person.checkedInAt));
  return checkedInVerdict(person);
}

function refusalVerdict(event: EventSummary, error: unknown): DoorVerdict {
  if (!(error instanceof ApiError)) throw error;
  if (error.code === 'NOT_VALID') return notValidVerdict(error.message, error.body.reason as ScanOutcome);
  if (error.code !== 'ALREADY_CHECKED_IN') return { kind: 'refused', title: 'Not checked in', note: error.message };
  const person = error.body as unknown as CheckIn;
  noteCheckIn(event.id, person.registrationId, Date.parse(person.checkedInAt));
  return repeatVerdict(person, person.checkedInAt, event, Date.now());
}

/** The saved list cannot know of anyone who registered since, so at an open event it calls no code not valid. */
async function answerOffline(event: EventSummary, sighting: Sighting, earlier?: Sighting): Promise<DoorVerdict> {
  const { list } = doorOf(event.id);
  const [guest, ...others] = findGuests(list, sighting);
  const now = sighting.seenAt;
  if (event.status === 'draft' || event.status === 'cancelled') return notValidVerdict(NOT_VALID.title, 'not_open');
  if (others.length > 0) return { kind: 'repeat', title: OFFLINE_MESSAGE, note: 'Scan the QR code or search by name.' };
  if (guest?.checkedInAt) {
    const verdict = repeatVerdict(guest, guest.checkedInAt, event, now);
    return { ...verdict, note: `${verdict.note} ${OFFLINE_MESSAGE}.` };
  }
  if (guest && earlier) {
    const title = `Already seen at ${clockOrDay(earlier.seenAt, event, now)}.`;
    return { kind: 'repeat', title, detail: nameAndType(guest), note: `${OFFLINE_MESSAGE}.` };
  }

  if (!earlier) await changeSeen(event.id, (seen) => [...seen, sighting]);
  if (guest) {
    const note = `${OFFLINE_MESSAGE}. Let them in.`;
    return { kind: 'noted', title: 'On the list', detail: nameAndType(guest), note, undo: { scanId: sighting.scanId } };
  }
  if (!list) return { kind: 'repeat', title: OFFLINE_MESSAGE, note: 'No door list is saved here. The code is noted.' };
  return {
    kind: 'repeat',
    title: `Not on the list saved at ${clockOrDay(list.savedAt, event, now)}`,
    note: `${OFFLINE_MESSAGE}. They may have registered since. The code is noted.`,
  };
}

/** The door's answer to one person: the server's, or without it the saved list's. */
export async function admit(event: EventSummary, shown: Shown): Promise<DoorVerdict> {
  const misfit = 'code' in shown && wrongKind(shown.code, 'credential');
  if (misfit) return misfit;
  await restoreDoor(event.id);
  const { list, seen } = doorOf(event.id);
  const read = 'code' in shown ? readCode(shown.code) : undefined;
  const code = read && 'code' in read ? read.code : undefined;
  const digest = code && codeDigest(event.id, code);
  const matches = findGuests(list, { digest });
  const listedId = matches.length === 1 ? matches[0]?.id : undefined;
  const registrationId = 'registrationId' in shown ? shown.registrationId : listedId;
  const earlier = seen.find(
    (old) =>
      awaitsCheckIn(old) &&
      ((digest && old.digest === digest) || (registrationId && old.registrationId === registrationId)),
  );
  const sighting: Sighting = { scanId: earlier?.scanId ?? newId(), seenAt: Date.now(), registrationId, digest };
  if (list && !reachability.get()) return answerOffline(event, sighting, earlier);

  const whom = read ? { [read.kind === 'short' ? 'shortCode' : 'qrToken']: code } : { registrationId };
  const [outcome] = await Promise.allSettled([askServer({ eventId: event.id, scanId: sighting.scanId, ...whom })]);
  if (outcome.status === 'rejected' && gotNoAnswer(outcome.reason)) {
    if (earlier) await markSightings(event.id, [earlier], { unanswered: true });
    return answerOffline(event, { ...sighting, unanswered: true }, earlier);
  }
  const verdict =
    outcome.status === 'fulfilled' ? acceptCheckIn(event.id, outcome.value) : refusalVerdict(event, outcome.reason);
  if (earlier && verdict.kind !== 'refused') await forgetSighting(event.id, earlier.scanId);
  return verdict;
}

export async function undoVerdict(eventId: string, undo: NonNullable<DoorVerdict['undo']>): Promise<void> {
  if ('scanId' in undo) return withdrawSighting(eventId, undo.scanId);
  await api('DELETE /registrations/:id/checkin', { params: { id: undo.registrationId } });
  noteCheckIn(eventId, undo.registrationId, null);
}

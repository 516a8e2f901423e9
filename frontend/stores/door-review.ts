import { api } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { reachability } from '@/services/reachability';
import { awaitsCheckIn, findGuests, type Sighting } from '@/utils/door-list';
import { doorOf, forgetSighting, markSightings, noteCheckIn, syncDoorList } from './door';

const REVIEW_BATCH = 5;

async function sendWithdrawal(eventId: string, scanId: string): Promise<void> {
  await api('DELETE /events/:id/scans/:scanId', { params: { id: eventId, scanId } });
  await forgetSighting(eventId, scanId);
}

/** For someone who was turned away. If the server may have their scan and cannot be told now, the review tells it. */
export async function withdrawSighting(eventId: string, scanId: string): Promise<void> {
  const sighting = doorOf(eventId).seen.find((each) => each.scanId === scanId);
  if (!sighting?.unanswered || sighting.refused) return forgetSighting(eventId, scanId);
  await markSightings(eventId, [sighting], { withdrawn: true });
  if (reachability.get()) sendWithdrawal(eventId, scanId).catch(() => undefined);
}

export type ReviewResult = Record<'checkedIn' | 'already' | 'refused', number>;

async function sendSighting(eventId: string, sighting: Sighting): Promise<keyof ReviewResult> {
  const { list } = doorOf(eventId);
  const [guest, ...others] = findGuests(list, sighting);
  const codeWasReplaced = !guest && findGuests(list, { registrationId: sighting.registrationId }).length > 0;
  // Someone who has left the list is sent all the same, so that the log shows who was let in after cancelling.
  const registrationId = guest?.id ?? sighting.registrationId;
  if (!registrationId || codeWasReplaced || others.length > 0) return 'refused';
  const seenMsAgo = Math.min(Math.max(0, Date.now() - sighting.seenAt), 30 * 24 * 3_600_000);
  try {
    const person = await api('POST /checkins', {
      body: { eventId, registrationId, scanId: sighting.scanId, seenMsAgo },
    });
    noteCheckIn(eventId, registrationId, Date.parse(person.checkedInAt));
    return 'checkedIn';
  } catch (error) {
    if (error instanceof ApiError && error.code === 'ALREADY_CHECKED_IN') return 'already';
    if (error instanceof ApiError && error.code === 'NOT_VALID') return 'refused';
    throw error;
  }
}

/** Checks in those seen offline, against a fresh list. If the network goes again, the rest stay for the next try. */
export async function checkInSeen(eventId: string): Promise<ReviewResult> {
  // First, since someone who was turned away may have been let in later.
  for (const { scanId, withdrawn } of doorOf(eventId).seen) if (withdrawn) await sendWithdrawal(eventId, scanId);
  await syncDoorList(eventId);
  const waiting = doorOf(eventId).seen.filter(awaitsCheckIn);
  await markSightings(eventId, waiting, { unanswered: true });
  const totals: ReviewResult = { checkedIn: 0, already: 0, refused: 0 };
  async function settle(sighting: Sighting): Promise<void> {
    const result = await sendSighting(eventId, sighting);
    totals[result]++;
    if (result !== 'refused') return forgetSighting(eventId, sighting.scanId);
    await markSightings(eventId, [sighting], { refused: true });
  }
  for (let start = 0; start < waiting.length; start += REVIEW_BATCH)
    await Promise.all(waiting.slice(start, start + REVIEW_BATCH).map(settle));
  return totals;
}

import { api, authToken } from './api';
import { knownReply, queryClient } from './query-client';
import { replyRead } from './reads';
import { readSaved, removeSaved, writeSaved } from './saved-data';

/**
 * Descriptions are most of a programme's weight. They are saved apart from it and read only when a session is opened,
 * so the agenda never waits for them.
 */
const textsKey = (eventId: string): string => `descriptions:${eventId}`;
const tagKey = (eventId: string): string => `descriptions-tag:${eventId}`;
const EVENTS_KEY = 'programme-events';
const MAX_EVENTS = 20;

/** Notes that this event's programme is on the device, and fetches its descriptions unless those saved are current. */
export async function saveDescriptions(eventId: string, tag: string): Promise<true> {
  const signedInAs = authToken();
  const eventIds = (await readSaved<string[]>(EVENTS_KEY)) ?? [];
  if (!eventIds.includes(eventId)) await writeSaved(EVENTS_KEY, [eventId, ...eventIds].slice(0, MAX_EVENTS), 'keep');
  if ((await readSaved(tagKey(eventId))) === tag) return true;

  const { descriptions } = await api('GET /events/:id/programme/descriptions', { params: { id: eventId } });
  if (authToken() !== signedInAs) return true;
  // The tag is the older of the two, so eviction never leaves it without its texts.
  const [, written] = await Promise.all([
    writeSaved(tagKey(eventId), tag, 'cache'),
    writeSaved(textsKey(eventId), descriptions, 'cache'),
  ]);
  if (!written) await removeSaved(tagKey(eventId));
  return true;
}

/** Reads and saves all that an event's agenda and its sessions need offline, unless a screen has just read it. */
export async function saveAgenda(id: string): Promise<true> {
  const options = { saved: 'cache', staleTime: 60_000 } as const;
  await queryClient.fetchQuery(replyRead('GET /events/:id', { params: { id } }, options));
  const programme = await queryClient.fetchQuery(replyRead('GET /events/:id/programme', { params: { id } }, options));
  return saveDescriptions(id, programme.descriptionsTag);
}

/** Looks for a session in the programmes on this device. */
export async function findSavedSession(id: string): Promise<{ eventId: string; description: string } | null> {
  for (const eventId of (await readSaved<string[]>(EVENTS_KEY)) ?? []) {
    const programme = await knownReply('GET /events/:id/programme', { params: { id: eventId } });
    if (!programme?.sessions.some((session) => session.id === id)) continue;
    return { eventId, description: (await readSaved<Record<string, string>>(textsKey(eventId)))?.[id] ?? '' };
  }
  return null;
}

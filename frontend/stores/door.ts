import type { DoorList } from '@event-companion/contract';
import { create } from 'zustand';
import { api } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { readSaved, removeSaved, savedKeys, writeSaved } from '@/services/saved-data';
import { prepareSearch, type Sighting, withChanges, withCheckIn } from '@/utils/door-list';
import { onSignOut } from './account';
import { toastProblem } from './toast';

/** A first download of 10,000 names is about 400 kB. */
const LIST_TIMEOUT_MS = 60_000;

/** What this device holds of one event's door. */
export interface Door {
  list?: DoorList;
  /** Whether the list would survive a restart. */
  listIsSaved?: boolean;
  seen: Sighting[];
}

const CLOSED: Door = { seen: [] };
const useDoors = create<Partial<Record<string, Door>>>(() => ({}));
const restoring = new Map<string, Promise<void>>();

const listKey = (eventId: string): string => `door-list:${eventId}`;
const seenKey = (eventId: string): string => `door-seen:${eventId}`;

onSignOut(() => {
  restoring.clear();
  useDoors.setState({}, true);
});

export const doorOf = (eventId: string): Door => useDoors.getState()[eventId] ?? CLOSED;

export function useSavedDoor(eventId: string): Door {
  return useDoors((doors) => doors[eventId] ?? CLOSED);
}

/** False for work that outlived a sign-out, which must not put anything back on the device. */
function change(eventId: string, changes: Partial<Door>): boolean {
  if (!restoring.has(eventId)) return false;
  useDoors.setState({ [eventId]: { ...doorOf(eventId), ...changes } });
  return true;
}

/** Reads what the device saved, once. */
export function restoreDoor(eventId: string): Promise<void> {
  async function read(): Promise<void> {
    const [list, seen = []] = await Promise.all([
      readSaved<DoorList>(listKey(eventId)),
      readSaved<Sighting[]>(seenKey(eventId)),
    ]);
    if (list) prepareSearch(list);
    change(eventId, { list, listIsSaved: list && true, seen });
  }
  const restored = restoring.get(eventId) ?? read();
  restoring.set(eventId, restored);
  return restored;
}

async function saveList(eventId: string, list: DoorList): Promise<void> {
  const listIsSaved = await writeSaved(listKey(eventId), list, 'cache');
  // An earlier copy would never be brought up to date again.
  if (!listIsSaved) await removeSaved(listKey(eventId));
  change(eventId, { listIsSaved });
}

/** Brings the list up to date, fetching only the parts that changed. Someone who is no longer staff loses it. */
export async function syncDoorList(eventId: string): Promise<void> {
  await restoreDoor(eventId);
  const held = doorOf(eventId).list;
  const request = { params: { id: eventId }, query: { stamps: held?.stamps }, timeoutMs: LIST_TIMEOUT_MS };
  const reply = await api('GET /events/:id/door-list', request).catch(async (error: unknown) => {
    if (error instanceof ApiError && error.isDenial && change(eventId, { list: undefined }))
      await removeSaved(listKey(eventId));
    throw error;
  });
  const list = withChanges(held, reply);
  prepareSearch(list);
  // A failed try can cost the other saved replies their room, so it is made again only with a shorter list.
  const tooLong = doorOf(eventId).listIsSaved === false && held && list.people.length >= held.people.length;
  if (change(eventId, { list }) && !tooLong) await saveList(eventId, list);
}

export function noteCheckIn(eventId: string, registrationId: string, checkedInAt: number | null): void {
  const { list } = doorOf(eventId);
  if (list) change(eventId, { list: withCheckIn(list, registrationId, checkedInAt) });
}

/** Resolves once the change is on the device. */
export async function changeSeen(eventId: string, update: (seen: Sighting[]) => Sighting[]): Promise<void> {
  const seen = update(doorOf(eventId).seen);
  if (change(eventId, { seen }) && !(await writeSaved(seenKey(eventId), seen, 'keep')))
    toastProblem('This device is out of storage. Keep the app open until the people seen offline are checked in.');
}

/** People let in offline and not yet checked in, at every door, also those not opened since the app started. */
export async function countUnreviewedSightings(): Promise<number> {
  const prefix = seenKey('');
  const saved = (await savedKeys()).filter((key) => key.startsWith(prefix));
  await Promise.all(saved.map((key) => restoreDoor(key.slice(prefix.length))));
  return Object.values(useDoors.getState())
    .flatMap((door) => door?.seen ?? [])
    .filter(({ refused }) => !refused).length;
}

export function forgetSighting(eventId: string, scanId: string): Promise<void> {
  return changeSeen(eventId, (seen) => seen.filter((sighting) => sighting.scanId !== scanId));
}

export function markSightings(eventId: string, which: Sighting[], marks: Partial<Sighting>): Promise<void> {
  const scanIds = new Set(which.map(({ scanId }) => scanId));
  return changeSeen(eventId, (seen) => seen.map((each) => (scanIds.has(each.scanId) ? { ...each, ...marks } : each)));
}

import type { DoorList, ListedPerson, RegistrationType } from '@event-companion/contract';
import { EMPTY_STAMP, partOf, STAMP_LENGTH, stampOf } from '@event-companion/contract/shared/door-list';
import { fold, hasWords, searchWords } from '@event-companion/contract/shared/search';

/** Someone on the door list. */
interface Guest {
  id: string;
  name: string;
  type: RegistrationType;
  checkedInAt: number | null;
}

/** A code or a name that was shown at a door with no network. It holds no code, and no name to go stale. */
export interface Sighting {
  /** That of the attempt that got no answer, which may have reached the server all the same. */
  scanId: string;
  seenAt: number;
  /** Left out for a code that was not on the list. */
  registrationId?: string;
  /** Left out for someone found by name. */
  digest?: string;
  /** The server has since turned it down. */
  refused?: boolean;
  /** It was sent without an answer, so the server may have checked the person in. */
  unanswered?: boolean;
  /** The person was turned away, which the server has yet to hear. */
  withdrawn?: boolean;
}

export const awaitsCheckIn = ({ refused, withdrawn }: Sighting): boolean => !refused && !withdrawn;

const guestOf = ([id, name, type, checkedInAt]: ListedPerson): Guest => ({ id, name, type, checkedInAt });

/** The list after a reply that holds only the parts whose stamps differ from those of `held`. */
export function withChanges(held: DoorList | undefined, reply: DoorList): DoorList {
  if (!held) return reply;
  const kept = held.people.filter(([id]) => stampOf(held.stamps, partOf(id)) === stampOf(reply.stamps, partOf(id)));
  return { ...reply, people: kept.concat(reply.people) };
}

/** The list with what this door has just learnt. The part's stamp is spoilt, so that the server has the last word. */
export function withCheckIn(list: DoorList, registrationId: string, checkedInAt: number | null): DoorList {
  const start = partOf(registrationId) * STAMP_LENGTH;
  return {
    ...list,
    stamps: list.stamps.slice(0, start) + EMPTY_STAMP.replaceAll('0', 'f') + list.stamps.slice(start + STAMP_LENGTH),
    people: list.people.map((person) => {
      const [id, name, type, , ...digests] = person;
      return id === registrationId ? [id, name, type, checkedInAt, ...digests] : person;
    }),
  };
}

/** Who has this id, a code with this digest, or both. Two short codes can share a digest. */
export function findGuests(
  list: DoorList | undefined,
  { registrationId, digest }: Pick<Sighting, 'registrationId' | 'digest'>,
): Guest[] {
  if (!list || (!registrationId && !digest)) return [];
  return list.people
    .filter((person) => (!registrationId || person[0] === registrationId) && (!digest || person.includes(digest, 4)))
    .map(guestOf);
}

const foldedNames = new WeakMap<ListedPerson, string>();

function foldedName(person: ListedPerson): string {
  const folded = foldedNames.get(person) ?? fold(person[1]);
  foldedNames.set(person, folded);
  return folded;
}

/** Folds the names ahead of the first search, which would otherwise pay for all of them. */
export function prepareSearch(list: DoorList): void {
  list.people.forEach(foldedName);
}

/** The first matches in the order of their names. */
export function searchGuests(list: DoorList | undefined, query: string, limit: number): Guest[] {
  const words = searchWords(query);
  if (!list || words.length === 0) return [];
  return list.people
    .map((person) => ({ person, folded: foldedName(person) }))
    .filter(({ folded }) => hasWords(folded, words))
    .sort((a, b) => (a.folded < b.folded ? -1 : 1))
    .slice(0, limit)
    .map(({ person }) => guestOf(person));
}

export function countGuests(list: DoorList): { registered: number; checkedIn: number } {
  return { registered: list.people.length, checkedIn: list.people.filter((person) => person[3] !== null).length };
}

import type { Person } from '../../../../testing/person';

type Event = { id: string };
const consenting = ({ id }: Event) => ({ params: { id }, body: { consent: true as const } });

export const register = (person: Person, event: Event) =>
  person.call('POST /events/:id/registrations', consenting(event));
export const join = (person: Person, event: Event) => person.call('POST /events/:id/waitlist', consenting(event));
export const leave = (person: Person, { id }: Event) =>
  person.call('DELETE /events/:id/waitlist/mine', { params: { id } });
export const cancel = (person: Person, { id }: { id: string }) =>
  person.call('DELETE /registrations/:id', { params: { id } });

export const credentialOf = async (person: Person, { id }: Event) =>
  (await person.ok('GET /me/registrations')).items.find(({ eventId }) => eventId === id);

/** Where each person stands with the event: a status, a position in line, or nothing. */
export function standing(event: Event, ...people: Person[]) {
  return Promise.all(
    people.map(async (person) => {
      const place = (await person.ok('GET /me/waitlist')).items.find(({ eventId }) => eventId === event.id);
      return place?.position ?? (await credentialOf(person, event))?.status;
    }),
  );
}

export const inbox = async (person: Person) => (await person.ok('GET /notifications')).items;

import type { Body, Poll, Reply, Session } from '@event-companion/contract';
import type { Attendee } from '../networking';
import type { Person } from '../person';
import { picture } from '../picture';
import { type Cast, inHours } from './cast';

/** Names a record as the `:id` of a path. */
export const about = ({ id }: { id: string }): { params: { id: string } } => ({ params: { id } });

export function first<Item>({ items }: { items: Item[] }): Item {
  if (items[0] === undefined) throw new Error('The list is empty.');
  return items[0];
}

export async function addPicture(person: Person): Promise<string> {
  return (await person.ok('POST /media', { file: { name: 'hall.jpg', content: await picture() } })).url;
}

/** An hour's session that starts so many hours from now. */
export function sessionFields(hours: number): Body<'POST /events/:id/sessions'> {
  const times = { startsAt: inHours(hours), endsAt: inHours(hours + 1) };
  return { title: 'Leading through change', description: 'A talk.', room: 'Hall A', track: 'Leadership', ...times };
}

export function addSession(
  { organizer, event }: Cast,
  hours: number,
  fields: Partial<Body<'POST /events/:id/sessions'>> = {},
): Promise<Session> {
  return organizer.ok('POST /events/:id/sessions', { ...about(event), body: { ...sessionFields(hours), ...fields } });
}

export function pollFields(): Body<'POST /events/:id/polls'> {
  return {
    kind: 'survey',
    title: 'Your day',
    questions: [
      { text: 'Which track was best?', type: 'single', options: ['Leadership', 'Tools'] },
      { text: 'How was the venue?', type: 'scale' },
      { text: 'What would you change?', type: 'text' },
    ],
    opensAt: inHours(-1),
    closesAt: inHours(48),
    showResults: true,
  };
}

export const addPoll = ({ organizer, event }: Cast): Promise<Poll> =>
  organizer.ok('POST /events/:id/polls', { ...about(event), body: pollFields() });

export function answersTo({ questions }: Poll): Body<'POST /polls/:id/responses'> {
  const values = { single: 'Tools', scale: 4, text: 'More coffee.' };
  return { answers: questions.map(({ id, type }) => ({ questionId: id, value: values[type] })) };
}

export const NEWS = { title: 'Doors open at eight', body: 'Bring your credential.' };
export const addNews = ({ organizer, event }: Cast): Promise<Reply<'POST /news'>> =>
  organizer.ok('POST /events/:id/news', { ...about(event), body: NEWS });

export const LINK = { title: 'Slides', kind: 'link', url: 'https://example.org/slides' } as const;
export const addResource = ({ organizer, event }: Cast): Promise<Reply<'GET /resources/:id'>> =>
  organizer.ok('POST /events/:id/resources', { ...about(event), body: LINK });

export const addPhoto = async ({ organizer, event }: Cast): Promise<Reply<'POST /events/:id/photos'>> =>
  organizer.ok('POST /events/:id/photos', { ...about(event), body: { url: await addPicture(organizer) } });

export const addSponsorOf = ({ organizer, event }: Cast, ...team: Person[]): Promise<Reply<'GET /sponsors/:id'>> =>
  organizer.ok('POST /events/:id/sponsors', {
    ...about(event),
    body: { name: 'Nordvek', tier: 'gold', repUserIds: team.map(({ id }) => id) },
  });

export const addSpeaker = ({ organizer, event }: Cast, person?: Person): Promise<Reply<'GET /speakers/:id'>> =>
  organizer.ok('POST /events/:id/speakers', { ...about(event), body: { name: 'Sara Lind', userId: person?.id } });

export function enquiryFields({ event }: Cast): Body<'POST /enquiries'> {
  const contact = { contactName: 'Pau Vidal', email: 'pau@example.org', phone: '+34600123456' };
  return { eventId: event.id, company: 'Brightline', message: 'We would like a booth.', tier: 'silver', ...contact };
}

export function askToConnect({ event }: Cast, from: Person, to: Person): Promise<Reply<'POST /connections'>> {
  return from.ok('POST /connections', { body: { eventId: event.id, addresseeId: to.id } });
}

export async function issueCertificate(
  { organizer, event }: Cast,
  holder: Attendee,
): Promise<Reply<'GET /me/certificates'>['items'][number]> {
  await organizer.ok('POST /events/:id/certificates/issue', about(event));
  return first(await holder.ok('GET /me/certificates'));
}

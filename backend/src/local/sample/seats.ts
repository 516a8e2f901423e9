import type { Session } from '@event-companion/contract';
import type { Congress } from './congress';
import type { Member } from './people';
import type { Programme } from './programme';
import { chance, nth } from './stage';

export interface Seat {
  bookingId: string;
  member: Member;
  session: Session;
}

export async function reserveSeats(congress: Congress, programme: Programme): Promise<Seat[]> {
  const { stage, attendee, organizer, staff, speaker, sponsor, members } = congress;
  // The first two members speak, and a seat could clash with their own talks.
  const some = (from: number, to: number): Member[] => members.slice(2 + from, 2 + to);
  const wishes: Partial<Record<keyof Programme, Member[]>> = {
    breakfast: [attendee, ...some(0, 4)],
    keynote: [attendee, organizer, staff, speaker, sponsor, ...some(0, 12)],
    rescue: [attendee, ...some(0, 6)],
    contracts: some(6, 9),
    pricing: some(12, 21),
    estimating: [attendee, ...some(3, 6)],
    feedback: some(0, 3),
    demo: [sponsor, ...some(8, 10)],
    cutover: [attendee, staff, ...some(10, 13)],
    office: some(14, 17),
    premortem: [attendee, ...some(18, 22)],
    panel: [attendee, organizer, ...some(4, 8)],
    trust: [attendee, organizer, speaker, staff, sponsor],
    clinic: some(0, 6),
    claims: [attendee, ...some(20, 22)],
    mentoring: some(6, 11),
    simulation: some(12, 18),
    visit: some(22, 24),
  };
  const seats: Seat[] = [];
  stage.on(-9);
  for (const [key, people] of Object.entries(wishes)) {
    const session = programme[key as keyof Programme];
    for (const member of people) {
      const { id } = await member.call('POST /sessions/:id/bookings', { params: { id: session.id }, body: {} });
      seats.push({ bookingId: id, member, session });
    }
  }
  stage.on(-6);
  for (const [{ id }, people] of [
    [programme.clinic, some(6, 10)],
    [programme.mentoring, [...some(0, 1), attendee, ...some(1, 2)]],
  ] as const) {
    for (const member of people) await member.call('POST /sessions/:id/waitlist', { params: { id } });
  }
  return seats;
}

/** Most people with a seat in a session that has ended went and rated it. The attendee has the keynote left to rate. */
export async function attendSessions(congress: Congress, seats: Seat[], { keynote }: Programme): Promise<void> {
  const { stage, staff, attendee } = congress;
  for (const [index, { bookingId, member, session }] of seats.entries()) {
    if (new Date(session.endsAt) > stage.now || (member !== attendee && chance(index) < 0.2)) continue;
    stage.from(session.endsAt, 1);
    await staff.call('POST /bookings/:id/attendance', { params: { id: bookingId } });
    if (member === attendee ? session === keynote : chance(index, 1) < 0.25) continue;
    const value = nth([5, 4, 5, 3, 4, 5, 4], index);
    await member.call('PUT /sessions/:id/rating', { params: { id: session.id }, body: { value } });
  }
}

export async function askQuestions(
  { stage, attendee, speaker, organizer, members }: Congress,
  programme: Programme,
): Promise<void> {
  const { rescue, panel, keynote, pricing } = programme;
  const questions: [Session, Member, string, Member?, string?][] = [
    [
      keynote,
      nth(members, 4),
      'Is the data set of four hundred projects public?',
      organizer,
      'Yes. The link is under Resources.',
    ],
    [
      rescue,
      attendee,
      'How do you tell the sponsor that the date must move a second time?',
      speaker,
      'In person, with the evidence, and with two options that they can choose between.',
    ],
    [
      rescue,
      nth(members, 3),
      'Do you keep the original project manager on a recovery?',
      speaker,
      'Usually, yes. They know where everything is buried.',
    ],
    [rescue, nth(members, 9), 'What is the earliest sign that a green status report is wrong?'],
    [pricing, nth(members, 14), 'Does this work with fewer than ten past projects?'],
    [panel, nth(members, 6), 'Has stopping a project ever helped your career?'],
    [panel, nth(members, 11), 'Who should write the stopping criteria, and when?'],
  ];
  for (const [index, [{ id }, asker, text, answerer, answer]] of questions.entries()) {
    stage.minutesAgo(45 - index * 6);
    const question = await asker.call('POST /sessions/:id/questions', { params: { id }, body: { text } });
    stage.minutesAgo(41 - index * 6);
    if (answer) await answerer?.call('PUT /questions/:id/answer', { params: { id: question.id }, body: { answer } });
  }
}

import type { AgendaEntry, PersonalAgenda } from '@event-companion/contract';

/** Instants as the server writes them, in UTC and all of one length, so they compare as text. */
export interface Span {
  startsAt: string;
  endsAt: string;
}

/** What the programme and the personal agenda both know of a session, and what only the programme adds. */
export type SeatSession = AgendaEntry['session'] & {
  isBreak?: boolean;
  seatsLeft?: number | null;
  waiting?: number;
  speakers?: { name: string }[];
};

export interface OwnAgenda {
  bySession: ReadonlyMap<string, AgendaEntry>;
  /** Where the person is to be, in a seat or on the stage, at any event. Only these can clash. */
  commitments: AgendaEntry[];
}

const indexed = new WeakMap<PersonalAgenda[], OwnAgenda>();

/** Every row asks for this, so it is worked out once for each reply. */
export function indexOwnAgenda(agendas: PersonalAgenda[]): OwnAgenda {
  const own = indexed.get(agendas) ?? {
    bySession: new Map(agendas.flatMap(({ entries }) => entries.map((entry) => [entry.session.id, entry] as const))),
    commitments: agendas
      .flatMap(({ event, entries }) => (event.status === 'cancelled' ? [] : entries))
      .filter(({ session, booking, speaking }) => (booking || speaking) && !session.cancelled),
  };
  indexed.set(agendas, own);
  return own;
}

/** Spans that only touch do not overlap. */
export function overlaps(a: Span, b: Span): boolean {
  return a.startsAt < b.endsAt && b.startsAt < a.endsAt;
}

/** The person's other commitments at the time of a session. */
export function clashesWith(session: SeatSession, own: OwnAgenda): AgendaEntry[] {
  if (session.isBreak || session.cancelled) return [];
  return own.commitments.filter((held) => held.session.id !== session.id && overlaps(held.session, session));
}

export function takesBookings(session: SeatSession, now: number): boolean {
  return !session.isBreak && !session.cancelled && now < Date.parse(session.endsAt);
}

/** The sessions running at some point between two times that the person could reserve now, without a refusal. */
export function freeBetween<Session extends SeatSession>(
  sessions: readonly Session[],
  span: Span,
  own: OwnAgenda,
  now: number,
): Session[] {
  return sessions.filter(
    (session) =>
      overlaps(session, span) &&
      takesBookings(session, now) &&
      session.seatsLeft !== 0 &&
      !own.bySession.has(session.id) &&
      clashesWith(session, own).length === 0,
  );
}

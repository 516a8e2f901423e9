import type { AgendaEntry, EventSummary, SessionSummary } from '@event-companion/contract';
import { agendaRows, type Grouping } from '@/utils/agenda-rows';
import { clashesWith, freeBetween, indexOwnAgenda } from '@/utils/own-agenda';
import { indexProgramme, openingDay, upNext } from '@/utils/programme-index';
import { seatStatus } from '@/utils/seat-status';
import { CELL_GAP, intersects, layOutTimetable, neighbour } from '@/utils/timetable-layout';

/** Vienna's clocks go back from 03:00 to 02:00 on 31 October 2027. */
const event: EventSummary = {
  id: 'event',
  title: 'Long Night',
  venue: 'Vienna',
  status: 'published',
  startsAt: '2027-10-30T07:00:00.000Z',
  endsAt: '2027-10-31T17:00:00.000Z',
  timezone: 'Europe/Vienna',
  utcOffsets: [
    { from: '2027-10-01T00:00:00.000Z', minutes: 120 },
    { from: '2027-10-31T01:00:00.000Z', minutes: 60 },
  ],
};

/** `30T09:00+02` */
const at = (time: string) => Date.parse(`2027-10-${time}:00`);

function talk(title: string, start: string, minutes: number, fields: Partial<SessionSummary> = {}): SessionSummary {
  return {
    id: title,
    eventId: event.id,
    title,
    room: 'Hall',
    track: null,
    startsAt: new Date(at(start)).toISOString(),
    endsAt: new Date(at(start) + minutes * 60_000).toISOString(),
    seats: null,
    isBreak: false,
    cancelled: false,
    sponsorId: null,
    movedAt: null,
    speakers: [],
    ...fields,
  };
}

function listed(sessions: SessionSummary[], grouping: Grouping, placements = false): string[] {
  return agendaRows(indexProgramme(sessions, event).slots, grouping, event, placements).map((row) =>
    row.kind === 'heading' ? `# ${row.title}` : row.kind === 'session' ? row.slot.session.title : 'sponsor',
  );
}

function holding(sessions: SessionSummary[], fields: Partial<AgendaEntry> = {}) {
  const booking = { id: 'booking', status: 'reserved' } as const;
  const entries = sessions.map((session) => ({
    session,
    booking,
    speaking: false,
    position: null,
    moved: false,
    ...fields,
  }));
  return indexOwnAgenda([{ event: { ...event, certificateMinSessions: 0 }, entries }]);
}

const late = talk('Late', '30T23:00+02', 90);
const afterMidnight = talk('After midnight', '31T00:15+02', 30, { room: 'Bar' });
const night = [
  late,
  afterMidnight,
  talk('First', '31T02:30+02', 30),
  talk('Second', '31T02:30+01', 30),
  talk('Last', '31T23:30+01', 20),
];

describe('across midnight and a clock change', () => {
  test("a session is listed once, on the day that it starts by the event's clock", () => {
    expect(listed(night, 'day')).toEqual([
      ...['# Sat 30 October', 'Late'],
      ...['# Sun 31 October', 'After midnight', 'First', 'Second', 'Last'],
    ]);
    expect(clashesWith(afterMidnight, holding([late]))).toHaveLength(1);
  });

  test('the hour that comes twice makes two groups', () => {
    expect(listed(night.slice(2, 4), 'time')).toEqual([
      '# 02:30',
      'First',
      '# 02:30, after the clocks go back',
      'Second',
    ]);
  });

  test('the timetable keeps true lengths', () => {
    const { cells, marks } = layOutTimetable(indexProgramme(night.slice(0, 4), event).slots, event, 800);
    expect(marks.map(({ label }) => label)).toEqual(['23:00', '00:00', '01:00', '02:00', '02:00']);
    const hour = marks[1]!.top;
    expect(cells[0]!.height).toBeCloseTo(1.5 * hour);
    expect(cells[3]!.top - cells[2]!.top).toBeCloseTo(hour);
  });

  test.each([
    ['01T12:00+02', '2027-10-30'],
    ['31T00:05+02', '2027-10-30'],
    ['31T00:20+02', '2027-10-31'],
    ['31T23:55+01', '2027-10-31'],
    ['31T23:55-05', '2027-10-30'],
  ])('at %s it opens on %s', (now, day) => {
    expect(openingDay(indexProgramme(night, event), event, at(now))).toBe(day);
  });
});

test('tracks are in name order, between the general sessions and the breaks, with a placement after five', () => {
  const sessions = [
    talk('Coffee', '30T08:30+02', 30, { isBreak: true }),
    talk('A', '30T09:00+02', 30, { track: 'Stage 10' }),
    talk('B', '30T09:00+02', 30, { track: 'Stage 2' }),
    talk('C', '30T10:00+02', 30),
    talk('D', '30T10:00+02', 30, { track: 'Stage 2' }),
    talk('E', '30T11:00+02', 30, { track: 'Stage 10' }),
  ];
  expect(listed(sessions, 'track', true).join()).toBe(
    '# General,C,# Stage 2,B,D,# Stage 10,A,E,sponsor,# Breaks,Coffee',
  );
  expect(listed(sessions.slice(1, 3), 'time', true)).toEqual(['# 09:00', 'A', 'B', 'sponsor']);
});

test("up next is each room's next session within the hour, or else whatever starts first today", () => {
  const programme = indexProgramme(
    [
      talk('Off', '30T09:50+02', 10, { cancelled: true }),
      talk('A', '30T10:00+02', 15),
      talk('B', '30T10:15+02', 15),
      talk('C', '30T10:30+02', 15, { room: 'Bar' }),
      talk('D', '30T15:00+02', 15, { room: 'Roof' }),
    ],
    event,
  );
  const next = (now: string) => [...upNext(programme, event, at(now))];
  expect([next('29T23:00+02'), next('30T09:45+02'), next('30T11:00+02')]).toEqual([[], ['A', 'C'], ['D']]);
});

test('a double-booked room shares its column, a lone break spans all, and arrows reach every cell', () => {
  const sessions = [
    talk('A', '30T09:00+02', 60),
    talk('B', '30T09:30+02', 30),
    talk('Welcome', '30T09:30+02', 5, { room: 'Roof' }),
    talk('C', '30T09:35+02', 25, { room: 'Roof' }),
    talk('Lunch', '30T10:00+02', 60, { room: 'Atrium', isBreak: true }),
  ];
  const { cells, rooms } = layOutTimetable(indexProgramme(sessions, event).slots, event, 800);
  expect(rooms.map(({ name }) => name)).toEqual(['Hall', 'Roof']);
  expect(cells.map(({ left, width }) => `${left}+${width}`)).toEqual([
    '0+200',
    '200+200',
    '400+400',
    '400+400',
    '0+800',
  ]);
  expect(cells.filter((a) => cells.some((b) => a !== b && intersects(a, b)))).toEqual([]);
  const reached = new Set([cells[0]!]);
  for (const cell of reached)
    for (const way of ['up', 'down', 'left', 'right'] as const) reached.add(neighbour(cells, cell, way) ?? cell);
  expect(reached.size).toBe(cells.length);
});

test('the shortest sessions can be tapped, and only their own minutes are stretched for it', () => {
  const sessions = [
    talk('Welcome', '30T09:00+02', 5),
    talk('Beside', '30T09:00+02', 60, { room: 'Roof' }),
    talk('Notice', '30T09:05+02', 1),
    ...[10, 11, 12, 13].flatMap((hour) =>
      [...'ABCDE'].map((room) => talk(room + hour, `30T${hour}:00+02`, 60, { room })),
    ),
  ];
  const { cells } = layOutTimetable(indexProgramme(sessions, event).slots, event, 800);
  expect(Math.min(...cells.map(({ height }) => height - CELL_GAP))).toBeGreaterThanOrEqual(44);
  expect(new Set(cells.map(({ width }) => width)).size).toBe(1);
  expect(cells.at(-1)!.height).toBeCloseTo(120);
});

test('the room that opens the day leads the others', () => {
  const sessions = [talk('A', '30T09:00+02', 60, { room: 'Plenary' }), talk('B', '30T10:00+02', 60, { room: 'Annex' })];
  const { rooms } = layOutTimetable(indexProgramme(sessions, event).slots, event, 800);
  expect(rooms.map(({ name }) => name)).toEqual(['Plenary', 'Annex']);
});

test('what is free leaves out the full, the clashing, breaks, and what only touches the span', () => {
  const held = talk('Held', '30T11:00+02', 60);
  const sessions = [
    talk('Before', '30T09:00+02', 60),
    talk('Free', '30T10:00+02', 60),
    { ...talk('Full', '30T10:00+02', 60), seatsLeft: 0 },
    talk('Coffee', '30T10:00+02', 30, { isBreak: true }),
    talk('Off', '30T10:00+02', 30, { cancelled: true }),
    talk('Runs over', '30T10:30+02', 45),
  ];
  const free = freeBetween(sessions, sessions[1]!, holding([held]), at('30T08:00+02'));
  expect(free.map(({ title }) => title)).toEqual(['Free']);
});

test('the button follows the clock, and a waiting place clashes with nothing', () => {
  const session = talk('A', '30T10:00+02', 60);
  const offers = (held: SessionSummary[]) =>
    ['30T08:59+02', '30T09:59+02', '30T10:00+02', '30T11:00+02'].map((now) => {
      const { offer, verb } = seatStatus(session, event, holding(held), at(now));
      return offer === 'reserve' ? verb : offer;
    });
  expect(offers([])).toEqual(['Reserve', 'Enrol', 'Enrol', undefined]);
  expect(offers([session])).toEqual(['cancel', 'cancel', undefined, undefined]);
  const other = talk('B', '30T10:30+02', 60);
  expect(clashesWith(other, holding([session], { booking: null, position: 1 }))).toEqual([]);
  expect(clashesWith(other, holding([session], { booking: null, speaking: true }))).toHaveLength(1);
});

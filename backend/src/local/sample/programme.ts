import type { Session } from '@event-companion/contract';
import type { Congress } from './congress';
import type { SpeakerIds, SpeakerKey } from './speakers';
import type { SponsorIds, SponsorKey } from './sponsors';

interface Entry {
  day: 0 | 1;
  /** As `09:00-09:45`. */
  hours: string;
  room: string;
  title: string;
  /** Without one it is a break. */
  about?: string;
  track?: 'Delivery' | 'Leadership' | 'Risk';
  by?: SpeakerKey[];
  seats?: number;
  sponsor?: SponsorKey;
}

/** On the first day some session is running at every minute from 10:00 to 16:00, the hours that the sample opens in. */
// prettier-ignore
const PROGRAMME = {
  breakfast: { day: 0, hours: '08:15-08:50', room: 'Room 2', title: "First-timers' breakfast", track: 'Leadership', by: ['camille'], seats: 30, about: 'Meet the board and other newcomers, and plan your two days.' },
  keynote: { day: 0, hours: '09:00-09:45', room: 'Hall A', title: 'Opening keynote: why big projects run late', by: ['adaeze'], sponsor: 'nordvek', about: 'What four hundred public projects say about optimism, politics and the few habits that hold a date.' },
  coffee: { day: 0, hours: '09:45-10:00', room: 'Atrium', title: 'Coffee' },
  rescue: { day: 0, hours: '10:00-11:00', room: 'Hall A', title: 'Rescuing a late programme', track: 'Delivery', by: ['marta'], about: 'The first thirty days of a recovery: finding the true status, resetting the date once, and keeping the team.' },
  contracts: { day: 0, hours: '10:00-11:00', room: 'Room 3', title: 'Contracts that allow change', track: 'Risk', by: ['hiroshi'], seats: 40, about: 'Six clauses that let scope move without a dispute, with wording to take home.' },
  pricing: { day: 0, hours: '10:30-12:00', room: 'Room 2', title: 'Risk workshop: pricing the unknown', track: 'Risk', by: ['tomas'], seats: 12, about: 'Build a contingency from ranges instead of a flat ten per cent. Bring a laptop.' },
  estimating: { day: 0, hours: '11:00-12:00', room: 'Hall A', title: 'Estimating from past projects', track: 'Delivery', by: ['greta'], about: 'How to collect a reference class in a week, and defend the number that it gives.' },
  feedback: { day: 0, hours: '11:00-12:00', room: 'Room 3', title: 'Giving bad news upwards', track: 'Leadership', by: ['camille'], seats: 40, about: 'Practise the conversation that turns a green report red.' },
  demo: { day: 0, hours: '12:00-13:00', room: 'Room 2', title: 'Lunchtime demo: a portfolio on one page', track: 'Delivery', seats: 30, sponsor: 'planora', about: 'Bring your plate and see two hundred projects ranked live.' },
  lunch: { day: 0, hours: '12:00-13:00', room: 'Atrium', title: 'Lunch', sponsor: 'fernhill' },
  cutover: { day: 0, hours: '13:00-14:00', room: 'Hall A', title: 'One weekend to move a bank', track: 'Delivery', by: ['omar'], about: 'The run book, the rehearsals and the go/no-go call at four in the morning.' },
  office: { day: 0, hours: '13:00-14:00', room: 'Room 3', title: 'A project office that people ask for', track: 'Leadership', by: ['priya'], seats: 40, about: 'Fewer templates and more help: one year of changing a PMO.' },
  premortem: { day: 0, hours: '14:00-16:00', room: 'Room 2', title: 'Workshop: run a pre-mortem', track: 'Risk', by: ['adaeze'], seats: 14, about: 'Imagine that your project has failed, find out why, and leave with a script for your own team.' },
  weather: { day: 0, hours: '14:00-15:00', room: 'Hall A', title: 'Scheduling around the weather', track: 'Risk', by: ['greta'], about: 'What offshore work teaches about buffers and waiting well.' },
  tea: { day: 0, hours: '15:00-15:30', room: 'Atrium', title: 'Afternoon break' },
  panel: { day: 0, hours: '16:15-17:15', room: 'Hall A', title: 'Panel: when should a project be stopped, and who gets to say so?', track: 'Leadership', by: ['marta', 'omar', 'adaeze'], about: 'Three people who have stopped one take your questions.' },
  reception: { day: 0, hours: '17:30-19:00', room: 'Terrace', title: 'Welcome reception', sponsor: 'nordvek' },
  trust: { day: 1, hours: '09:00-10:00', room: 'Hall A', title: 'Keynote: leading people who do not report to you', by: ['camille'], about: 'Authority is borrowed on every project. How to earn it, and how to give it back.' },
  clinic: { day: 1, hours: '10:15-11:45', room: 'Room 2', title: 'Recovery clinic: bring your own project', track: 'Delivery', by: ['marta'], seats: 6, about: 'Six troubled projects, fifteen minutes each, in confidence.' },
  claims: { day: 1, hours: '10:15-11:15', room: 'Room 3', title: 'Claims without the courtroom', track: 'Risk', by: ['hiroshi'], seats: 40, about: 'Keeping the records that settle a delay claim in one meeting.' },
  benefits: { day: 1, hours: '11:00-12:00', room: 'Hall A', title: 'Measuring benefits after the ribbon is cut', track: 'Delivery', by: ['priya'], about: 'Who checks the business case once the team has gone, and how.' },
  secondLunch: { day: 1, hours: '12:00-13:00', room: 'Atrium', title: 'Lunch' },
  mentoring: { day: 1, hours: '13:00-14:00', room: 'Room 4', title: 'Mentoring circle', track: 'Leadership', by: ['camille', 'omar'], seats: 5, about: 'A small table for people in their first leading role.' },
  simulation: { day: 1, hours: '13:00-14:30', room: 'Room 2', title: 'Monte Carlo in a spreadsheet', track: 'Risk', by: ['tomas'], seats: 8, about: 'Turn a schedule into a range of dates, with no add-ins.' },
  visit: { day: 1, hours: '14:30-15:30', room: 'Room 4', title: 'Site visit: the new river bridge', track: 'Delivery', seats: 20, about: 'A guided walk over the deck. Boots and helmets are provided.' },
  closing: { day: 1, hours: '16:00-17:00', room: 'Hall A', title: 'Project of the Year and closing words', about: 'The three finalists, the winner, and where we meet next year.' },
} satisfies Record<string, Entry>;

export type Programme = Record<keyof typeof PROGRAMME, Session>;

export async function publishProgramme(
  { stage, params, organizer }: Congress,
  speakers: SpeakerIds,
  sponsors: SponsorIds,
): Promise<Programme> {
  stage.on(-40);
  const sessions: [string, Session][] = [];
  for (const [key, { day, hours, about, by = [], sponsor, ...fields }] of Object.entries<Entry>(PROGRAMME)) {
    const body = {
      ...fields,
      startsAt: stage.wall(day, hours.slice(0, 5)),
      endsAt: stage.wall(day, hours.slice(6)),
      description: about,
      isBreak: !about,
      speakerIds: by.map((speaker) => speakers[speaker]),
      sponsorId: sponsor && sponsors[sponsor],
    };
    sessions.push([key, await organizer.call('POST /events/:id/sessions', { params, body })]);
  }
  return Object.fromEntries(sessions) as Programme;
}

/** The late changes that every event has: one session moves and one is called off. */
export async function changeProgramme({ stage, organizer }: Congress, { claims, visit }: Programme): Promise<void> {
  stage.on(-1, '17:40');
  await organizer.call('PATCH /sessions/:id', { params: { id: visit.id }, body: { cancelled: true } });
  stage.minutesAgo(50);
  await organizer.call('PATCH /sessions/:id', { params: { id: claims.id }, body: { room: 'Room 4' } });
}

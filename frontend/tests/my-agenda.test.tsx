import type { AgendaEntry, PersonalAgenda } from '@event-companion/contract';
import { clockTime } from '@event-companion/contract/shared/local-time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import { type Reminder, setReminders } from '@/services/reminders';
import { signOut } from '@/stores/account';
import { restoreReminderChoice, useReminderStore } from '@/stores/reminders';
import { dayToShow, planDay } from '@/utils/day-plan';
import { indexOwnAgenda } from '@/utils/own-agenda';
import { createEvent, openApp, organizer, person } from './support/app';
import { notificationCentre } from './support/notification-centre';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const MINUTE = 60_000;
const DAY = new Date(Date.now() + 5 * 86_400_000).toISOString().slice(0, 10);

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const pending = () => notificationCentre.scheduled.map(({ content }) => content.title);

/** Ana holds Keynote at 10:00 and Closing at 14:00, in Tokyo. Workshop fits between them. */
async function scene() {
  const event = await createEvent({
    timezone: 'Asia/Tokyo',
    startsAt: `${DAY}T09:00`,
    endsAt: `${DAY}T18:00`,
    certificateMinSessions: 4,
  });
  const [olivia, ana] = [await organizer(), await person('Ana Díaz')];
  const add = (title: string, hour: number) =>
    olivia.call(
      'POST /events/:id/sessions',
      { id: event.id },
      { title, room: 'Hall A', startsAt: `${DAY}T${hour}:00`, endsAt: `${DAY}T${hour + 1}:00` },
    );
  const [keynote, closing] = [await add('Keynote', 10), await add('Closing', 14)];
  await add('Workshop', 12);
  await ana.call('POST /events/:id/registrations', { id: event.id }, { consent: true });
  for (const { id } of [keynote, closing]) await ana.call('POST /sessions/:id/bookings', { id });
  return { olivia, ana, keynote, closing };
}

test('reminders follow the permission, a filled gap and a move; a tap opens the session; sign-out clears them', async () => {
  const { olivia, ana, keynote, closing } = await scene();
  await openApp('/my-agenda', ana);
  expect(await screen.findByText('0 of 4 sessions attended')).toBeTruthy();
  await press('Allow reminders');
  await waitFor(() => expect(pending()).toEqual(['Keynote', 'Closing']));
  expect(notificationCentre.scheduled[0]).toMatchObject({
    content: { body: expect.stringMatching(/^Starts at 10:00 in Hall A\./) },
    trigger: { type: 'date', timestamp: Date.parse(`${DAY}T00:50:00Z`), channelId: 'reminders' },
  });
  expect(notificationCentre.channels.includes('reminders')).toBe(Platform.OS === 'android');

  await press('Free 11:00–14:00, 1 session fits');
  await press('Reserve Workshop');
  await waitFor(() => expect(pending()).toEqual(['Keynote', 'Workshop', 'Closing']));

  await olivia.call('PATCH /sessions/:id', { id: closing.id }, { room: 'Hall B', startsAt: `${DAY}T11:30` });
  await olivia.call('PATCH /sessions/:id', { id: keynote.id }, { cancelled: true });
  expect(await screen.findByText('Keynote is cancelled.\nClosing now clashes with Workshop.')).toBeTruthy();
  await waitFor(() => expect(pending()).toEqual(['Closing', 'Workshop']));

  notificationCentre.reach(Date.parse(`${DAY}T02:20:00Z`));
  const shown = notificationCentre.shown.find(({ content }) => content.title === 'Closing');
  expect(shown?.content.body).toMatch(/^Starts at 11:30 in Hall B\./);
  act(() => notificationCentre.tap(shown!));
  expect(await screen.findByText('This session has moved')).toBeTruthy();

  expect(pending()).toContain('Workshop');
  await act(signOut);
  expect(pending()).toEqual([]);
});

test('the lead time and the switch change the reminders, and the choice is read back from the device', async () => {
  const { ana, keynote } = await scene();
  notificationCentre.permission = 'granted';
  await openApp('/profile/calendar', ana);
  await press('30 min', 'radio');
  await waitFor(() =>
    expect(notificationCentre.scheduled[0]?.trigger?.timestamp).toBe(Date.parse(keynote.startsAt) - 30 * MINUTE),
  );
  await press('Copy address');
  const { url } = await ana.call('GET /me/calendar-feed');
  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith(url));
  await press('Remind me before each session', 'switch');
  await waitFor(() => expect(pending()).toEqual([]));

  act(() => useReminderStore.setState({ choice: undefined }));
  expect(screen.queryByRole('switch')).toBeNull();
  await act(restoreReminderChoice);
  expect(await screen.findByRole('switch', { checked: false })).toBeTruthy();
});

test('the soonest 50 are held, later ones follow as those pass, and one that is overdue is left to show', async () => {
  notificationCentre.permission = 'granted';
  const start = Date.now();
  const reminders = Array.from({ length: 80 }, (_, index): Reminder => {
    const at = start + (index + 1) * 10 * MINUTE;
    return { id: `${index}`, title: `Talk ${index}`, body: '', target: '/', at, until: at + 10 * MINUTE };
  });
  await setReminders(reminders);
  expect([pending().length, pending().at(-1)]).toEqual([50, 'Talk 49']);

  // Talk 0 has been shown. The alarm of Talk 1 is late.
  notificationCentre.reach(start + 10 * MINUTE);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(start + 21 * MINUTE);
  await setReminders(reminders.slice(1));
  expect([pending()[0], pending().at(-1)]).toEqual(['Talk 1', 'Talk 50']);
  notificationCentre.reach(start + 21 * MINUTE);
  await setReminders(reminders.slice(1));
  clock.mockRestore();
  expect(pending()[0]).toBe('Talk 2');
});

describe('a night on which the clocks go forward', () => {
  const zone = {
    timezone: 'Europe/Vienna',
    utcOffsets: [
      { from: '2027-01-01T00:00:00Z', minutes: 60 },
      { from: '2027-03-28T01:00:00Z', minutes: 120 },
    ],
  };
  const at = (utc: string) => new Date(`2027-03-${utc}Z`).toISOString();
  const entry = (id: string, from: string, to: string): AgendaEntry => ({
    session: {
      id,
      eventId: 'e',
      title: id,
      room: 'A',
      track: null,
      startsAt: at(from),
      endsAt: at(to),
      cancelled: false,
    },
    booking: { id, status: 'reserved' },
    speaking: false,
    position: null,
    moved: false,
  });
  const late = entry('late', '27T22:00', '27T23:30');
  const sunday = [
    entry('a', '27T23:45', '28T00:55'),
    entry('b', '28T01:05', '28T02:00'),
    entry('c', '28T03:00', '28T04:00'),
  ];
  const entries = [late, ...sunday];

  test('a gap is measured in real minutes, so 01:55 to 03:05 is none', () => {
    const own = indexOwnAgenda([{ event: { status: 'live' }, entries } as PersonalAgenda]);
    const stops = planDay(sunday, [], own, Date.parse(at('27T12:00')));
    expect(stops.map((stop) => (stop.kind === 'gap' ? clockTime(stop.gap.startsAt, zone) : stop.session.id))).toEqual([
      'a',
      'b',
      '04:00',
      'c',
    ]);
  });

  test('after midnight, the evening stays on show while its last session runs', () => {
    const shownAt = (utc: string) => dayToShow(['2027-03-27', '2027-03-28'], entries, zone, Date.parse(at(utc)));
    expect(['01T09:00', '27T23:15', '27T23:35', '31T09:00'].map(shownAt)).toEqual([
      '2027-03-27',
      '2027-03-27',
      '2027-03-28',
      '2027-03-27',
    ]);
  });
});

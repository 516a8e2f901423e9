import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { Camera } from 'expo-camera';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo, Linking } from 'react-native';
import * as client from '@/services/api';
import { ApiError } from '@/services/api-error';
import { reachability } from '@/services/reachability';
import { savedKeys, writeSaved } from '@/services/saved-data';
import { doorOf, syncDoorList } from '@/stores/door';
import { admit } from '@/stores/door-scans';
import { arrivalDays } from '@/utils/arrival-bars';
import { codeIn, searchIn } from '@/utils/door-box';
import { AWAY_MS, HeldCodes } from '@/utils/held-codes';
import { createEvent, openApp, organizer, person } from './support/app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  impactAsync: jest.fn(),
}));

const hold = (data: string, type = 'qr') =>
  act(async () => screen.getByTestId('camera').props.onBarcodeScanned({ type, data }));

let stuckOffline: jest.SpyInstance | undefined;

/** A reply that was already on its way must not put the app back online. */
function goOffline() {
  act(() => reachability.set(false));
  stuckOffline = jest.spyOn(reachability, 'set').mockImplementation(() => undefined);
}

function goOnline() {
  stuckOffline?.mockRestore();
  act(() => reachability.set(true));
}

async function openDoor(permission: { granted: boolean; canAskAgain: boolean }, ...names: string[]) {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(permission as never);
  const event = await createEvent();
  const registrations = [];
  for (const name of names)
    registrations.push(
      await (await person(name)).call('POST /events/:id/registrations', { id: event.id }, { consent: true }),
    );
  const olivia = await organizer();
  await openApp(`/console/events/${event.id}/check-in`, olivia);
  await screen.findByText(/saved at .* Works offline/);
  return { registrations, log: async () => (await olivia.call('GET /events/:id/scans', { id: event.id })).items };
}

test('a held credential gives one verdict with sound, vibration and speech; barcodes are ignored', async () => {
  const { registrations, log } = await openDoor({ granted: true, canAskAgain: true }, 'Ana Díaz', 'Ben Okoro');
  const [ana, ben] = registrations;
  expect((await screen.findByTestId('camera')).props.barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
  await hold(ben.shortCode, 'code128');
  await hold(ana.qrToken);
  await hold(ana.qrToken);
  expect(await screen.findByText('Ana Díaz · General')).toBeTruthy();
  expect(await log()).toMatchObject([{ name: 'Ana Díaz', outcome: 'checked_in' }]);
  await waitFor(() => expect(jest.mocked(createAudioPlayer).mock.results[0]?.value.play).toHaveBeenCalledTimes(1));
  expect(notificationAsync).toHaveBeenCalledWith('success');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Checked in\nAna Díaz · General');

  fireEvent.press(screen.getByRole('button', { name: 'Turn the torch on' }));
  expect(screen.getByTestId('camera').props.enableTorch).toBe(true);

  goOffline();
  await hold(ben.qrToken);
  expect(await screen.findByText('On the list')).toBeTruthy();
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain('door-seen');
  for (const secret of [ana.qrToken, ana.shortCode, ben.qrToken, ben.shortCode]) expect(stored).not.toContain(secret);
  goOnline();
  expect(await log()).toHaveLength(1);
});

test('with the camera refused for good, the door offers Settings and checks in by search', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openDoor({ granted: false, canAskAgain: false }, 'Søren Holm');
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));
  expect(openSettings).toHaveBeenCalled();
  fireEvent.changeText(screen.getByLabelText('Name, e-mail, company or code'), 'holm soren');
  fireEvent.press(screen.getByRole('button', { name: 'Check in Søren Holm' }));
  expect(await screen.findByText('Søren Holm · General')).toBeTruthy();
});

test('Undo of a scan that reached the server but lost its reply takes the check-in back at the review', async () => {
  const { registrations, log } = await openDoor({ granted: true, canAskAgain: true }, 'Ana Díaz');
  const { api } = client;
  const lossy = jest.spyOn(client, 'api').mockImplementation(async (...call) => {
    if (call[0] === 'POST /checkins') await api(...call);
    throw ApiError.offline();
  });
  await hold(registrations[0].qrToken);
  await screen.findByText('On the list');
  goOffline();
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await screen.findByText('Turned away');
  expect(await log()).toMatchObject([{ outcome: 'checked_in' }]);

  lossy.mockRestore();
  goOnline();
  fireEvent.press(screen.getByRole('button', { name: 'Review' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Take back 1 scan' }));
  await screen.findByText('Taken back');
  expect(await log()).toMatchObject([{ outcome: 'undone' }, { outcome: 'checked_in' }]);
  expect(doorOf(registrations[0].eventId).seen).toEqual([]);
});

test('a door list that outgrows the device is announced, still answers offline, and costs nothing that is kept', async () => {
  const { registrations } = await openDoor({ granted: true, canAskAgain: true }, 'Ana Díaz');
  const [{ eventId, qrToken }] = registrations;
  await writeSaved('kept', 'x'.repeat(4_700_000), 'keep');
  const { list } = doorOf(eventId);
  list!.people.push(...Array(2000).fill([list!.people[0]![0], 'Someone '.repeat(10), 'general', null, '', '']));
  await act(() => syncDoorList(eventId));
  expect(screen.getByText('The door list does not fit on this device')).toBeTruthy();
  expect(screen.queryByText(/Works offline/)).toBeNull();

  goOffline();
  await hold(qrToken);
  await screen.findByText('On the list');
  expect(await savedKeys()).toEqual(expect.arrayContaining(['kept', `door-seen:${eventId}`]));
  expect(await savedKeys()).not.toContain(`door-list:${eventId}`);
  goOnline();
});

test('offline, the door says that walk-ins must wait, and lets nobody into a cancelled event', async () => {
  const { registrations } = await openDoor({ granted: true, canAskAgain: true }, 'Ana Díaz');
  const [{ event, qrToken }] = registrations;
  goOffline();
  fireEvent.press(screen.getByRole('button', { name: 'Add a walk-in' }));
  await screen.findByText('Walk-ins need the network');
  const verdict = await admit({ ...event, status: 'cancelled' }, { code: qrToken });
  goOnline();
  expect(verdict).toMatchObject({ kind: 'refused', title: 'Not valid for this event.' });
  expect(doorOf(event.id).seen).toEqual([]);
});

test("the door's box tells a hand scanner's code from a search, whatever was left before it", () => {
  const code = `ECC${'A2'.repeat(40)}`;
  for (const before of ['', 'ana ', 'REBECCA', 'x'.repeat(300)])
    for (const typed of [code, code.toLowerCase()])
      expect([searchIn(before + typed.slice(0, 17)), codeIn(before + typed)]).toEqual(['', typed]);
  for (const name of ['REBECCA DIAZ', 'eccles', 'rebecca@example.org'])
    expect([searchIn(name), codeIn(name)]).toEqual([name, undefined]);
});

test('a code counts again only after it has been out of view, also with another beside it', () => {
  const held = new HeldCodes();
  const seconds = [0, 2000, 4000, 6000];
  expect(
    seconds
      .map((at) => [held.isNew('a', at), held.isNew('b', at)])
      .flat()
      .filter(Boolean),
  ).toHaveLength(2);
  expect(held.isNew('a', 6001 + AWAY_MS)).toBe(true);
});

test("arrivals are charted by day on the event's clock, with the quiet periods", () => {
  const zone = { timezone: 'Asia/Kathmandu', utcOffsets: [{ from: '2027-01-01T00:00:00Z', minutes: 345 }] };
  const times = ['2027-03-18T03:00', '2027-03-18T03:10', '2027-03-18T18:20', '2027-03-19T03:00'];
  const [first, second] = arrivalDays(
    times.map((time) => ({ from: `${time}:00Z`, count: 2 })),
    zone,
  );
  expect(first?.bars.map(({ label, value }) => `${label} ${value}`)).toEqual(['08:45 2', '08:50 0', '08:55 2']);
  expect(second).toMatchObject({ day: '2027-03-19', stepMinutes: 15 });
  expect(second?.bars.filter(({ value }) => value > 0).map(({ label }) => label)).toEqual(['00:00', '08:45']);
});

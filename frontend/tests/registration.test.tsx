import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { AppState, type AppStateStatus, Platform, Share } from 'react-native';
import * as client from '@/services/api';
import { ApiError } from '@/services/api-error';
import { holdScreenBright } from '@/services/bright-screen';
import { createEvent, openApp, organizer, person } from './support/app';
import { disk } from './support/device-files';
import { notificationCentre } from './support/notification-centre';
import { PIXEL, upload } from './support/uploads';

/** The phone's display. `level` is the app's own brightness; without one, the system's applies. */
const mockDisplay = { level: undefined as number | undefined, awakeFor: new Set<string>() };
const SYSTEM_LEVEL = 0.4;

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockDisplay.level ?? 0.4,
  setBrightnessAsync: async (level: number) => void (mockDisplay.level = level),
  async restoreSystemBrightnessAsync() {
    if (jest.requireActual('react-native').Platform.OS === 'android') mockDisplay.level = undefined;
  },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => void mockDisplay.awakeFor.add(tag),
  deactivateKeepAwake: async (tag: string) => void mockDisplay.awakeFor.delete(tag),
}));
jest.mock('expo-calendar', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'done', id: null })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

/** Android's date and time dialogs. The picker's own JavaScript runs over them. */
const mockDialog = jest.fn();
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: async (shown: object) => ({ action: 'dateSetAction', timestamp: mockDialog({ ...shown, mode: 'date' }) }),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: async (shown: object) => ({ action: 'timeSetAction', timestamp: mockDialog({ ...shown, mode: 'time' }) }),
}));

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const onIos = Platform.OS === 'ios';
const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

const display = () => ({ level: mockDisplay.level, awake: mockDisplay.awakeFor.size > 0 });
const BRIGHT = { level: 1, awake: true };
const AS_BEFORE = { level: onIos ? SYSTEM_LEVEL : undefined, awake: false };

function moveApp(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)));
}

const realApi = client.api;
const api = jest.spyOn(client, 'api');
afterEach(() => api.mockImplementation(realApi));

test('registering takes three taps and then asks to notify; the screen is bright only while the code is in view', async () => {
  const event = await createEvent();
  const ana = await person('Ana Díaz');
  await openApp(`/events/${event.id}`, ana);
  await press('Register');
  fireEvent.press(await screen.findByRole('checkbox'));
  expect(notificationCentre.timesAsked).toBe(0);
  await press('Confirm registration');
  await screen.findByText('Saved on this device. Works offline.');
  await waitFor(() => expect(notificationCentre.timesAsked).toBe(1));
  await waitFor(() => expect(display()).toEqual(BRIGHT));

  await press('Save as PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/credential\.pdf$/)));
  expect(disk.get(jest.mocked(shareAsync).mock.calls[0]![0])?.toString('latin1')).toMatch(/^%PDF/);

  moveApp('inactive');
  await waitFor(() => expect(display()).toEqual(AS_BEFORE));
  moveApp('active');
  await waitFor(() => expect(display()).toEqual(BRIGHT));
  await press('Event details');
  await waitFor(() => expect(display()).toEqual(AS_BEFORE));
  await press('My credential');
  await waitFor(() => expect(display()).toEqual(BRIGHT));

  const olivia = await organizer();
  const [{ qrToken }] = (await ana.call('GET /me/registrations')).items;
  await olivia.call('POST /checkins', {}, { qrToken });
  await screen.findByText(/^Checked in at \d\d:\d\d/);
  expect(screen.queryByRole('button', { name: 'Cancel registration' })).toBeNull();
  await olivia.call('PATCH /events/:id', { id: event.id }, { status: 'cancelled' });
  await screen.findByText('This event was cancelled');
  await waitFor(() => expect(display()).toEqual(AS_BEFORE));
});

test('leaving and returning at once still ends at the brightness from before', async () => {
  holdScreenBright()();
  const release = holdScreenBright();
  await waitFor(() => expect(display()).toEqual(BRIGHT));
  release();
  await waitFor(() => expect(display()).toEqual(AS_BEFORE));
});

test('someone who asks to wait just as a place comes free gets the place', async () => {
  const event = await createEvent({ capacity: 0 });
  await openApp(`/events/${event.id}/register`, await person('Ben Okoro'));
  await screen.findByText('Event is full.');
  fireEvent.press(screen.getByRole('checkbox'));
  const olivia = await organizer();
  api.mockImplementation(async (route, input) => {
    if (route === 'POST /events/:id/waitlist')
      await olivia.call('PATCH /events/:id', { id: event.id }, { capacity: 1 });
    return realApi(route, input);
  });
  await press('Join the waiting list');
  expect(await screen.findByLabelText('Credential QR code')).toBeTruthy();
});

test("an event goes to the system's share sheet and calendar form", async () => {
  const event = await createEvent();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue('17.4');
  await openApp(`/events/${event.id}`, await person('Ana Díaz'));
  const link = expect.stringMatching(new RegExp(`http://\\S+/events/${event.id}$`));
  await press('Share this event');
  expect(share).toHaveBeenCalledWith(expect.objectContaining(onIos ? { url: link } : { message: link }));

  await press('Add to calendar');
  const entry = { title: event.title, location: event.venue, startDate: new Date(event.startsAt), notes: link };
  await waitFor(() => expect(createEventInCalendarAsync).toHaveBeenCalledWith(expect.objectContaining(entry)));
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  if (!onIos) return;
  version.mockReturnValue('16.7');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Add to calendar' })).toBeEnabled());
  await press('Add to calendar');
  await screen.findByText('Allow access to the calendar in Settings first.');
  expect(createEventInCalendarAsync).toHaveBeenCalledTimes(1);
});

/** Opens the system's picker and sets it as a person would: a date keeps the time, and a time the date. */
async function pick(label: string, part: 'date' | 'time', to: string) {
  function choose({ value, mode, timeZoneName }: { value: number; mode: string; timeZoneName: string }) {
    expect([mode, timeZoneName]).toEqual([part, 'UTC']);
    const [day, time] = new Date(value).toISOString().slice(0, 16).split('T');
    return Date.parse(part === 'date' ? `${to}T${time}Z` : `${day}T${to}Z`);
  }
  const opener = new RegExp(`${label} ${part}$`);
  mockDialog.mockImplementation(choose);
  await press(opener);
  if (onIos) {
    const picker = screen.UNSAFE_getByType('RNDateTimePicker' as never);
    const timestamp = choose({ ...picker.props, value: picker.props.date });
    fireEvent(picker, 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
    await press(opener);
  }
  await screen.findByRole('button', { name: new RegExp(`${to.slice(0, 4)}.*${label} ${part}$`) });
}

test("the event form's pickers set the event's own clock, and an edit sends only what changed", async () => {
  const event = await createEvent({ timezone: 'Asia/Kolkata' });
  const olivia = await organizer();
  await openApp(`/console/events/${event.id}/edit`, olivia);
  await pick('Starts', 'date', '2099-04-22');
  await pick('Starts', 'time', '18:30');
  await pick('Ends', 'time', '23:59');
  await olivia.call('PATCH /events/:id', { id: event.id }, { venue: 'Moved by a colleague' });
  await press('Save');
  await screen.findByText('Event saved');
  expect(await olivia.call('GET /events/:id', { id: event.id })).toMatchObject({
    startsAt: '2099-04-22T13:00:00.000Z',
    endsAt: '2099-04-22T18:29:00.000Z',
    venue: 'Moved by a colleague',
  });
});

test('a photo is shrunk to a JPEG; a failed upload keeps the form, and the retry sends the same file', async () => {
  const asset = { uri: 'file:///photos/1.heic', mimeType: 'image/heic', width: 3024, height: 4032 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/1.jpg' }));
  const editing = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(editing as never);
  disk.set('file:///cache/1.jpg', PIXEL);
  const send = jest.fn(upload).mockRejectedValueOnce(ApiError.offline());
  api.mockImplementation((route, input) => (route === 'POST /media' ? send(input as never) : realApi(route, input)));

  const ana = await person('Ana Díaz');
  await openApp('/profile/edit', ana);
  fireEvent.changeText(await screen.findByLabelText('Company'), ' Helix Rail ');
  await press('Choose photo');
  await screen.findByText("The upload failed. You're offline");
  await press('Retry upload');
  await screen.findByRole('button', { name: 'Change photo' });
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
  await press('Save');
  await screen.findByText('Profile saved');

  expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);
  expect(editing.resize).toHaveBeenCalledWith({ height: 2048 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(await ana.call('GET /me')).toMatchObject({
    company: 'Helix Rail',
    photoUrl: expect.stringContaining('/media/'),
  });
});

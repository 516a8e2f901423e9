import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import * as client from '@/services/api';
import { ApiError } from '@/services/api-error';
import { openFile } from '@/services/files';
import { reachability } from '@/services/reachability';
import { forgetAccount, signIn } from '@/stores/account';
import { sendQueuedResponses, submitResponse, usePollQueue } from '@/stores/poll-queue';
import { createEvent, hoursFromNow, openApp, organizer, person } from './support/app';
import { disk, nativeFileSystem } from './support/device-files';
import { PIXEL, upload } from './support/uploads';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-web-browser', () => ({ ...jest.requireActual('expo-web-browser'), openBrowserAsync: jest.fn() }));

const realApi = client.api;
const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));
const sharedFiles = () => jest.mocked(shareAsync).mock.calls.map(([uri]) => [uri, disk.get(uri)?.toString()]);

const api = jest.spyOn(client, 'api');
beforeEach(() => {
  disk.clear();
  jest.mocked(shareAsync).mockClear();
  api
    .mockClear()
    .mockImplementation((route, input) => (route === 'POST /media' ? upload(input as never) : realApi(route, input)));
});

async function attendee(event: { id: string }) {
  const ana = await person('Ana Díaz');
  return {
    ...ana,
    registration: await ana.call('POST /events/:id/registrations', { id: event.id }, { consent: true }),
  };
}

test('a picked file becomes a resource that opens in the share sheet, and a link in the browser', async () => {
  const [event, olivia] = [await createEvent(), await organizer()];
  await olivia.call(
    'POST /events/:id/resources',
    { id: event.id },
    { title: 'Map', kind: 'link', url: 'example.org/map' },
  );
  const picked = { uri: 'file:///cache/DocumentPicker/1.txt', name: 'Day 1 notes.txt', lastModified: 0 };
  disk.set(picked.uri, Buffer.from('Welcome'));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [picked] });
  await openApp(`/console/events/${event.id}/resources`, olivia);
  await press('Map, example.org');
  await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith('https://example.org/map'));

  await press('New resource');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Notes');
  await press('Choose file');
  await screen.findByText(picked.name);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
  await press('Save');
  await press('Notes, TXT · 1 KB');
  await waitFor(() => expect(sharedFiles()).toEqual([['file:///cache/downloads/Day-1-notes.txt', 'Welcome']]));
});

test('files that download at the same time do not write over each other', async () => {
  const started: (() => void)[] = [];
  const slowly = (url: string, to: { uri: string }) => {
    disk.set(to.uri, Buffer.from(url));
    return new Promise<string>((resolve) => started.push(() => resolve(to.uri)));
  };
  nativeFileSystem.downloadFileAsync.mockImplementationOnce(slowly).mockImplementationOnce(slowly);
  const opening = ['first', 'second'].map((url) => openFile({ url, name: `${url}.pdf` }));
  for (const finish of started) finish();
  await Promise.all(opening);
  expect(sharedFiles().map(([, content]) => content)).toEqual(['first', 'second']);
});

test('a share sheet that never answers, as after a cancel on iOS, leaves no button busy', async () => {
  nativeFileSystem.downloadFileAsync.mockImplementationOnce(async (_, to) => (disk.set(to.uri, PIXEL), to.uri));
  jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => undefined));
  await openFile({ url: 'any', name: 'Sesión 1/2.pdf' });
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/downloads/Sesi%C3%B3n-1-2.pdf');
});

test('a certificate is kept only when whole, then opens with no download, and goes at sign-out', async () => {
  const [event, olivia] = [await createEvent(), await organizer()];
  const ana = await attendee(event);
  await olivia.call('POST /checkins', {}, { eventId: event.id, qrToken: ana.registration.qrToken });
  await olivia.call('POST /events/:id/certificates/issue', { id: event.id });
  await openApp('/certificates', ana);
  nativeFileSystem.downloadFileAsync.mockClear().mockImplementationOnce(async (_, to) => {
    disk.set(to.uri, Buffer.from('%PD'));
    throw new Error('unexpected end of stream');
  });
  await press(/^National Congress/);
  await screen.findByText('The file could not be downloaded. Try again.');
  expect([...disk.keys()]).toEqual([]);

  for (const times of [1, 2]) {
    await waitFor(() => expect(screen.getByRole('button', { name: /^National Congress/ })).toBeEnabled());
    await press(/^National Congress/);
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(times));
  }
  const kept = [
    expect.stringMatching(/^file:\/\/\/documents\/.*\/Certificate-EVT-\d{4}-\d{6}\.pdf$/),
    expect.stringMatching(/^%PDF/),
  ];
  expect(sharedFiles()).toEqual([kept, kept]);
  expect(nativeFileSystem.downloadFileAsync).toHaveBeenCalledTimes(2);
  screen.unmount();
  await forgetAccount();
  expect([...disk.keys()]).toEqual([]);
});

test('library photos are shrunk and converted before they are uploaded, and the viewer follows a swipe', async () => {
  const event = await createEvent();
  const assets = [
    { uri: 'file:///cache/tall.heic', width: 3024, height: 4032, mimeType: 'image/heic' },
    { uri: 'file:///cache/small.png', width: 800, height: 600, mimeType: 'image/png' },
  ];
  const [resize, release] = [jest.fn(), jest.fn()];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  jest.mocked(ImageManipulator.manipulate).mockImplementation((source) => {
    const saveAsync = async ({ format }: { format: string }) => {
      disk.set(`${source}.${format}`, PIXEL);
      return { uri: `${source}.${format}` };
    };
    return { resize, release, renderAsync: async () => ({ saveAsync, release }) } as never;
  });
  await openApp(`/console/events/${event.id}/gallery`, await organizer());
  await press('Add photos');
  await press('Open photo 2');
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: ['images'], allowsMultipleSelection: true });
  expect(resize.mock.calls).toEqual([[{ height: 2048 }]]);
  expect(release).toHaveBeenCalledTimes(4);
  expect(api.mock.calls.flatMap(([, { file }]) => file?.type ?? [])).toEqual(['image/jpeg', 'image/png']);

  fireEvent(screen.getByTestId('photo-stage'), 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  fireEvent(screen.getByTestId('photo-pager'), 'contentSizeChange', 780, 700);
  expect(screen.getByText('2 of 2')).toBeTruthy();
  fireEvent.scroll(screen.getByTestId('photo-pager'), { nativeEvent: { contentOffset: { x: 20, y: 0 } } });
  expect(screen.getByText('1 of 2')).toBeTruthy();
});

describe('the response queue', () => {
  async function openVote() {
    const [event, olivia] = [await createEvent(), await organizer()];
    const questions = [{ text: 'Lunch?', type: 'single', options: ['Yes', 'No'] }];
    const fields = { kind: 'vote', questions, opensAt: hoursFromNow(-2), closesAt: hoursFromNow(2) };
    const {
      id,
      questions: [question],
    } = await olivia.call('POST /events/:id/polls', { id: event.id }, fields);
    const ana = await attendee(event);
    await signIn(ana.email);
    return {
      answer: (value: string) =>
        submitResponse({
          kind: 'poll',
          id,
          eventId: event.id,
          name: 'Lunch?',
          answers: [{ questionId: question.id, value }],
        }),
      stored: async () => (await ana.call('GET /polls/:id', { id })).myAnswers?.[0].value,
      close: () => olivia.call('PATCH /polls/:id', { id }, { closesAt: hoursFromNow(-1) }),
    };
  }
  const queue = () => usePollQueue.getState().queue;

  test('sends only the last answer, once, and waits out a busy server', async () => {
    const { answer, stored } = await openVote();
    reachability.set(false);
    expect([await answer('Yes'), await answer('No')]).toEqual(['queued', 'queued']);
    api.mockRejectedValueOnce(new ApiError(503, { code: 'BUSY', message: 'Try again.' }));
    await sendQueuedResponses();
    api.mockClear();
    await Promise.all([sendQueuedResponses(), sendQueuedResponses()]);
    expect([api.mock.calls.length, await stored(), queue()]).toEqual([1, 'No', []]);
  });

  test('does not send an old answer over one given online since', async () => {
    const { answer, stored } = await openVote();
    reachability.set(false);
    await answer('Yes');
    reachability.set(true);
    await answer('No');
    await sendQueuedResponses();
    expect(await stored()).toBe('No');
  });

  test('does not call an answer late when only the reply to it was lost', async () => {
    const { answer, stored, close } = await openVote();
    api.mockImplementationOnce((route, input) => realApi(route, input).then(() => Promise.reject(ApiError.offline())));
    expect(await answer('Yes')).toBe('queued');
    await close();
    await sendQueuedResponses();
    expect([await stored(), queue()]).toEqual(['Yes', []]);
  });

  test("never sends one person's answer as the next person to sign in", async () => {
    const { answer } = await openVote();
    reachability.set(false);
    await answer('Yes');
    await forgetAccount();
    await signIn((await person('Bo Berg')).email);
    api.mockClear();
    await sendQueuedResponses();
    expect(api).not.toHaveBeenCalled();
  });

  test('holds a session rating too', async () => {
    const event = await createEvent({ startsAt: hoursFromNow(-3) });
    const talk = { title: 'Keynote', room: 'A', startsAt: hoursFromNow(-2), endsAt: hoursFromNow(-1) };
    const { id } = await (await organizer()).call('POST /events/:id/sessions', { id: event.id }, talk);
    const ana = await attendee(event);
    await openApp(`/sessions/${id}`, ana);
    const star = await screen.findByRole('radio', { name: '4 stars' });
    api.mockImplementation(async () => {
      reachability.set(false);
      throw ApiError.offline();
    });
    fireEvent.press(star);
    await screen.findByText('Waiting to be sent');
    api.mockImplementation(realApi);
    reachability.set(true);
    await screen.findByText('Your session rating was sent');
    expect((await ana.call('GET /sessions/:id/rating', { id })).value).toBe(4);
  });
});

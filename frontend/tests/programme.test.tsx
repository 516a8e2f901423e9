import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { useSession } from '@/hooks/use-sessions';
import * as client from '@/services/api';
import { ApiError } from '@/services/api-error';
import { queryClient, refresh } from '@/services/query-client';
import { createEvent, hoursFromNow, openApp, organizer, person } from './support/app';

jest.mock('expo-web-browser', () => ({ ...jest.requireActual('expo-web-browser'), openBrowserAsync: jest.fn() }));

async function stage() {
  const [event, olivia] = [await createEvent(), await organizer()];
  const profile = { name: 'Ana Díaz', socials: [{ network: 'Blog', url: 'example.org/ana' }] };
  const speaker = await olivia.call('POST /events/:id/speakers', { id: event.id }, profile);
  const talk = { title: 'Keynote', room: 'Hall A', description: 'Why plans fail.', speakerIds: [speaker.id] };
  const times = { startsAt: hoursFromNow(25), endsAt: hoursFromNow(26) };
  return {
    event,
    speaker,
    session: await olivia.call('POST /events/:id/sessions', { id: event.id }, { ...talk, ...times }),
  };
}

test("an attendee opens a speaker's link and asks a question", async () => {
  const { event, speaker } = await stage();
  const bo = await person('Bo Berg');
  await bo.call('POST /events/:id/registrations', { id: event.id }, { consent: true });
  await openApp(`/speakers/${speaker.id}`, bo);
  fireEvent.press(await screen.findByRole('button', { name: 'Blog' }));
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.org/ana');
  fireEvent.press(screen.getByRole('button', { name: 'Ask a question' }));
  fireEvent.changeText(screen.getByLabelText('Your question'), 'Why?');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await screen.findByText('Discard your question?');
  fireEvent.press(screen.getByRole('button', { name: 'Keep editing' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Ask a question' }));
  fireEvent.press(screen.getByRole('button', { name: 'Send question' }));
  expect(await screen.findByText('Bo Berg')).toBeTruthy();
});

test("a registrant's agenda reads offline without having been opened, and no signal reads it again", async () => {
  const { event } = await stage();
  const bo = await person('Bo Berg');
  await bo.call('POST /events/:id/registrations', { id: event.id }, { consent: true });
  const calls = jest.spyOn(client, 'api');
  const app = await openApp('/credential', bo);
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain(`descriptions:${event.id}`));
  calls.mockClear();
  await act(() => refresh('/*'));
  expect(calls.mock.calls.map(([route]) => route).join()).not.toContain('/programme');

  app.unmount();
  queryClient.clear();
  calls.mockRejectedValue(ApiError.offline());
  await openApp(`/events/${event.id}/agenda`);
  await screen.findByText('Keynote');
  calls.mockRestore();
});

test('once the programme is listed, a session that was never opened reads offline with its description', async () => {
  const { event, session } = await stage();
  const app = await openApp(`/console/events/${event.id}/sessions`, await organizer());
  await screen.findByRole('button', { name: /^Edit Keynote/ });
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain(`descriptions:${event.id}`));
  app.unmount();
  queryClient.clear();
  const offline = jest.spyOn(client, 'api').mockRejectedValue(ApiError.offline());
  const { result } = renderHook(() => useSession(session.id), {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });
  await waitFor(() => expect(result.current.error?.isOffline).toBe(true));
  expect(result.current.data).toMatchObject({ title: 'Keynote', description: 'Why plans fail.' });
  offline.mockRestore();
});

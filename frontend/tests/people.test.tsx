import { randomUUID } from 'node:crypto';
import type { ChatMessage } from '@event-companion/contract';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppState, type AppStateStatus, Linking, Platform } from 'react-native';
import { ChatLink } from '@/hooks/use-chat';
import * as client from '@/services/api';
import { ChatEmitter } from '@/services/chat/emitter-transport';
import { socketTransport } from '@/services/chat/socket-transport';
import type { ChatTransport } from '@/services/chat/transport';
import { liveSocket, openLive } from '@/services/live';
import { queryClient } from '@/services/query-client';
import { forgetAccount, signIn } from '@/stores/account';
import { useToast } from '@/stores/toast';
import { useUnread } from '@/stores/unread';
import { createEvent, openApp, organizer, person } from './support/app';
import { notificationCentre } from './support/notification-centre';

type Person = Awaited<ReturnType<typeof person>>;

const button = (name: string | RegExp) => screen.findByRole('button', { name });
const register = (who: Person, { id }: { id: string }) =>
  who.call('POST /events/:id/registrations', { id }, { consent: true });

describe('pushes', () => {
  const calls = jest.spyOn(client, 'api');
  const callsTo = (route: string) => calls.mock.calls.filter(([called]) => called === route);
  beforeEach(() => void calls.mockClear());

  /** Nothing is raised until the app has read the inbox once. */
  const listening = () =>
    waitFor(() => expect(queryClient.getQueryData(['/notifications', 'reply', {}])).toBeDefined());

  async function registrant() {
    const [event, ana] = [await createEvent({ title: 'Congress', venue: 'Old Mill' }), await person('Ana Díaz')];
    await register(ana, event);
    const announce = async (title: string) =>
      (await organizer()).call('POST /events/:id/announcements', { id: event.id }, { title, body: 'On the terrace.' });
    return { event, ana, announce };
  }

  test('once allowed, what is new is raised once, opens its target, and is cleared at sign-out', async () => {
    const { ana, announce } = await registrant();
    await announce('Old news');
    await openApp('/notifications', ana);
    await listening();
    expect(callsTo('POST /devices')).toEqual([]);
    fireEvent.press(await button('Allow notifications'));
    await waitFor(() => expect(callsTo('POST /devices')).toHaveLength(1));
    expect(callsTo('POST /devices')[0]?.[1]).toMatchObject({ body: { platform: Platform.OS } });

    await announce('Lunch');
    await waitFor(() => expect(notificationCentre.shown).toHaveLength(1));
    expect(notificationCentre.shown[0]?.content).toMatchObject({ title: 'Congress: Lunch', body: 'On the terrace.' });
    act(() => notificationCentre.tap(notificationCentre.shown[0]!));
    await screen.findByText('Old Mill');
    await waitFor(async () => expect((await ana.call('GET /notifications')).unread).toBe(1));

    await announce('Dinner');
    await waitFor(() => expect(notificationCentre.shown).toMatchObject([{ content: { title: 'Congress: Dinner' } }]));
    await act(forgetAccount);
    expect(notificationCentre.shown).toEqual([]);
  });

  test('a tap that launches the app opens its target once, and the device keeps its token', async () => {
    const { event, ana } = await registrant();
    notificationCentre.permission = 'granted';
    notificationCentre.tap({
      identifier: randomUUID(),
      content: { data: { target: `/events/${event.id}` } },
      trigger: null,
    });
    const firstLaunch = await openApp('/connections', ana);
    await screen.findByText('Old Mill');
    await waitFor(() => expect(callsTo('POST /devices')).toHaveLength(1));
    firstLaunch.unmount();

    await openApp('/connections');
    await waitFor(() => expect(callsTo('POST /devices')).toHaveLength(2));
    const [first, second] = callsTo('POST /devices');
    expect(second).toEqual(first);
    expect(callsTo('POST /notifications/:id/read')).toHaveLength(1);
  });

  test('denied, the inbox fills and a banner offers the settings, until they are changed', async () => {
    const { ana, announce } = await registrant();
    notificationCentre.permission = 'denied';
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const watched = jest.mocked(AppState.addEventListener).mockClear();
    await openApp('/notifications', ana);
    await listening();
    await announce('Lunch');
    await button('Unread: Congress: Lunch. On the terrace.');
    await waitFor(() => expect(useUnread.getState().notifications).toBe(1));
    fireEvent.press(await button('Open settings'));
    expect(openSettings).toHaveBeenCalled();
    expect(callsTo('POST /devices')).toEqual([]);

    notificationCentre.permission = 'granted';
    for (const state of ['background', 'active'] as AppStateStatus[])
      act(() => watched.mock.calls.forEach(([, listener]) => listener(state)));
    await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
    await announce('Dinner');
    await waitFor(() => expect(notificationCentre.shown).toMatchObject([{ content: { title: 'Congress: Dinner' } }]));
  });
});

/** Ana's end of a chat with Ben. */
interface Line {
  transport: ChatTransport;
  benSays: (text: string) => Promise<unknown>;
  /** Breaks Ana's link, and returns what mends it. */
  cut: () => () => void;
}

function overSockets(_: Person, ben: Person, id: string): Line {
  return {
    transport: socketTransport,
    benSays: (text) => ben.call('POST /connections/:id/messages', { id }, { text }),
    cut() {
      const socket = liveSocket()?.disconnect();
      return () => void socket?.connect();
    },
  };
}

function overEmitter(ana: Person, ben: Person, connectionId: string): Line {
  const emitter = new ChatEmitter();
  const asBen = (route: string, input: { params?: Record<string, string>; body?: object }) =>
    ben.call(route, input.params, input.body);
  const [transport, bens] = [emitter.join(ana.id, client.api), emitter.join(ben.id, asBen as typeof client.api)];
  return {
    transport,
    benSays: (text) => bens.send({ connectionId, text }),
    cut() {
      transport.setConnected(false);
      return () => transport.setConnected(true);
    },
  };
}

describe.each([
  ['Socket.IO', overSockets],
  ['the in-process emitter', overEmitter],
])('chat over %s', (_, lineOver) => {
  let closeSocket: (() => void) | undefined;
  afterEach(() => closeSocket?.());

  async function pair() {
    const [event, ana, ben] = [await createEvent(), await person('Ana Díaz'), await person('Ben Okoro')];
    const [hers, his] = [await register(ana, event), await register(ben, event)];
    for (const { qrToken } of [hers, his]) await (await organizer()).call('POST /checkins', {}, { qrToken });
    const { id } = await ana.call('POST /connections', {}, { eventId: event.id, qrToken: his.qrToken });
    const stored = async (): Promise<string[]> =>
      (await ben.call('GET /connections/:id/messages', { id })).items.map(({ text }: ChatMessage) => text).reverse();
    return { ana, ben, id: id as string, stored, ...lineOver(ana, ben, id) };
  }

  /** The transport by itself, without the app. */
  async function connectedPair() {
    const scene = await pair();
    const { ana, id, transport } = scene;
    await signIn(ana.email);
    if (transport === socketTransport) closeSocket = await openLive(() => undefined);
    await waitFor(() => expect(transport.isConnected()).toBe(true));
    const heard: string[] = [];
    transport.onMessage(({ text }) => heard.push(text));
    const say = (text: string, clientId = randomUUID()) => transport.send({ connectionId: id, text, clientId });
    return { ...scene, heard, say };
  }

  test('messages are stored in order and heard once, even if sent twice', async () => {
    const { ana, say, benSays, heard, stored } = await connectedPair();
    const clientId = randomUUID();
    const [first, , again] = await Promise.all([say('One', clientId), say('Two'), say('One', clientId)]);
    expect([first.senderId, again]).toEqual([ana.id, first]);
    await benSays('Three');
    await waitFor(() => expect(heard).toEqual(['One', 'Two', 'Three']));
    expect(await stored()).toEqual(heard);
  });

  test('while disconnected nothing is sent, queued or heard', async () => {
    const { transport, say, benSays, cut, heard, stored } = await connectedPair();
    const states: boolean[] = [];
    transport.onConnectionChange(() => states.push(transport.isConnected()));
    const mend = cut();
    await expect(say('Refused')).rejects.toMatchObject({ isOffline: true });
    await benSays('Missed');
    mend();
    await waitFor(() => expect(states).toEqual([false, true]));
    await say('Back');
    expect([heard, await stored()]).toEqual([['Back'], ['Missed', 'Back']]);
  });

  test('a blank message, and any after the connection ended, is refused', async () => {
    const { ben, id, say, heard } = await connectedPair();
    await expect(say(' ')).rejects.toMatchObject({ status: 422 });
    await ben.call('DELETE /connections/:id', { id });
    await expect(say('Hello')).rejects.toMatchObject({ status: 404, message: 'This connection no longer exists.' });
    expect(heard).toEqual([]);
  });

  test('a message is announced unless its chat is in front, and never enters the inbox', async () => {
    const { ana, id, transport, benSays } = await pair();
    const inbox = await ana.call('GET /notifications');
    notificationCentre.permission = 'granted';
    const wrapper = ({ children }: { children: ReactNode }) => <ChatLink value={transport}>{children}</ChatLink>;
    await openApp('/profile', ana, { wrapper });
    await waitFor(() => expect([Boolean(liveSocket()), queryClient.isFetching()]).toEqual([true, 0]));
    await benSays('Coffee?');
    await screen.findByText('Coffee?');
    fireEvent.press(await button('Ben Okoro'));
    await screen.findByTestId('bubble');
    await benSays('Now?');
    await waitFor(() => expect(screen.getAllByTestId('bubble')).toHaveLength(2));
    expect([useToast.getState().current, notificationCentre.shown]).toEqual([undefined, []]);

    act(() => focusManager.setFocused(false));
    await benSays('Hello?');
    const content = { title: 'Ben Okoro', body: 'Hello?', data: { target: `/chat/${id}` } };
    await waitFor(() => expect(notificationCentre.shown).toMatchObject([{ content }]));
    act(() => focusManager.setFocused(true));
    expect(await ana.call('GET /notifications')).toEqual(inbox);
  });

  test('the screen sends, waits out a broken link, catches up and marks as read', async () => {
    const { ana, id, transport, benSays, cut, stored } = await pair();
    const wrapper = ({ children }: { children: ReactNode }) => <ChatLink value={transport}>{children}</ChatLink>;
    await openApp(`/chat/${id}`, ana, { wrapper });
    async function sendWhenAble() {
      await waitFor(async () => expect(await button('Send')).toBeEnabled());
      fireEvent.press(await button('Send'));
    }
    await screen.findByText('No messages yet');
    fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');
    await sendWhenAble();
    await waitFor(() => expect(screen.queryByText('Sending…')).toBeNull());
    // The app reads everything again when its own socket first connects, which must not do the transport's work.
    await waitFor(() => expect([Boolean(liveSocket()), queryClient.isFetching()]).toEqual([true, 0]));

    let mend = () => {};
    act(() => void (mend = cut()));
    fireEvent.changeText(screen.getByLabelText('Message'), 'Still there?');
    expect(await button('Send')).toBeDisabled();
    await benSays('Missed');
    act(mend);
    await screen.findByText('Missed');
    await sendWhenAble();
    await waitFor(async () => expect(await stored()).toEqual(['Hello', 'Missed', 'Still there?']));
    await benSays('Yes');
    await screen.findByText('Yes');
    expect(screen.getAllByTestId('bubble')).toHaveLength(4);
    await waitFor(async () => expect((await ana.call('GET /connections/:id', { id })).unread).toBe(0));
  });
});

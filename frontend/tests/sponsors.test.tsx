import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState, type View } from 'react-native';
import { useSighting } from '@/components/sponsors/use-sighting';
import { PageViewport } from '@/components/ui/page-frame';
import * as navigation from '@/services/navigation';
import { queryClient, refresh } from '@/services/query-client';
import * as touches from '@/stores/sponsor-touches';
import { createEvent, openApp, organizer, person } from './support/app';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(async () => true) }));
jest.mock('@/services/navigation', () => ({
  ...jest.requireActual('@/services/navigation'),
  useIsFocused: jest.fn(() => true),
}));

async function sponsorWithRep() {
  const [event, rep] = [await createEvent(), await person('Nora Vik')];
  const fields = { name: 'Nordvek', tier: 'gold', links: ['https://nordvek.example'], repUserIds: [rep.id] };
  const { id } = await (await organizer()).call('POST /events/:id/sponsors', { id: event.id }, fields);
  return { id: id as string, rep };
}

test('an attendee opens a link and shares their contact, and both are counted', async () => {
  const { id, rep } = await sponsorWithRep();
  await openApp(`/sponsors/${id}`, await person('Ana Díaz'));
  fireEvent.press(await screen.findByRole('button', { name: 'nordvek.example' }));
  expect(openBrowserAsync).toHaveBeenCalledWith('https://nordvek.example');
  fireEvent.press(screen.getByRole('button', { name: 'Share my contact' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Share these details' }));
  await screen.findByText('You shared your contact');
  await act(touches.sendTouches);
  expect((await rep.call('GET /sponsors/:id/results', { id })).totals).toMatchObject({
    visits: 1,
    linkTaps: 1,
    leads: 1,
  });
});

test('a representative calls a lead in a tap', async () => {
  const [{ id, rep }, ana] = [await sponsorWithRep(), await person('Ana Díaz')];
  await ana.call('PATCH /me', {}, { phone: '+12025550123' });
  await ana.call('POST /sponsors/:id/leads', { id });
  await openApp(`/sponsors/${id}/leads`, rep);
  fireEvent.press(await screen.findByRole('button', { name: 'Ana Díaz, New' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Call' }));
  await screen.findByText('+1 202 555 0123');
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550123'));
});

test.each(['/console/events', '/events'])('a long list of sponsors under %s is not drawn all at once', async (root) => {
  const [{ id }, olivia] = [await createEvent(), await organizer()];
  for (let number = 10; number < 24; number++)
    await olivia.call('POST /events/:id/sponsors', { id }, { name: `Firm ${number}`, tier: 'platinum' });
  await openApp(`${root}/${id}/sponsors`, olivia);
  expect((await screen.findAllByLabelText(/^Firm \d+/)).length).toBeLessThan(14);
});

test("an organizer's open form neither hides nor undoes what a representative saves meanwhile", async () => {
  const { id, rep } = await sponsorWithRep();
  await openApp(`/sponsors/${id}/edit`, await organizer());
  fireEvent.changeText(await screen.findByLabelText('Booth'), 'B2');
  await rep.call('PATCH /sponsors/:id', { id }, { tagline: 'Seen by the form', booth: 'A1' });
  await act(() => refresh(`/sponsors/${id}`));
  await screen.findByDisplayValue('Seen by the form');

  const unseen = { description: 'Not seen', links: [] };
  const stopRefreshing = jest.spyOn(queryClient, 'invalidateQueries').mockResolvedValue();
  await rep.call('PATCH /sponsors/:id', { id }, unseen);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Page saved');
  stopRefreshing.mockRestore();
  expect(await rep.call('GET /sponsors/:id', { id })).toMatchObject({
    ...unseen,
    tagline: 'Seen by the form',
    booth: 'B2',
  });
});

test("a lead's note loses its error on editing", async () => {
  const [{ id, rep }, ana] = [await sponsorWithRep(), await person('Ana Díaz')];
  const lead = await ana.call('POST /sponsors/:id/leads', { id });
  await openApp(`/sponsors/${id}/leads/${lead.id}`, rep);
  fireEvent.changeText(await screen.findByLabelText('Private note'), 'x'.repeat(20_000));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findAllByText(/at most/);
  fireEvent.changeText(screen.getByLabelText('Private note'), 'Wants a demo');
  expect(screen.queryByText(/at most/)).toBeNull();
});

describe('a placement 80 high, on a page whose lowest 100 of 800 are under the tab bar', () => {
  const measured = (top: () => number, height: number) =>
    ({ measureInWindow: (tell: (...box: number[]) => void) => tell(0, top(), 390, height) }) as unknown as View;
  let top = 0;

  function Slot() {
    Object.assign(useSighting('nordvek'), { current: measured(() => top, 80) });
    return null;
  }

  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => void jest.useRealTimers());

  test.each([
    ['half visible for a second', [660, 660, 660, 660, 660, 660], 'active', true, 1],
    ['just under half visible', [661, 661, 661, 661, 661, 661], 'active', true, 0],
    ['scrolled away in between', [100, 100, 100, -90, 100, 100, 100], 'active', true, 0],
    ['in the background', [100, 100, 100, 100, 100, 100], 'background', true, 0],
    ['behind another screen', [100, 100, 100, 100, 100, 100], 'active', false, 0],
  ] as const)('%s', async (_, tops, appState, focused, counts) => {
    const count = jest
      .spyOn(touches, 'countTouch')
      .mockReset()
      .mockImplementation(() => undefined);
    jest.mocked(navigation.useIsFocused).mockReturnValue(focused);
    AppState.currentState = appState;
    const { unmount } = render(
      <PageViewport value={{ view: { current: measured(() => 0, 800) }, hiddenBelow: 100 }}>
        <Slot />
      </PageViewport>,
    );
    for (top of tops) await jest.advanceTimersByTimeAsync(250);
    unmount();
    expect(count).toHaveBeenCalledTimes(counts);
  });
});

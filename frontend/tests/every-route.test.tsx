import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { screen, waitFor } from '@testing-library/react-native';
import { store as routerStore } from 'expo-router/build/global-state/router-store';
import { Dimensions } from 'react-native';
import { SERVER_URL } from '@/constants/server';
import { queryClient } from '@/services/query-client';
import { appScreens, type ScreenIds, type Viewer } from '../../backend/testing/screens';
import { openApp } from './support/app';

const DEAD_END = /Something went wrong|Not found|Not available|could not be loaded|Not saved on this|organizers only/;
const RAW_VALUE = /[0-9a-f]{8}-[0-9a-f]{4}-|\d{4}-\d\d-\d\dT|\bundefined\b|\bNaN\b|\[object /;

let scene: { ids: ScreenIds; viewers: Record<Viewer, { email: string }> };

beforeAll(async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  const command = ['--import', 'tsx', 'tests/support/print-scene.mts', SERVER_URL];
  scene = JSON.parse((await promisify(execFile)(process.execPath, command)).stdout);
});

type Drawn = ReturnType<typeof screen.toJSON> | string;

/** Every piece of text, with the native view that holds it. */
function textsIn(drawn: Drawn, holder = ''): { text: string; holder: string }[] {
  if (drawn === null) return [];
  if (typeof drawn === 'string') return [{ text: drawn, holder }];
  if (Array.isArray(drawn)) return drawn.flatMap((node) => textsIn(node));
  return (drawn.children ?? []).flatMap((child) => textsIn(child, drawn.type));
}

async function expectSoundScreen(): Promise<void> {
  await waitFor(
    () => {
      expect(queryClient.isFetching()).toBe(0);
      expect(screen.queryByLabelText(/^(Loading|Starting the camera)$/)).toBeNull();
      expect(screen.getAllByRole('heading')).not.toEqual([]);
    },
    { interval: 10 },
  );
  const texts = textsIn(screen.toJSON());
  expect(texts.filter(({ holder }) => holder !== 'Text')).toEqual([]);
  expect(texts.filter(({ text }) => DEAD_END.test(text) || RAW_VALUE.test(text))).toEqual([]);
}

// Any error or warning on the console fails a test: see `support/clean-up.ts`.
test.each(appScreens('app'))('$route opens from a cold start, as $viewer', async ({ path, viewer }) => {
  await openApp(path(scene.ids), scene.viewers[viewer]);
  await expectSoundScreen();
  expect(screen.queryByText('Profile setup')).toBeNull();
  expect(routerStore.getRouteInfo().pathname).toBe(path(scene.ids));
});

test('sign-in and profile setup stand before the routes', async () => {
  await openApp('/');
  await expectSoundScreen();
  screen.unmount();
  await openApp('/', { email: `new.${scene.viewers.attendee.email}` });
  await screen.findByText('Profile setup');
  await expectSoundScreen();
});

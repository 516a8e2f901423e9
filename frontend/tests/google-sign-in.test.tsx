/* eslint-disable @typescript-eslint/no-require-imports -- the app is loaded anew, once its server's address is known */
import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes: Uint8Array) => require('node:crypto').randomFillSync(bytes),
  digestStringAsync: async (_algorithm: string, text: string, { encoding }: { encoding: string }) =>
    require('node:crypto').createHash('sha256').update(text).digest(encoding),
}));

// The server that the other files share has the stand-in. This file's signs in through a provider on loopback.
const FREE_PORT = `const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })`;
const port = execFileSync(process.execPath, ['-e', FREE_PORT], { encoding: 'utf8' }).trim();
jest.resetModules();
jest.doMock('@/constants/server', () => ({ SERVER_URL: `http://127.0.0.1:${port}` }));

const library = require('@testing-library/react-native') as typeof import('@testing-library/react-native');
const { Linking } = require('react-native') as typeof import('react-native');
const http = (require('axios') as typeof import('axios')).create({ maxRedirects: 0, validateStatus: null });
const { redirectSystemPath } = require('@/app/+native-intent') as typeof import('@/app/+native-intent');
const { forgetAccount, useAccount } = require('@/stores/account') as typeof import('@/stores/account');
const { openApp } = require('./support/app') as typeof import('./support/app');
const openBrowser = require('expo-web-browser').openAuthSessionAsync as jest.Mock;

let server: ChildProcess;
let linkListeners: ((event: { url: string }) => void)[];

beforeAll(async () => {
  library.configure({ asyncUtilTimeout: 30_000 });
  const command = ['--import', 'tsx', '../backend/testing/run-live-chapter.ts', port];
  server = spawn(process.execPath, command, { stdio: ['ignore', 'pipe', 'inherit'] });
  await once(server.stdout!, 'data');
});
afterAll(() => Promise.all([once(server, 'exit'), server.kill()]));

beforeEach(() => {
  linkListeners = [];
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(Linking.addEventListener).mockImplementation((_type, listener) => {
    linkListeners.push(listener);
    return { remove: () => undefined } as never;
  });
});
afterEach(async () => {
  library.cleanup();
  await forgetAccount();
  useAccount.setState({ restored: false });
});

/** What the system's browser does: follows redirects until one leads into the app. */
async function browse(url: string): Promise<string> {
  return url.startsWith('http') ? browse((await http.get(url)).headers.location) : url;
}

const openLink = (url: string) => library.act(async () => linkListeners.forEach((listener) => listener({ url })));
const googleButton = () => library.screen.findByRole('button', { name: 'Sign in with Google', disabled: false });
const profileSetup = () => library.screen.findByDisplayValue('Ana Díaz');

/** Taps the button, and has the browser report itself closed. Resolves to the link that is still on its way. */
async function leaveWithoutResult(): Promise<string> {
  openBrowser.mockReset().mockResolvedValue({ type: 'dismiss' });
  library.fireEvent.press(await googleButton());
  await library.waitFor(() => expect(openBrowser).toHaveBeenCalled());
  return browse(openBrowser.mock.calls[0][0]);
}

test('signing in goes through the system browser, and a return reported twice is used once', async () => {
  openBrowser.mockImplementation(async (start: string) => {
    const url = await browse(start);
    await openLink(url);
    return { type: 'success', url };
  });
  await openApp('/');
  library.fireEvent.press(await googleButton());
  await profileSetup();
  expect(openBrowser.mock.calls[0][1]).toBe(`${require('../app.json').expo.scheme}://sign-in`);
  expect(await require('expo-secure-store').getItemAsync('auth-token')).toHaveLength(43);
});

test("the browser's own result is enough", async () => {
  openBrowser.mockImplementation(async (start: string) => ({ type: 'success', url: await browse(start) }));
  await openApp('/');
  library.fireEvent.press(await googleButton());
  await profileSetup();
});

test("a return that comes after the browser closed signs in, and another attempt's does not", async () => {
  await openApp('/');
  const abandoned = await leaveWithoutResult();
  const late = await leaveWithoutResult();
  await openLink(abandoned);
  await library.screen.findByText('Google sign-in could not be completed. Try again.');
  await openLink(late);
  await profileSetup();
  expect(redirectSystemPath({ path: late, initial: false })).toBeNull();
});

test('a return that starts the app anew signs in, and the navigator starts at Events', async () => {
  const app = await openApp('/');
  const url = await leaveWithoutResult();
  app.unmount();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  await openApp('/');
  await profileSetup();
  expect(redirectSystemPath({ path: url, initial: true })).toBe('/');
  expect(redirectSystemPath({ path: 'eventcompanion://profile', initial: true })).toBe('eventcompanion://profile');
});

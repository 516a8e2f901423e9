import { randomUUID } from 'node:crypto';
import { pathOf } from '@event-companion/contract/shared/paths';
import { create } from 'axios';
import { render, type RenderOptions } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { SERVER_URL } from '@/constants/server';
import { signIn } from '@/stores/account';

const http = create({ baseURL: `${SERVER_URL}/api/v1` });

/** Someone who calls the API directly, to set the scene. Test files share the server, so each makes its own people. */
export async function person(name: string, email = `${randomUUID()}@example.org`) {
  const { token, user } = (await http.post('/auth/google', { idToken: email })).data;
  async function call(route: string, params: Record<string, string> = {}, data?: object) {
    const headers = { Authorization: `Bearer ${token}` };
    return (
      await http.request({
        method: route.split(' ')[0],
        url: pathOf(route, params),
        data: data ?? (route.startsWith('GET') ? undefined : {}),
        headers,
      })
    ).data;
  }
  await call('PATCH /me', {}, { name });
  return { id: user.id as string, name, email, token: token as string, call };
}

export const organizer = () => person('Olivia Ortega', 'organizer@example.org');

export const hoursFromNow = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();

/** A published event that starts tomorrow. */
export async function createEvent(fields: object = {}) {
  const defaults = {
    title: 'National Congress',
    venue: 'Riverside',
    timezone: 'Europe/Madrid',
    status: 'published',
    startsAt: hoursFromNow(24),
    endsAt: hoursFromNow(48),
  };
  return (await organizer()).call('POST /events', {}, { ...defaults, ...fields });
}

/** Starts the whole app at a path, signed in if someone is given. */
export async function openApp(path: string, as?: { email: string }, options?: RenderOptions) {
  if (as) await signIn(as.email);
  // `renderRouter` would switch to fake timers, under which real network calls stall.
  return render(<ExpoRoot context={getMockContext('./app')} location={path} />, options);
}

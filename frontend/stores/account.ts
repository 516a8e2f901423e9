import type { User } from '@event-companion/contract';
import { create } from 'zustand';
import { api, setAuth } from '@/services/api';
import { wipeFiles } from '@/services/files';
import { queryClient } from '@/services/query-client';
import { setReminders } from '@/services/reminders';
import { readSaved, wipeSaved, writeSaved } from '@/services/saved-data';
import { tokenVault } from '@/services/token-vault';

const SAVED_USER = 'user';

interface Account {
  restored: boolean;
  user: User | undefined;
}

export const useAccount = create<Account>(() => ({ restored: false, user: undefined }));

const signOutTasks = new Set<() => unknown>();

/** Registers the clean-up of anything else that holds the person's data, such as a store. */
export function onSignOut(task: () => unknown): void {
  signOutTasks.add(task);
}

/** Forgets the person on this device, and all that it saved for them. */
export async function forgetAccount(): Promise<void> {
  setAuth(undefined);
  useAccount.setState({ user: undefined });
  queryClient.clear();
  await Promise.allSettled([...signOutTasks].map(async (task) => task()));
  await Promise.allSettled([tokenVault.clear(), wipeSaved(), wipeFiles(), setReminders([])]);
}

function sendAs(token: string): void {
  setAuth({ token, onRejected: () => void forgetAccount() });
}

/** Takes a newer copy of the signed-in person. */
export function updateUser(user: User): void {
  if (useAccount.getState().user?.id !== user.id) return;
  useAccount.setState({ user });
  void writeSaved(SAVED_USER, user, 'keep');
}

/** Opens with no network. An iPhone's keychain outlives the app, so a token without a saved person is not used. */
export async function restoreAccount(): Promise<void> {
  const [user, token] = await Promise.all([readSaved<User>(SAVED_USER), tokenVault.read().catch(() => null)]);
  if (user && token) sendAs(token);
  useAccount.setState({ restored: true, user: token ? user : undefined });
}

export async function signIn(idToken: string): Promise<void> {
  const { token, user } = await api('POST /auth/google', { body: { idToken } });
  if ((await readSaved<User>(SAVED_USER))?.id !== user.id) await Promise.all([wipeSaved(), wipeFiles()]);
  await Promise.all([tokenVault.write(token), writeSaved(SAVED_USER, user, 'keep')]);
  sendAs(token);
  useAccount.setState({ user });
}

/** Works offline too. The server then ends the token when its 90 days run out. */
export async function signOut(): Promise<void> {
  await api('POST /auth/sign-out', { timeoutMs: 3000 }).catch(() => undefined);
  await forgetAccount();
}

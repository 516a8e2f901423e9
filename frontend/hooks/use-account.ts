import type { Chapter, User } from '@event-companion/contract';
import { createContext, use, useEffect } from 'react';
import { updateReply } from '@/services/query-client';
import { updateUser } from '@/stores/account';
import { type ApiAction, type Loadable, useApiAction, useApiQuery } from './use-api';

export const SignedInUser = createContext<User | undefined>(undefined);

/** The signed-in person. Every route is behind sign-in, so screens may rely on there being one. */
export function useMe(): User {
  const user = use(SignedInUser);
  if (!user) throw new Error('Nobody is signed in.');
  return user;
}

export function useIsOrganizer(): boolean {
  return useMe().role === 'organizer';
}

/** Keeps the saved person in step with the server. */
export function useAccountRefresh(): void {
  const { data } = useApiQuery('GET /me', {});
  useEffect(() => data && updateUser(data), [data]);
}

/** For the sign-in screen. Afterwards the same is in `useMe().chapter`. */
export function useChapter(): Loadable<Chapter> {
  return useApiQuery('GET /chapter', {});
}

export function useSaveProfile(): ApiAction<'PATCH /me'> {
  return useApiAction('PATCH /me', {
    errors: 'inline',
    onSuccess(user) {
      updateUser(user);
      updateReply('GET /me', {}, () => user);
    },
  });
}

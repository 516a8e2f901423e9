import { useEffect, useEffectEvent } from 'react';
import { finishAttempt } from '@/services/sign-in/attempt';
import { openGooglePage, watchReturns } from '@/services/sign-in/google-page';
import { signIn } from '@/stores/account';
import { useAction } from './use-api';

async function signInWith(returned: string): Promise<void> {
  const idToken = await finishAttempt(returned);
  if (idToken) await signIn(idToken);
}

export function useGoogleSignIn(): { start: () => void; busy: boolean; error: Error | null } {
  const leaving = useAction<void, void>(openGooglePage, { errors: 'inline' });
  const returning = useAction(signInWith, { errors: 'inline' });
  const onReturn = useEffectEvent((query: string) => returning.run(query));
  useEffect(() => watchReturns((query) => onReturn(query)), []);
  return {
    start() {
      returning.reset();
      void leaving.run();
    },
    busy: leaving.busy || returning.busy,
    error: returning.error ?? leaving.error,
  };
}

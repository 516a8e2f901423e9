import type { ReactNode } from 'react';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useGoogleSignIn } from '@/hooks/use-google-sign-in';

export function GoogleSignIn(): ReactNode {
  const { start, busy, error } = useGoogleSignIn();
  return (
    <Column>
      <Button large icon="logo-google" label="Sign in with Google" busy={busy} onPress={start} />
      <ErrorBanner error={error} />
      <Text variant="secondary" centered>
        Google shares your name and e-mail address with the chapter. If the organizers already have an address for you,
        use that account.
      </Text>
    </Column>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Credentials } from '@/components/registrations/credentials';
import { Screen } from '@/components/shell/screen';
import { Loaded } from '@/components/ui/states';
import { useMyRegistrations } from '@/hooks/use-registrations';

export default function CredentialRoute(): ReactNode {
  const { event } = useLocalSearchParams<{ event?: string }>();
  return (
    <Screen kind="tab" title="My credential" column="form" scroll={false}>
      <Loaded query={useMyRegistrations()}>
        {(registrations) => (
          <Credentials
            registrations={registrations}
            eventId={event}
            onSwitch={(id) => router.setParams({ event: id })}
          />
        )}
      </Loaded>
    </Screen>
  );
}

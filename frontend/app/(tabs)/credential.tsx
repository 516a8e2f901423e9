import { links } from '@event-companion/contract/shared/links';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NextSession } from '@/components/bookings/next-session';
import { PushBanner } from '@/components/notifications/push-banner';
import { CredentialCard } from '@/components/registrations/credential-card';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/choices';
import { Empty, Loaded } from '@/components/ui/states';
import { useNow } from '@/hooks/use-now';
import { useMyRegistrations } from '@/hooks/use-registrations';
import { takesRegistrations } from '@/utils/event-status';
import { goTo } from '@/utils/navigate';

export default function CredentialRoute(): ReactNode {
  const asked = useLocalSearchParams<{ event?: string }>().event;
  const registrations = useMyRegistrations();
  const now = useNow();
  const all = [...(registrations.data ?? [])].sort((a, b) => a.event.startsAt.localeCompare(b.event.startsAt));
  const shown =
    all.find(({ eventId }) => eventId === asked) ??
    all.find(({ status, event }) => status !== 'cancelled' && takesRegistrations(event, now)) ??
    all.at(-1);
  const options = all.map(({ event }) => ({ value: event.id, label: event.title }));
  return (
    <Screen kind="tab" title="My credential" column="form">
      <Loaded query={registrations}>
        {() =>
          shown ? (
            <>
              {all.length > 1 && (
                <Chips
                  label="Event"
                  options={options}
                  value={shown.eventId}
                  onChange={(event) => router.setParams({ event })}
                />
              )}
              <CredentialCard registration={shown} />
              <NextSession eventId={shown.eventId} />
              <Button look="secondary" icon="scan-outline" label="Scan a code" onPress={() => goTo(links.scan)} />
              <PushBanner />
            </>
          ) : (
            <Empty icon="qr-code-outline" title="No credential yet" message="Register for an event to get one." />
          )
        }
      </Loaded>
    </Screen>
  );
}

import type { Registration } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CredentialCard } from '@/components/registrations/credential-card';
import { CredentialSwitch } from '@/components/registrations/credential-switch';
import { CrashGuard } from '@/components/shell/crash-guard';
import { Screen } from '@/components/shell/screen';
import { Empty, Loaded } from '@/components/ui/states';
import { useLaterCode } from '@/hooks/use-later-code';
import { useNow } from '@/hooks/use-now';
import { useMyRegistrations } from '@/hooks/use-registrations';
import { byUrgency } from '@/utils/event-status';
import { goTo } from '@/utils/navigate';

function Credentials({ registrations }: { registrations: Registration[] }): ReactNode {
  const asked = useLocalSearchParams<{ event?: string }>().event;
  const now = useNow();
  const later = useLaterCode().data;
  const all = byUrgency(registrations, now);
  const shown = all.find(({ eventId }) => eventId === asked) ?? all[0];
  if (!shown) {
    const action = { label: 'See events', onPress: () => goTo(links.events) };
    return (
      <Empty
        icon="qr-code-outline"
        title="No credential yet"
        message="Register for an event to get one."
        action={action}
      />
    );
  }
  return (
    <>
      <CredentialCard registration={shown} now={now}>
        <CredentialSwitch all={all} shown={shown} onChange={(event) => router.setParams({ event })} />
      </CredentialCard>
      <CrashGuard silent>{later && <later.CredentialExtras registration={shown} now={now} />}</CrashGuard>
    </>
  );
}

export default function CredentialRoute(): ReactNode {
  return (
    <Screen kind="tab" title="My credential" column="form">
      <Loaded query={useMyRegistrations()}>{(registrations) => <Credentials registrations={registrations} />}</Loaded>
    </Screen>
  );
}

import type { Registration } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { type ReactNode, use, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { CrashGuard } from '@/components/shell/crash-guard';
import { PageFrame } from '@/components/ui/page-frame';
import { Empty } from '@/components/ui/states';
import { useLaterCode } from '@/hooks/use-later-code';
import { useNow } from '@/hooks/use-now';
import { useIsFocused } from '@/services/navigation';
import { space } from '@/styles/tokens';
import { byUrgency } from '@/utils/event-status';
import { goTo } from '@/utils/navigate';
import { CredentialCard } from './credential-card';
import { CredentialSwitch } from './credential-switch';

const SEE_EVENTS = { label: 'See events', onPress: () => goTo(links.events) };

interface Props {
  registrations: Registration[];
  /** The event asked for. Without one, the credential that is needed soonest shows. */
  eventId: string | undefined;
  onSwitch: (eventId: string) => void;
}

export function Credentials({ registrations, eventId, onSwitch }: Props): ReactNode {
  const frame = use(PageFrame);
  const page = useRef<ScrollView>(null);
  const focused = useIsFocused();
  const now = useNow();
  const later = useLaterCode().data;
  const all = byUrgency(registrations, now);
  const shown = all.find((registration) => registration.eventId === eventId) ?? all[0];

  // Whoever opens the tab, or has just changed their credential, must find the whole card in view.
  useEffect(() => {
    if (focused) page.current?.scrollTo({ y: 0, animated: false });
  }, [focused, shown?.qrToken, shown?.status]);

  return (
    <ScrollView ref={page} contentContainerStyle={[frame, { gap: space.lg }]}>
      {shown ? (
        <>
          <CredentialCard registration={shown} now={now}>
            <CredentialSwitch all={all} shown={shown} onChange={onSwitch} />
          </CredentialCard>
          <CrashGuard silent>{later && <later.CredentialExtras registration={shown} now={now} />}</CrashGuard>
        </>
      ) : (
        <Empty
          icon="qr-code-outline"
          title="No credential yet"
          message="Register for an event to get one."
          action={SEE_EVENTS}
        />
      )}
    </ScrollView>
  );
}

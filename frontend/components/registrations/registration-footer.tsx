import type { Event } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useNow } from '@/hooks/use-now';
import { useMyRegistration, useWaitingPosition } from '@/hooks/use-registrations';
import { statusNow } from '@/utils/event-status';
import { goTo } from '@/utils/navigate';
import { WaitingPlace } from './waiting-place';

/** Where the person stands with an event, and the one thing to do next. A full event keeps its Register button. */
export function RegistrationFooter({ event }: { event: Event }): ReactNode {
  const registration = useMyRegistration(event.id);
  const position = useWaitingPosition(event.id);
  const status = statusNow(event, useNow());
  if (status === 'cancelled')
    return <Banner tone="alert" icon="close-circle-outline" title="This event was cancelled" />;
  if (status === 'draft')
    return <Banner tone="neutral" icon="eye-off-outline" title="Registration opens once this draft is published" />;
  if (registration)
    return <Button large icon="qr-code" label="My credential" onPress={() => goTo(links.credential(event.id))} />;
  if (status === 'ended') return <Banner tone="neutral" icon="time-outline" title="This event has ended" />;
  if (position) return <WaitingPlace eventId={event.id} position={position} />;
  return <Button large label="Register" onPress={() => goTo(links.register(event.id))} />;
}

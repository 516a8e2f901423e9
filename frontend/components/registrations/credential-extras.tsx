import type { Registration } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { NextSession } from '@/components/bookings/next-session';
import { PushBanner } from '@/components/notifications/push-banner';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { useOpenFile } from '@/hooks/use-files';
import { useWaitingPosition } from '@/hooks/use-registrations';
import { routeUrl } from '@/services/api';
import { isUsable, takesRegistrations } from '@/utils/event-status';
import { goTo } from '@/utils/navigate';
import { AddToCalendarRow, canCancel, CancelRow, ReplaceCodeRow } from './registration-rows';
import { WaitingPlace } from './waiting-place';

function RegisterAgain({ eventId }: { eventId: string }): ReactNode {
  const position = useWaitingPosition(eventId);
  if (position) return <WaitingPlace eventId={eventId} position={position} />;
  return <Button large label="Register again" onPress={() => goTo(links.register(eventId))} />;
}

/** All that stands under the credential. The code shows without it, so it is not in the web's first load. */
export function CredentialExtras({ registration, now }: { registration: Registration; now: number }): ReactNode {
  const { id, event, consentAt } = registration;
  const file = useOpenFile();
  const pdf = { url: routeUrl('GET /registrations/:id/credential.pdf', { params: { id } }), name: 'credential.pdf' };
  const usable = isUsable(registration);
  const isOpen = takesRegistrations(event, now);
  return (
    <>
      {usable && (
        <>
          <NextSession eventId={event.id} />
          <Row wrap>
            <Button grow look="secondary" icon="scan-outline" label="Scan a code" onPress={() => goTo(links.scan)} />
            <Button
              grow
              look="secondary"
              icon="download-outline"
              label="Save as PDF"
              busy={file.busy}
              onPress={() => file.run(pdf)}
            />
          </Row>
        </>
      )}
      {!usable && isOpen && <RegisterAgain eventId={event.id} />}
      {usable && isOpen && !consentAt && (
        <Banner
          tone="tag"
          icon="person-outline"
          title="The chapter registered you"
          message="Your code already works. Please check your details and agree to their use."
        >
          <Button look="secondary" label="Confirm my details" onPress={() => goTo(links.register(event.id))} />
        </Banner>
      )}
      {usable && isOpen && <PushBanner />}
      <MenuGroup>
        <MenuRow icon="information-circle-outline" title="Event details" onPress={() => goTo(links.event(event.id))} />
        {usable && isOpen && <AddToCalendarRow event={event} />}
        {usable && <ReplaceCodeRow registration={registration} />}
        {canCancel(registration, now) && <CancelRow registration={registration} />}
      </MenuGroup>
    </>
  );
}

import type { Event } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RegistrationFooter } from '@/components/registrations/registration-footer';
import { AddToCalendarRow, canCancel, CancelRow } from '@/components/registrations/registration-rows';
import { Screen } from '@/components/shell/screen';
import { SponsorSlot } from '@/components/sponsors/sponsor-slot';
import { IconButton } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Heading, Text } from '@/components/ui/text';
import { useIsOrganizer } from '@/hooks/use-account';
import { useShareEvent } from '@/hooks/use-event-sharing';
import { useNow } from '@/hooks/use-now';
import { useMyRegistration } from '@/hooks/use-registrations';
import { useWide } from '@/hooks/use-wide';
import { radius, space } from '@/styles/tokens';
import { takesRegistrations } from '@/utils/event-status';
import { goTo } from '@/utils/navigate';
import { EventBadge } from './event-badge';
import { EventCover } from './event-cover';
import { EventFacts } from './event-facts';
import { EventLinks } from './event-links';

export function EventDetail({ event }: { event: Event }): ReactNode {
  const now = useNow();
  const wide = useWide();
  const isOrganizer = useIsOrganizer();
  const registration = useMyRegistration(event.id);
  const share = useShareEvent(event);
  const actions = (
    <>
      {isOrganizer && (
        <IconButton icon="construct-outline" label="Manage event" onPress={() => goTo(links.eventConsole(event.id))} />
      )}
      {event.status !== 'draft' && <IconButton icon="share-outline" label="Share this event" onPress={share} />}
    </>
  );
  return (
    <Screen title="Event" actions={actions} footer={<RegistrationFooter event={event} />}>
      <EventCover event={event} style={wide ? styles.wideCover : styles.cover} />
      <Column gap="sm">
        <Row wrap>
          <Heading variant="title" style={styles.title}>
            {event.title}
          </Heading>
          <EventBadge event={event} now={now} />
        </Row>
        <EventFacts event={event} />
      </Column>
      {event.description ? <Text selectable>{event.description}</Text> : null}
      <EventLinks eventId={event.id} />
      <SponsorSlot eventId={event.id} place="event" />
      <MenuGroup>
        {takesRegistrations(event, now) && <AddToCalendarRow event={event} />}
        {event.status !== 'cancelled' && (
          <MenuRow icon="ribbon-outline" title="Become a sponsor" onPress={() => goTo(links.becomeSponsor(event.id))} />
        )}
        {registration && canCancel(registration, now) && <CancelRow registration={registration} />}
      </MenuGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { height: 150, marginTop: -14, marginHorizontal: -space.lg },
  wideCover: { height: 220, borderRadius: radius.card },
  title: { flexGrow: 1, flexShrink: 1 },
});

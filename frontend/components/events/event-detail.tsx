import type { Event } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { timeSpan } from '@event-companion/contract/shared/local-time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RegistrationFooter } from '@/components/registrations/registration-footer';
import { Screen } from '@/components/shell/screen';
import { SponsorSlot } from '@/components/sponsors/sponsor-slot';
import { Button, IconButton } from '@/components/ui/button';
import { Fact } from '@/components/ui/fact';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/stats';
import { Heading, Text } from '@/components/ui/text';
import { useIsOrganizer } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-now';
import { useWide } from '@/hooks/use-wide';
import { radius, space } from '@/styles/tokens';
import { counted, formatCount, zoneNote } from '@/utils/format';
import { goTo } from '@/utils/navigate';
import { EventBadge } from './event-badge';
import { EventCover } from './event-cover';
import { EventLinks } from './event-links';

function Places({ event: { capacity, capacityLeft } }: { event: Event }): ReactNode {
  if (capacity === null || capacityLeft === null) return <Fact icon="people-outline">No limit on places</Fact>;
  return (
    <>
      <Fact icon="people-outline">{`${formatCount(capacityLeft)} of ${counted(capacity, 'place')} left`}</Fact>
      <ProgressBar label="Places taken" fraction={1 - capacityLeft / capacity} />
    </>
  );
}

export function EventDetail({ event }: { event: Event }): ReactNode {
  const now = useNow();
  const wide = useWide();
  const isOrganizer = useIsOrganizer();
  const note = zoneNote(event);
  const actions = isOrganizer && (
    <IconButton icon="construct-outline" label="Manage event" onPress={() => goTo(links.eventConsole(event.id))} />
  );
  return (
    <Screen title="Event" actions={actions} footer={<RegistrationFooter event={event} />}>
      <EventCover event={event} style={wide ? styles.wideCover : styles.cover} />
      <Column gap="sm">
        <Row>
          <Heading variant="title" style={styles.title}>
            {event.title}
          </Heading>
          <EventBadge event={event} now={now} />
        </Row>
        <Fact icon="calendar-outline">{timeSpan(event, event)}</Fact>
        {note ? <Fact icon="globe-outline">{note}</Fact> : null}
        <Fact icon="location-outline">{event.venue}</Fact>
        <Places event={event} />
      </Column>
      {event.description ? <Text selectable>{event.description}</Text> : null}
      <EventLinks eventId={event.id} />
      <SponsorSlot eventId={event.id} place="event" />
      <Button
        look="quiet"
        icon="ribbon-outline"
        label="Become a sponsor"
        onPress={() => goTo(links.becomeSponsor(event.id))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { height: 150, marginTop: -14, marginHorizontal: -space.lg },
  wideCover: { height: 220, borderRadius: radius.card },
  title: { flex: 1 },
});

import type { Event } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { dateRange } from '@event-companion/contract/shared/local-time';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLivePlaces } from '@/hooks/use-events';
import { useMyRegistration, useWaitingPosition } from '@/hooks/use-registrations';
import { isFillingUp, takesRegistrations } from '@/utils/event-status';
import { goTo } from '@/utils/navigate';
import { EventBadge } from './event-badge';
import { EventCover } from './event-cover';

export function EventCard({ event, now }: { event: Event; now: number }): ReactNode {
  const registration = useMyRegistration(event.id);
  const position = useWaitingPosition(event.id, event.capacityLeft === 0);
  useLivePlaces(isFillingUp(event, now) ? event.id : undefined);
  const { fontScale } = useWindowDimensions();
  const dates = dateRange(event, event);
  return (
    <Card outlined style={styles.card}>
      <Touchable
        role="link"
        label={`${event.title}, ${dates}, ${event.venue}`}
        onPress={() => goTo(links.event(event.id))}
      >
        <EventCover event={event} style={styles.cover} />
        <Column gap="xs" style={styles.facts}>
          <Row wrap gap="xs">
            <Text variant="heading" style={[styles.title, { flexBasis: 170 * fontScale }]}>
              {event.title}
            </Text>
            <EventBadge event={event} now={now} />
          </Row>
          <Fact icon="calendar-outline">{dates}</Fact>
          <Fact icon="location-outline">{event.venue}</Fact>
        </Column>
      </Touchable>
      {registration && event.status !== 'cancelled' && (
        <Row wrap style={styles.footer}>
          <Badge icon="checkmark" label={registration.status === 'checked_in' ? 'Checked in' : 'Registered'} />
          <Button
            icon="qr-code"
            label="My credential"
            spokenLabel={`My credential for ${event.title}`}
            onPress={() => goTo(links.credential(event.id))}
            style={styles.action}
          />
        </Row>
      )}
      {!registration && takesRegistrations(event, now) && (
        <Row style={styles.footer}>
          {position ? (
            <Badge tone="warning" icon="hourglass-outline" label={`Number ${position} on the waiting list`} />
          ) : (
            <Button
              look="secondary"
              label="Register"
              spokenLabel={`Register for ${event.title}`}
              onPress={() => goTo(links.register(event.id))}
              style={styles.action}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: 12, gap: 4, overflow: 'hidden' },
  cover: { height: 140 },
  facts: { paddingHorizontal: 14, paddingTop: 12 },
  title: { flexGrow: 1, flexShrink: 1 },
  footer: { paddingHorizontal: 14 },
  action: { marginLeft: 'auto' },
});

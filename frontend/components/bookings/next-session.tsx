import { links } from '@event-companion/contract/shared/links';
import { clockRange, dayLabel, localDay } from '@event-companion/contract/shared/local-time';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useMyAgendas, useOwnAgenda } from '@/hooks/use-bookings';
import { useNow } from '@/hooks/use-now';
import { colors } from '@/styles/tokens';
import { dotted } from '@/utils/format';
import { goTo } from '@/utils/navigate';

/** Where the person is due: the first of their sessions that has not ended, or the one after it once they are in it. */
export function NextSession({ eventId }: { eventId: string }): ReactNode {
  const now = useNow();
  const event = useMyAgendas().data?.find((agenda) => agenda.event.id === eventId)?.event;
  const ahead = useOwnAgenda().commitments.filter(
    ({ session }) => session.eventId === eventId && now < Date.parse(session.endsAt),
  );
  const next =
    ahead.find(({ session, booking }) => booking?.status !== 'attended' || now < Date.parse(session.startsAt)) ??
    ahead[0];
  if (!event || !next) return null;

  const { session, speaking, moved } = next;
  const day = localDay(session.startsAt, event);
  const lead = dotted(now < Date.parse(session.startsAt) ? 'Next session' : 'Now', speaking && 'You speak');
  const facts = dotted(day !== localDay(now, event) && dayLabel(day), clockRange(session, event), session.room);
  return (
    <Card
      accent={colors.teal}
      label={`${lead}: ${session.title}, ${facts}${moved ? ', moved' : ''}`}
      onPress={() => goTo(links.session(session.id))}
    >
      <Row>
        <Column gap="none" grow>
          <Text variant="label">{lead}</Text>
          <Text variant="strong" numberOfLines={2}>
            {session.title}
          </Text>
          <Text variant="secondary">{facts}</Text>
        </Column>
        {moved && <Badge tone="warning" label="Moved" />}
        <Icon name="chevron-forward" color={colors.muted} />
      </Row>
    </Card>
  );
}

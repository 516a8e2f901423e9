import type { SessionDemand } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/styles/tokens';
import { seatsTaken, wanted } from '@/utils/demand';
import { counted, formatCount } from '@/utils/format';
import { goTo } from '@/utils/navigate';
import { DemandBar } from './demand-bar';

interface Props {
  session: SessionDemand;
  when: string;
  running: boolean;
  tooSmall: boolean;
  /** A session whose room would do. */
  trade: SessionDemand | undefined;
}

export function DemandCard({ session, when, running, tooSmall, trade }: Props): ReactNode {
  const { id, eventId, title, room, cancelled, waiting, attended } = session;
  const need = tooSmall && `Needs ${counted(wanted(session), 'seat')}`;
  const counts = `${seatsTaken(session)}, ${waiting} waiting, ${attended} attended`;
  return (
    <Card
      label={[title, when, room, cancelled && 'cancelled', counts, need].filter(Boolean).join(', ')}
      onPress={() => goTo(links.roster(eventId, id))}
      accent={tooSmall ? colors.coral : cancelled ? colors.handle : colors.teal}
    >
      <Row>
        <Column gap="none" grow>
          <Text variant="strong">{title}</Text>
          <Text variant="secondary">
            {when} · {room}
          </Text>
        </Column>
        {running && <Badge tone="positive" label="Now" />}
        {cancelled && <Badge tone="alert" label="Cancelled" />}
        <Icon name="chevron-forward" color={colors.muted} />
      </Row>
      {!cancelled && <DemandBar session={session} />}
      {need && (
        <Row wrap>
          <Badge tone="warning" icon="resize-outline" label={need} />
          {trade && (
            <Text variant="secondary" color={colors.caution} style={{ flexShrink: 1 }}>
              Could trade with {trade.room}: {formatCount(trade.reserved)} of its {formatCount(trade.seats ?? 0)} seats
              are taken.
            </Text>
          )}
        </Row>
      )}
    </Card>
  );
}

import type { PersonalAgenda } from '@event-companion/contract';
import { ROOM_CODE_MARGIN_MS } from '@event-companion/contract/shared/codes';
import { links } from '@event-companion/contract/shared/links';
import { dateRange } from '@event-companion/contract/shared/local-time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/stats';
import { Heading, Text } from '@/components/ui/text';
import { useMyRegistration } from '@/hooks/use-registrations';
import { colors } from '@/styles/tokens';
import { attendanceTally } from '@/utils/attendance-tally';
import { dotted, zoneNote } from '@/utils/format';
import { goTo } from '@/utils/navigate';

interface Props {
  agenda: PersonalAgenda;
  now: number;
}

function CertificateProgress({ agenda: { event, entries }, now }: Props): ReactNode {
  const checkedIn = useMyRegistration(event.id)?.status === 'checked_in';
  const needed = event.certificateMinSessions;
  const attended = entries.filter(({ booking }) => booking?.status === 'attended').length;
  const coming = entries.filter(
    ({ session, booking }) =>
      booking?.status === 'reserved' && !session.cancelled && now < Date.parse(session.endsAt) + ROOM_CODE_MARGIN_MS,
  ).length;

  function advice(): string {
    if (attended >= needed)
      return checkedIn ? 'You qualify for a certificate.' : 'A certificate also needs your check-in at the entrance.';
    if (attended + coming >= needed) return "Scan each room's code to earn your certificate.";
    if (now >= Date.parse(event.endsAt)) return 'If you were at more, ask an organizer to mark them.';
    return `Reserve ${needed - attended - coming} more to earn your certificate.`;
  }

  const ink = attended >= needed ? colors.success : colors.teal;
  return (
    <Column gap="xs">
      <Row>
        <Icon name="school-outline" color={ink} />
        <Text variant="control" color={ink} style={styles.shrink}>
          {attendanceTally(attended, needed)} attended
        </Text>
      </Row>
      <ProgressBar label="Progress toward the certificate" fraction={attended / needed} color={ink} />
      <Text variant="secondary">{advice()}</Text>
    </Column>
  );
}

export function EventSummaryCard({ agenda, now }: Props): ReactNode {
  const { event } = agenda;
  const cancelled = event.status === 'cancelled';
  const roomsOpen =
    !cancelled &&
    now >= Date.parse(event.startsAt) - ROOM_CODE_MARGIN_MS &&
    now <= Date.parse(event.endsAt) + ROOM_CODE_MARGIN_MS;
  return (
    <Card outlined>
      <Row>
        <Column gap="none" grow>
          <Heading numberOfLines={2}>{event.title}</Heading>
          <Text variant="secondary">{dotted(dateRange(event, event), zoneNote(event))}</Text>
        </Column>
        {cancelled && <Badge tone="alert" label="Cancelled" />}
        {roomsOpen && (
          <Button icon="scan-outline" label="Scan" spokenLabel="Scan room code" onPress={() => goTo(links.scan)} />
        )}
      </Row>
      {event.certificateMinSessions > 0 && !cancelled && <CertificateProgress agenda={agenda} now={now} />}
    </Card>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });

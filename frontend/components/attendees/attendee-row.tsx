import type { Attendee, Event } from '@event-companion/contract';
import { TYPE_LABELS } from '@event-companion/contract/shared/registration-types';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, layout, radius, space } from '@/styles/tokens';
import { clockOrDay } from '@/utils/door-verdicts';

interface Props {
  attendee: Attendee;
  event: Event;
  now: number;
  onPress: () => void;
}

function statusBadge({ attendee: { status, checkedInAt }, event, now }: Props): BadgeProps {
  if (status === 'cancelled') return { label: 'Cancelled', tone: 'alert' };
  if (checkedInAt) return { label: `In at ${clockOrDay(checkedInAt, event, now)}`, tone: 'positive' };
  return { label: 'Expected', tone: 'neutral' };
}

function spoken(props: Props): string {
  const { name, email, type } = props.attendee;
  return [name, email, TYPE_LABELS[type], statusBadge(props).label].join(', ');
}

export function AttendeeCard(props: Props): ReactNode {
  const { name, email, company, type } = props.attendee;
  return (
    <Card label={spoken(props)} onPress={props.onPress} style={styles.card}>
      <Row wrap>
        <Column gap="none" style={styles.person}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {company ?? email}
          </Text>
        </Column>
        <Column gap="xs" style={styles.badges}>
          <Badge {...statusBadge(props)} />
          {type !== 'general' && <Badge label={TYPE_LABELS[type]} />}
        </Column>
      </Row>
    </Card>
  );
}

const HEADINGS = [
  ['Name', 'text'],
  ['E-mail', 'text'],
  ['Company', 'text'],
  ['Type', 'type'],
  ['Status', 'status'],
] as const;

/** Each line below says its own values, so a screen reader has no use for these. */
export function AttendeeHeadings(): ReactNode {
  return (
    <Row aria-hidden gap="lg" style={styles.headings}>
      {HEADINGS.map(([heading, column]) => (
        <Text key={heading} variant="control" color={colors.onTeal} style={styles[column]}>
          {heading}
        </Text>
      ))}
    </Row>
  );
}

/** One line of the table that a laptop has room for. */
export function AttendeeLine(props: Props): ReactNode {
  const { name, email, company, type } = props.attendee;
  return (
    <Touchable label={spoken(props)} onPress={props.onPress} style={styles.line}>
      <Text variant="control" color={colors.text} numberOfLines={1} style={styles.text}>
        {name}
      </Text>
      <Text variant="secondary" numberOfLines={1} style={styles.text}>
        {email}
      </Text>
      <Text variant="secondary" numberOfLines={1} style={styles.text}>
        {company}
      </Text>
      <Row style={styles.type}>
        {type === 'general' ? (
          <Text variant="secondary">{TYPE_LABELS[type]}</Text>
        ) : (
          <Badge label={TYPE_LABELS[type]} />
        )}
      </Row>
      <Row style={styles.status}>
        <Row grow>
          <Badge {...statusBadge(props)} />
        </Row>
        <Icon name="chevron-forward" color={colors.muted} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
  person: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  badges: { alignItems: 'flex-end', maxWidth: '100%' },
  headings: {
    minHeight: 40,
    paddingHorizontal: space.lg + 1,
    backgroundColor: colors.teal,
    borderTopLeftRadius: radius.row,
    borderTopRightRadius: radius.row,
  },
  line: {
    minHeight: layout.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
  },
  text: { flex: 1 },
  type: { width: 96 },
  status: { width: 200 },
});

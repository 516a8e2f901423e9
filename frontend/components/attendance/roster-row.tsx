import type { RosterEntry } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMark } from '@/hooks/use-attendance';
import { colors, radius, space, tones } from '@/styles/tokens';

type Listed = Pick<RosterEntry, 'name' | 'company'>;

function Who({ person: { name, company } }: { person: Listed }): ReactNode {
  return (
    <>
      <Avatar name={name} size={40} />
      <Column gap="none" grow>
        <Text variant="strong">{name}</Text>
        {company ? (
          <Text variant="secondary" numberOfLines={1}>
            {company}
          </Text>
        ) : null}
      </Column>
    </>
  );
}

/** The whole row is the tick box. */
export function RosterRow({ sessionId, entry }: { sessionId: string; entry: RosterEntry }): ReactNode {
  const mark = useMark(sessionId, entry.id);
  const attended = entry.status === 'attended';
  return (
    <Touchable
      role="checkbox"
      aria-checked={attended}
      label={[entry.name, entry.company].filter(Boolean).join(', ')}
      disabled={mark.busy}
      onPress={() => void mark.run(!attended)}
      style={[styles.row, attended && styles.attended]}
    >
      <Who person={entry} />
      <Icon name={attended ? 'checkbox' : 'square-outline'} size={28} color={attended ? colors.success : colors.teal} />
    </Touchable>
  );
}

export function WaitingRow({ person, position }: { person: Listed; position: number }): ReactNode {
  return (
    <Row gap="md" style={styles.row}>
      <Who person={person} />
      <Badge tone="warning" label={position === 1 ? 'Next' : `No. ${position}`} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  attended: { backgroundColor: tones.positive.fill, borderColor: tones.positive.edge },
});

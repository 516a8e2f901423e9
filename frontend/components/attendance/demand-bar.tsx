import type { SessionDemand } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, radius } from '@/styles/tokens';
import { seatsTaken, wanted } from '@/utils/demand';
import { formatCount } from '@/utils/format';

const FILLS = { attended: colors.teal, reserved: colors.onTealLead, waiting: colors.coral };

function Key({ fill, children }: { fill: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="xs">
      <View style={[styles.dot, { backgroundColor: fill }]} />
      <Text variant="secondary">{children}</Text>
    </Row>
  );
}

/** Attended, reserved and waiting as one bar, with a mark where the seats run out. */
export function DemandBar({ session }: { session: SessionDemand }): ReactNode {
  const { seats, reserved, attended, waiting } = session;
  const whole = Math.max(1, seats ?? 0, wanted(session));
  const share = (count: number) => `${(100 * count) / whole}%` as const;
  return (
    <Column gap="sm">
      {seats !== null && (
        <View aria-hidden>
          <View style={styles.track}>
            <View style={{ width: share(attended), backgroundColor: FILLS.attended }} />
            <View style={{ width: share(reserved - attended), backgroundColor: FILLS.reserved }} />
            <View style={{ width: share(waiting), backgroundColor: FILLS.waiting }} />
          </View>
          {seats < whole && <View style={[styles.limit, { left: share(seats) }]} />}
        </View>
      )}
      <Row wrap style={styles.keys}>
        <Key fill={FILLS.reserved}>{seatsTaken(session)}</Key>
        {waiting > 0 && <Key fill={FILLS.waiting}>{formatCount(waiting)} waiting</Key>}
        <Key fill={FILLS.attended}>{formatCount(attended)} attended</Key>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  limit: { position: 'absolute', top: -3, bottom: -3, width: 2, backgroundColor: colors.text },
  keys: { columnGap: 14, rowGap: 0 },
  dot: { width: 10, height: 10, borderRadius: radius.round },
});

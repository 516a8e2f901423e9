import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/styles/tokens';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';

/** A line such as a date or a place, after its icon. */
export function Fact({ icon, children }: { icon: IconName; children: ReactNode }): ReactNode {
  return (
    <Row>
      <Icon name={icon} size={16} color={colors.muted} />
      <Text variant="secondary" style={styles.text}>
        {children}
      </Text>
    </Row>
  );
}

/** A value under a small capitals label, on a recessed tile. */
export function FactTile({
  label,
  value,
  accent = colors.teal,
}: {
  label: string;
  value: string;
  accent?: string;
}): ReactNode {
  return (
    <View style={[styles.tile, { borderLeftColor: accent }]}>
      <Text variant="label">{label}</Text>
      <Text variant="strong">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tile: { backgroundColor: colors.recessed, borderRadius: radius.tile, borderLeftWidth: 3, padding: space.md, gap: 2 },
});

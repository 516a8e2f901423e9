import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, space } from '@/styles/tokens';
import { formatCount } from '@/utils/format';
import { Row } from './layout';
import { Text } from './text';

/** A dashboard's row of numbers. */
export function StatTiles({ stats }: { stats: { label: string; value: number }[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  // Four that do not fit in a line go two and two, not three and one.
  const flexBasis = stats.length === 4 && width / fontScale < 360 ? '40%' : 76 * fontScale;
  return (
    <Row wrap style={styles.tiles}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          role="group"
          accessible
          aria-label={`${label}: ${formatCount(value)}`}
          style={[styles.tile, { flexBasis }]}
        >
          <Text variant="title">{formatCount(value)}</Text>
          <Text variant="caption" centered>
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

export function ProgressBar({
  label,
  fraction,
  color = colors.teal,
}: {
  label: string;
  fraction: number;
  color?: string;
}): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    // A browser's larger text comes with no font scale, so there the longest word sets the least width.
    minWidth: 'auto',
    maxWidth: '100%',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    backgroundColor: colors.card,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.hairline, overflow: 'hidden' },
  fill: { height: 6 },
});

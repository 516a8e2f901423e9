import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/styles/tokens';
import { formatCount } from '@/utils/format';
import { Card } from './card';
import { Row } from './layout';
import { Heading, Text } from './text';

const HEIGHT = 72;

/** Counts over time. Pass every period, the empty ones too, and at most about 60. */
export function BarChart({ title, bars }: { title: string; bars: { label: string; value: number }[] }): ReactNode {
  const peak = Math.max(0, ...bars.map((bar) => bar.value));
  const ticks = [...new Set([0, Math.floor(bars.length / 2), bars.length - 1])];
  const spoken = bars
    .filter((bar) => bar.value > 0)
    .map((bar) => `${bar.label}: ${bar.value}`)
    .join(', ');
  return (
    <Card>
      <Row style={styles.apart}>
        <Heading variant="label" style={styles.shrink}>
          {title}
        </Heading>
        <Text variant="secondary">{peak > 0 ? `Peak ${formatCount(peak)}` : 'None yet'}</Text>
      </Row>
      {peak > 0 && (
        <>
          <View
            role="img"
            accessible
            aria-label={`${title}. ${spoken}`}
            style={[styles.bars, { gap: bars.length > 24 ? 1 : 6 }]}
          >
            {bars.map((bar, index) => (
              <View key={index} style={styles.slot}>
                <View
                  style={[
                    styles.bar,
                    { height: Math.max(2, (bar.value / peak) * HEIGHT) },
                    bar.value === 0 && styles.empty,
                  ]}
                />
              </View>
            ))}
          </View>
          <Row aria-hidden style={bars.length > 3 ? styles.apart : styles.around}>
            {ticks.map((index) => (
              <Text key={index} variant="secondary" centered style={styles.shrink}>
                {bars[index]?.label}
              </Text>
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  apart: { justifyContent: 'space-between' },
  around: { justifyContent: 'space-around' },
  bars: { flexDirection: 'row', alignItems: 'flex-end', height: HEIGHT },
  slot: { flex: 1, alignItems: 'center' },
  bar: { width: '100%', maxWidth: 56, borderRadius: 4, backgroundColor: colors.tealMid },
  empty: { backgroundColor: colors.hairline },
});

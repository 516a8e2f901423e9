import type { SponsorComparison } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { type Measure, MEASURE_NAMES, MEASURES, TIER_NAMES } from '@event-companion/contract/shared/sponsorship';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useWide } from '@/hooks/use-wide';
import { colors, layout, radius, space } from '@/styles/tokens';
import { formatCount } from '@/utils/format';
import { goTo } from '@/utils/navigate';

function SponsorRow({
  sponsor: { id, name, tier, totals },
  wide,
}: {
  sponsor: SponsorComparison;
  wide: boolean;
}): ReactNode {
  const spoken = MEASURES.map((measure) => `${MEASURE_NAMES[measure]} ${totals[measure]}`).join(', ');
  return (
    <Touchable
      label={`${name}, ${TIER_NAMES[tier]}. ${spoken}`}
      onPress={() => goTo(`${links.sponsor(id)}/results`)}
      style={[styles.row, wide && styles.wideRow]}
    >
      <Row style={wide && styles.name}>
        <Column gap="none" grow>
          <Text variant="strong" color={colors.teal}>
            {name}
          </Text>
        </Column>
        <Text variant="secondary">{TIER_NAMES[tier]}</Text>
        {!wide && <Icon name="chevron-forward" color={colors.muted} />}
      </Row>
      <Row gap="none" grow={wide}>
        {MEASURES.map((measure) => (
          <Text key={measure} centered style={styles.cell}>
            {formatCount(totals[measure])}
          </Text>
        ))}
      </Row>
    </Touchable>
  );
}

/** Every sponsor's totals, by tier until a column's heading is tapped. On a phone the figures go under the name. */
export function ComparisonTable({ sponsors }: { sponsors: SponsorComparison[] }): ReactNode {
  const wide = useWide();
  const [sortedBy, setSortedBy] = useState<Measure>();
  const rows = sortedBy ? [...sponsors].sort((a, b) => b.totals[sortedBy] - a.totals[sortedBy]) : sponsors;
  return (
    <Card style={styles.table}>
      <Row gap="none" style={styles.head}>
        {wide && <View style={styles.name} />}
        {MEASURES.map((measure) => (
          <Touchable
            key={measure}
            role="checkbox"
            aria-checked={measure === sortedBy}
            label={`Sort by ${MEASURE_NAMES[measure]}`}
            onPress={() => setSortedBy(measure === sortedBy ? undefined : measure)}
            style={[styles.cell, styles.heading, measure === sortedBy && styles.sorted]}
          >
            <Text variant="caption" centered>
              {MEASURE_NAMES[measure]}
            </Text>
            {measure === sortedBy && <Icon name="arrow-down" size={12} />}
          </Touchable>
        ))}
      </Row>
      {rows.map((sponsor) => (
        <SponsorRow key={sponsor.id} sponsor={sponsor} wide={wide} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingVertical: space.xs },
  head: { alignItems: 'stretch', paddingBottom: space.xs },
  heading: {
    minHeight: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
  sorted: { backgroundColor: colors.mint },
  row: { paddingVertical: space.md, gap: space.xs, borderTopWidth: 1, borderTopColor: colors.hairline },
  wideRow: { flexDirection: 'row', gap: 0 },
  name: { width: 280, paddingRight: space.md },
  cell: { flex: 1 },
});

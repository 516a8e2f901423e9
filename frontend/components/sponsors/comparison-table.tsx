import type { SponsorComparison } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { type Measure, MEASURE_NAMES, MEASURES, TIER_NAMES } from '@event-companion/contract/shared/sponsorship';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import type { EmptyProps } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Loadable } from '@/hooks/use-api';
import { useWide } from '@/hooks/use-wide';
import { colors, layout, radius, space } from '@/styles/tokens';
import { formatCount } from '@/utils/format';
import { goTo } from '@/utils/navigate';

interface RowProps {
  sponsor: SponsorComparison;
  wide: boolean;
  last: boolean;
}

function SponsorRow({ sponsor: { id, name, tier, totals }, wide, last }: RowProps): ReactNode {
  const spoken = MEASURES.map((measure) => `${MEASURE_NAMES[measure]} ${totals[measure]}`).join(', ');
  return (
    <Touchable
      label={`${name}, ${TIER_NAMES[tier]}. ${spoken}`}
      onPress={() => goTo(`${links.sponsor(id)}/results`)}
      style={[styles.strip, styles.row, wide && styles.wideRow, last && styles.last]}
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

interface Props {
  query: Loadable<SponsorComparison[]>;
  empty: EmptyProps;
  footer: ReactNode;
}

/** Every sponsor's totals, by tier until a column's heading is tapped. On a phone the figures go under the name. */
export function ComparisonTable({ query, empty, footer }: Props): ReactNode {
  const wide = useWide();
  const [sortedBy, setSortedBy] = useState<Measure>();
  const sponsors = query.data ?? [];
  const rows = sortedBy ? [...sponsors].sort((a, b) => b.totals[sortedBy] - a.totals[sortedBy]) : sponsors;
  const head = (
    <Row gap="none" style={[styles.strip, styles.head]}>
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
  );
  return (
    <List
      query={query}
      items={rows}
      keyExtractor={({ id }) => id}
      renderItem={(sponsor, index) => <SponsorRow sponsor={sponsor} wide={wide} last={index === rows.length - 1} />}
      header={rows.length > 0 && head}
      empty={empty}
      footer={footer}
      contentContainerStyle={styles.table}
    />
  );
}

const styles = StyleSheet.create({
  table: { gap: 0 },
  // The head and the rows are slices of one card.
  strip: {
    paddingHorizontal: 14,
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  head: {
    alignItems: 'stretch',
    paddingVertical: space.xs,
    borderTopLeftRadius: radius.row,
    borderTopRightRadius: radius.row,
  },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.row, borderBottomRightRadius: radius.row },
  heading: {
    minHeight: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
  sorted: { backgroundColor: colors.mint },
  row: { paddingVertical: space.md, gap: space.xs },
  wideRow: { flexDirection: 'row', gap: 0 },
  name: { width: 280, paddingRight: space.md },
  cell: { flex: 1 },
});

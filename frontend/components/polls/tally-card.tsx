import type { Tally } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/stats';
import { Heading, Text } from '@/components/ui/text';
import { counted, formatCount } from '@/utils/format';

/** How one question was answered, as bars. */
export function TallyCard({ title, tally: { count, bars, average } }: { title: string; tally: Tally }): ReactNode {
  const rows =
    average === null ? bars : bars.map((bar) => ({ ...bar, label: counted(Number(bar.label), 'star') })).reverse();
  return (
    <Card>
      <Heading level={3} variant="strong">
        {title}
      </Heading>
      <Text variant="secondary">
        {average === null ? '' : `Average ${average.toFixed(1)} of 5 · `}
        {counted(count, bars.length > 0 ? 'answer' : 'written answer')}
      </Text>
      {count > 0 &&
        rows.map((bar) => {
          const figures = `${Math.round((100 * bar.count) / count)}% (${formatCount(bar.count)})`;
          return (
            <Column key={bar.label} gap="xs" role="group" accessible aria-label={`${bar.label}: ${figures}`}>
              <Row>
                <Text style={styles.label}>{bar.label}</Text>
                <Text variant="control">{figures}</Text>
              </Row>
              <View aria-hidden>
                <ProgressBar label={bar.label} fraction={bar.count / count} />
              </View>
            </Column>
          );
        })}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });

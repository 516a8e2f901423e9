import { dayLabel } from '@event-companion/contract/shared/local-time';
import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Segmented } from '@/components/ui/choices';
import { Heading } from '@/components/ui/text';
import { hasRealKeyboard } from '@/services/browser';
import { radius } from '@/styles/tokens';

/** About what one day takes. */
export const DAY_WIDTH = 90;

interface Props {
  days: string[];
  value: string;
  onChange: (day: string) => void;
}

/** The event's days. Where they do not all fit it scrolls, and starts with the chosen one in view. */
export function DayStrip({ days, value, onChange }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  if (days.length === 1) return <Heading style={styles.strip}>{dayLabel(value)}</Heading>;
  const reveal = (width: number): void =>
    scroller.current?.scrollTo({ x: (Math.max(0, days.indexOf(value) - 0.7) * width) / days.length, animated: false });
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={hasRealKeyboard()}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={reveal}
      style={[styles.strip, styles.rounded]}
    >
      <Segmented
        label="Day"
        options={days.map((day) => ({ value: day, label: dayLabel(day, 'short') }))}
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { flex: 1 }, rounded: { borderRadius: radius.sheet } });

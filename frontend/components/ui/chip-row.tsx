import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useWide } from '@/hooks/use-wide';
import { hasRealKeyboard } from '@/services/browser';
import { space } from '@/styles/tokens';

interface Props extends ViewProps {
  /** On a phone, it scrolls through the page's gutters. */
  bleeds?: boolean;
}

/** Chips wrap on a wide screen. On a narrow one they scroll sideways, with a scrollbar where there is a mouse. */
export function ChipRow({ bleeds, style, ...props }: Props): ReactNode {
  if (useWide()) return <View {...props} style={[styles.chips, styles.wraps, style]} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={hasRealKeyboard()}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, bleeds && styles.bleeds]}
    >
      <View {...props} style={[styles.chips, bleeds && styles.gutters, style]} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: space.sm },
  wraps: { flexWrap: 'wrap', flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  bleeds: { marginHorizontal: -space.lg },
  gutters: { paddingHorizontal: space.lg },
});

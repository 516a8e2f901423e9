import { Children, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useWide } from '@/hooks/use-wide';
import { hasRealKeyboard } from '@/services/browser';
import { space } from '@/styles/tokens';

/** More would fill the screen where the row is pinned. */
const MOST_WRAPPED = 12;

interface Props extends ViewProps {
  /** On a phone, it scrolls through the page's gutters. */
  bleeds?: boolean;
}

/** Chips scroll sideways under a finger. For a mouse they wrap, or get a scrollbar where they are many or room is short. */
export function ChipRow({ bleeds, style, ...props }: Props): ReactNode {
  const [wide, mouse] = [useWide(), hasRealKeyboard()];
  if (wide && mouse && Children.count(props.children) <= MOST_WRAPPED)
    return <View {...props} style={[styles.chips, styles.wraps, style]} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={mouse}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, bleeds && !wide && styles.bleeds]}
    >
      <View {...props} style={[styles.chips, bleeds && !wide && styles.gutters, style]} />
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

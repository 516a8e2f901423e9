import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, space } from '@/styles/tokens';

interface Props extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left, and lets its text wrap. */
  grow?: boolean;
}

const gapOf = (gap: Props['gap'] = 'none'): number => (gap === 'none' ? 0 : space[gap]);

export function Column({ gap = 'md', grow, style, ...props }: Props): ReactNode {
  return <View {...props} style={[{ gap: gapOf(gap) }, grow && styles.grow, style]} />;
}

export function Row({ gap = 'sm', grow, wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return <View {...props} style={[styles.row, { gap: gapOf(gap) }, wrap && styles.wrap, grow && styles.grow, style]} />;
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
  divider: { height: 1, backgroundColor: colors.hairline },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/styles/tokens';

export function withUnread(label: string, count: number): string {
  return count > 0 ? `${label}, ${count} unread` : label;
}

/** Sits on the corner of the icon beside it. */
export function UnreadDot({ count }: { count: number }): ReactNode {
  return count > 0 ? <View style={styles.dot} /> : null;
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -2,
    right: -3,
    width: 12,
    height: 12,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.teal,
    backgroundColor: colors.coral,
  },
});

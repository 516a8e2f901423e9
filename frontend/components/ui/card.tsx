import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, shadows, space } from '@/styles/tokens';
import { Touchable } from './touchable';

type Props = {
  children: ReactNode;
  /** A teal outline, for the cards that a screen is about. */
  outlined?: boolean;
  /** The colour of a bar down the left edge. */
  accent?: string;
  style?: StyleProp<ViewStyle>;
} & ({ onPress: () => void; label: string } | { onPress?: undefined; label?: undefined });

/** A card that is itself a button must hold no other button. */
export function Card({ children, outlined, accent, style, onPress, label }: Props): ReactNode {
  const look = [
    styles.card,
    outlined && styles.outlined,
    accent !== undefined && { borderLeftWidth: 4, borderLeftColor: accent },
    style,
  ];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={look}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.hairline,
    padding: 14,
    gap: space.sm,
    boxShadow: shadows.resting,
  },
  outlined: { borderColor: colors.tealMid, borderRadius: radius.panel },
});

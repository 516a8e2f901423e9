import { createContext, type ReactNode, use } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors, layout, radius, space } from '@/styles/tokens';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const LOOKS = {
  main: { fill: colors.teal, edge: colors.teal, ink: colors.onTeal },
  secondary: { fill: colors.card, edge: colors.teal, ink: colors.teal },
  soft: { fill: colors.mint, edge: colors.outline, ink: colors.teal },
  quiet: { fill: 'transparent', edge: 'transparent', ink: colors.teal },
  destructive: { fill: colors.dangerSoft, edge: colors.coral, ink: colors.danger },
  /** Only for the last step of something that cannot be undone. */
  danger: { fill: colors.danger, edge: colors.danger, ink: colors.onTeal },
};

interface ButtonProps {
  label: string;
  /** A fuller name for screen readers, where many buttons share a label. It starts with the label. */
  spokenLabel?: string;
  onPress: () => unknown;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** The tall capsule of footers and sheets. */
  large?: boolean;
  /** Shares a row evenly with its neighbours. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spokenLabel,
  onPress,
  look = 'main',
  icon,
  large,
  grow,
  busy,
  disabled,
  style,
}: ButtonProps): ReactNode {
  const { fill, edge, ink } = LOOKS[look];
  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        large && styles.large,
        grow && styles.grow,
        { backgroundColor: fill, borderColor: edge },
        style,
      ]}
    >
      {icon && !busy && <Icon name={icon} color={ink} />}
      <Text variant={large ? 'heading' : 'control'} color={ink} centered style={[styles.label, busy && styles.hidden]}>
        {label}
      </Text>
      {busy && <ActivityIndicator aria-hidden color={ink} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

/** The colour of icons on the ground around them. The phone's header sets it to white. */
export const Ink = createContext<string>(colors.teal);

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, onPress, color, style, ...props }: IconButtonProps): ReactNode {
  const ink = use(Ink);
  return (
    <Touchable {...props} onPress={() => onPress()} style={[styles.icon, style]}>
      <Icon name={icon} size={24} color={color ?? ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    borderWidth: 1.5,
  },
  large: { minHeight: 52, borderRadius: 30 },
  grow: { flexGrow: 1, flexBasis: 130, paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  icon: {
    width: layout.touch,
    height: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});

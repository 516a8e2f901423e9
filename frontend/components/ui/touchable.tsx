import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'aria-label'> {
  /** What a screen reader calls it. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** React Native Web gives the space bar to buttons alone, but it is how a tick box, switch or radio is worked. */
const pressOnSpace = Platform.OS === 'web' && {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};

/** The base of everything that can be tapped: it has a name, and shows that it is pressed or disabled. */
export function Touchable({ label, role = 'button', style, disabled, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      {...props}
      {...(role !== 'button' && role !== 'link' && !disabled && pressOnSpace)}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.6 } });

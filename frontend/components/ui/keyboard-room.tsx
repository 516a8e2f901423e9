import { type ReactNode, useSyncExternalStore } from 'react';
// eslint-disable-next-line no-restricted-imports -- this is its one use
import { Keyboard, KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';

function onKeyboardChange(listener: () => void): () => void {
  const subscriptions = (['keyboardDidShow', 'keyboardDidHide'] as const).map((name) =>
    Keyboard.addListener(name, listener),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** A view, starting at the top of the window, whose content ends above the keyboard. */
export function KeyboardRoom(props: ViewProps): ReactNode {
  const open = useSyncExternalStore(onKeyboardChange, () => Keyboard.isVisible());
  // Edge to edge, Android reports a closed keyboard as high as both system bars, which would leave a gap.
  return <KeyboardAvoidingView {...props} behavior="padding" enabled={Platform.OS === 'ios' || open} />;
}

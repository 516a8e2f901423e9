import type { ReactNode } from 'react';
import { Modal, StyleSheet, View, type ViewStyle } from 'react-native';
import type { OverlayProps } from './overlay';

export { Fragment as OverlayHost } from 'react';

/** In a browser, Modal stacks, and keeps the keyboard's focus inside. With its own fade, Escape would not work at once. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent onRequestClose={onClose} aria-label={label}>
      <View style={styles.fadeIn}>{children}</View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fadeIn: { flex: 1, animationKeyframes: [{ from: { opacity: 0 } }], animationDuration: '150ms' } as ViewStyle,
});

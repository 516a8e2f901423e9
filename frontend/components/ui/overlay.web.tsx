import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './overlay';

export { Fragment as OverlayHost } from 'react';

/** In a browser, Modal stacks, and keeps the keyboard's focus inside. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent animationType="fade" onRequestClose={onClose} aria-label={label}>
      {children}
    </Modal>
  );
}

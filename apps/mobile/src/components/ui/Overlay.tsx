import { type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

import { type OverlayProps } from './overlayProps';
import { useCloseOnBack } from './useCloseOnBack';

/** Covers the whole screen for as long as it is mounted. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  useCloseOnBack(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

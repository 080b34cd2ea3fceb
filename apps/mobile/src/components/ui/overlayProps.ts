import { type ReactNode } from 'react';

export interface OverlayProps {
  label: string;
  /** Android's back button, the Escape key, or VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

import { type CSSProperties } from 'react';
import { type TextInputProps } from 'react-native';

// The web's TextInput does not know `submitBehavior`, and starts with two rows.
export const SENDS_ON_ENTER = { blurOnSubmit: true, rows: 1 } as TextInputProps;

/** The placeholder stays on one line. */
export function fitToText(text: string): CSSProperties {
  return text ? { fieldSizing: 'content' } : { whiteSpace: 'nowrap', overflow: 'hidden' };
}

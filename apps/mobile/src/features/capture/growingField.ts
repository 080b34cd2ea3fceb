import { type TextInputProps, type TextStyle } from 'react-native';

export const SENDS_ON_ENTER: TextInputProps = { submitBehavior: 'blurAndSubmit' };

/** A phone's field grows with its text by itself. */
export const fitToText: (text: string) => TextStyle | null = () => null;

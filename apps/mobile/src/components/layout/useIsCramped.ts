import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 360;

/** True on the smallest phones, and on any phone with large text. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}

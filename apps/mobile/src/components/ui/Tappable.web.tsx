import { type KeyboardEvent, type ReactNode, type SyntheticEvent } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { motion } from '@/theme';

import { PRESSED_OPACITY, type TappableProps, tappableStyles } from './tappableBase';

const PRESSING_KEYS = ['Enter', ' '];
const MARK = { dataSet: { tappable: true } };

document.head.appendChild(document.createElement('style')).textContent =
  `[data-tappable]:active { opacity: ${PRESSED_OPACITY}; transform: scale(${motion.pressedScale}) }`;

/**
 * The browser shows the press. A Pressable would render again for each hover, focus and touch,
 * all before the tap does anything, so it is kept for what can be held.
 */
export function Tappable({
  onPress,
  onLongPress,
  disabled,
  role = 'button',
  style,
  ...rest
}: TappableProps): ReactNode {
  const look = [tappableStyles.target, style, disabled ? tappableStyles.disabled : styles.enabled];
  const props = { ...rest, role, style: look };
  if (disabled) return <View {...props} aria-disabled tabIndex={-1} />;
  if (onLongPress)
    return <Pressable {...props} {...MARK} onPress={onPress} onLongPress={onLongPress} />;

  const onClick = (event: SyntheticEvent): void => {
    event.stopPropagation();
    onPress?.();
  };
  // A button turns these keys into a click by itself; a tab or a radio does not.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (role === 'button' || !PRESSING_KEYS.includes(event.key)) return;
    event.preventDefault();
    if (!event.repeat) onClick(event);
  };
  return <View {...props} {...MARK} {...{ onClick, onKeyDown }} tabIndex={0} />;
}

const styles = StyleSheet.create({ enabled: { cursor: 'pointer', touchAction: 'manipulation' } });

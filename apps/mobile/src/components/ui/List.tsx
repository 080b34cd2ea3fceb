import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref } from 'react';
import { Platform } from 'react-native';

/** Left alone, it fills the first screen two rows at a time and lays the page out after each pair. */
const WHOLE_SCREEN_AT_ONCE = { initialDrawBatchSize: 30 };
const STAYS_AT_ITS_OFFSET = { disabled: true };
const DRAW_DISTANCE = 100;

interface Props<Item> extends FlashListProps<Item> {
  /** The height of whatever floats over the list's lower edge. */
  coveredAtBottom?: number;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list, set up to open quickly. */
export function List<Item>({ coveredAtBottom, ...props }: Props<Item>): ReactNode {
  // A browser keeps the caret, and whatever has the focus, out of a scroller's padding.
  const padding = Platform.OS === 'web' && { style: { scrollPaddingBottom: coveredAtBottom } };
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAYS_AT_ITS_OFFSET}
      overrideProps={{ ...WHOLE_SCREEN_AT_ONCE, ...padding }}
      drawDistance={DRAW_DISTANCE}
      {...props}
    />
  );
}

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref } from 'react';

/** Left alone, it fills the first screen two rows at a time and lays the page out after each pair. */
const WHOLE_SCREEN_AT_ONCE = { initialDrawBatchSize: 30 };
const STAYS_AT_ITS_OFFSET = { disabled: true };
const DRAW_DISTANCE = 100;

/** A virtualised list, set up to open quickly. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAYS_AT_ITS_OFFSET}
      overrideProps={WHOLE_SCREEN_AT_ONCE}
      drawDistance={DRAW_DISTANCE}
      {...props}
    />
  );
}

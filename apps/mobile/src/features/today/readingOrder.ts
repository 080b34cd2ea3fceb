import { type FlashListRef } from '@shopify/flash-list';
import { type RefObject } from 'react';

/** Gives the function to call after each of the list's commits. A phone reads cells by position. */
export const useReadingOrder: <Item>(
  list: RefObject<FlashListRef<Item> | null>,
) => (() => void) | undefined = () => undefined;

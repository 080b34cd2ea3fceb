import { type FlashListRef } from '@shopify/flash-list';
import { type RefObject } from 'react';

// A phone reads cells by their position, so it needs neither of these.

/** The props by which a cell tells its place in the list. */
export const placeMark: (index: number) => object = () => ({});

/** Gives the function to call after each of the list's commits. */
export const useReadingOrder: <Item>(
  list: RefObject<FlashListRef<Item> | null>,
) => (() => void) | undefined = () => undefined;

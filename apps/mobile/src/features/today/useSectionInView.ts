import { type TodayGroup } from '@baton/domain';
import { type FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { spacing } from '@/theme';

import { type ListItem, type SectionName } from './listItems';

interface SectionInView {
  section: SectionName;
  jumpTo: (group: TodayGroup) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Which section the list is scrolled to, and the way to another. */
export function useSectionInView(list: RefObject<FlashListRef<ListItem> | null>): SectionInView {
  const [section, setSection] = useState<SectionName>('startNow');
  const lastOffset = useRef(0);
  const lastJump = useRef<TodayGroup>(undefined);

  const jumpTo = (group: TodayGroup): void => {
    const index = list.current?.props.data?.findIndex((item) => item.section === group) ?? -1;
    if (index < 0) return;
    lastJump.current = group;
    setSection(group);
    if (index === 0) return list.current?.scrollToTop();
    // Scrolling to an index measures the rows on the way, but goes by their estimated heights and
    // never into the list's footer, so it can fall short.
    void list.current?.scrollToIndex({ index }).then(() => {
      const offset = list.current?.getLayout(index)?.y ?? 0;
      list.current?.scrollToOffset({ offset, skipFirstItemOffset: false });
    });
  };

  const onScroll: SectionInView['onScroll'] = ({ nativeEvent }) => {
    const {
      contentOffset: { y },
      contentSize,
      layoutMeasurement,
    } = nativeEvent;
    const topmost = list.current?.props.data?.[list.current.getFirstVisibleIndex() + 1]?.section;
    if (y < lastOffset.current || topmost === lastJump.current) lastJump.current = undefined;
    lastOffset.current = y;
    // The last groups are often too short to reach the top.
    const isAtEnd = y > 0 && y + layoutMeasurement.height >= contentSize.height - spacing.lg;
    setSection(isAtEnd || !topmost ? (lastJump.current ?? 'needsDecision') : topmost);
  };

  return { section, jumpTo, onScroll };
}

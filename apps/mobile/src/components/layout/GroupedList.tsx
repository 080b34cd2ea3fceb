import { type ReactElement, type ReactNode } from 'react';

import { GroupCell, List } from '@/components/ui';
import { spacing } from '@/theme';

import { useBottomInset } from './insets';

interface Props<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
  empty?: ReactElement;
  footer?: ReactElement;
  tab?: boolean;
}

/** A Group of any length, for a Screen in list mode. */
export function GroupedList<Item extends { id: string }>({
  items,
  renderRow,
  empty,
  footer,
  tab = false,
}: Props<Item>): ReactNode {
  const paddingBottom = useBottomInset(tab);
  return (
    <List
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <GroupCell index={index} count={items.length}>
          {renderRow(item)}
        </GroupCell>
      )}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom,
      }}
    />
  );
}

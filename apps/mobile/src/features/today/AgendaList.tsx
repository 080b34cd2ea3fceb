import { type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type RefObject, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PullToRefresh, useBottomInset } from '@/components/layout';
import { List } from '@/components/ui';
import { refresh, useAppDispatch } from '@/data';
import { spacing, useTheme } from '@/theme';

import { CardSlice, type SliceHandlers } from './CardSlice';
import { type ListItem } from './listItems';
import { MovingCell, ShownItems } from './MovingCell';
import { PaintedState } from './PaintedState';
import { useReadingOrder } from './readingOrder';

/** Each cell beyond the screen's edge has to be moved too when a row leaves. */
const DRAW_DISTANCE = 200;

const keyOf = ({ key }: ListItem): string => key;
// A task keeps its cell from group to group, which lets it glide there.
const typeOf = ({ kind }: ListItem): string => kind;

interface Props extends SliceHandlers {
  list: RefObject<FlashListRef<ListItem> | null>;
  items: ListItem[];
  header: ReactElement;
  footer: ReactNode;
  onScroll: FlashListProps<ListItem>['onScroll'];
}

export function AgendaList({
  list,
  items,
  header,
  footer,
  onScroll,
  onFold,
  onAct,
  onMoveOverdue,
}: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const bottomInset = useBottomInset(true);
  const [firstItems] = useState(items);
  const keepReadingOrder = useReadingOrder(list);
  const page = { backgroundColor: colors.page };
  return (
    <ShownItems value={{ items, hasChanged: items !== firstItems }}>
      <PaintedState>
        <List
          ref={list}
          testID="today-list"
          data={items}
          drawDistance={DRAW_DISTANCE}
          keyExtractor={keyOf}
          getItemType={typeOf}
          renderItem={({ item }) => (
            <CardSlice item={item} onFold={onFold} onAct={onAct} onMoveOverdue={onMoveOverdue} />
          )}
          CellRendererComponent={MovingCell}
          contentContainerStyle={[styles.cards, { backgroundColor: colors.card }]}
          ListHeaderComponent={<View style={[styles.header, page]}>{header}</View>}
          ListFooterComponent={<View style={[page, { paddingBottom: bottomInset }]}>{footer}</View>}
          coveredAtBottom={bottomInset}
          automaticallyAdjustKeyboardInsets
          refreshControl={<PullToRefresh onRefresh={() => dispatch(refresh())} />}
          onScroll={onScroll}
          onCommitLayoutEffect={keepReadingOrder}
        />
      </PaintedState>
    </ShownItems>
  );
}

const styles = StyleSheet.create({
  cards: { marginHorizontal: spacing.lg },
  header: { gap: spacing.xs, paddingBottom: spacing.xs },
});

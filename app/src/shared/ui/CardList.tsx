import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { BREAKPOINTS, useLayout } from './use-layout';
import { useReadingOrder } from './use-reading-order';

const PAGE_PADDING = 16;

const usualColumns = (width: number) => (width < BREAKPOINTS.medium ? 1 : width < BREAKPOINTS.roomy ? 2 : 3);

type CardListProps<Item> = Omit<FlashListProps<Item>, 'renderItem' | 'numColumns' | 'contentContainerStyle'> & {
  renderItem: (item: Item, index: number) => ReactElement;
  keyExtractor: (item: Item) => string;
  /** A number, or a function of the list's own width. By default 1, 2 from 600 and 3 from 1,180. */
  columns?: number | ((width: number) => number);
  gap?: number;
  /** Room above the first row. */
  topSpace?: number;
  /** Room under the last row, for a floating button or a pinned bar. */
  endSpace?: number;
  ref?: Ref<FlashListRef<Item>>;
};

function Cell({ index, padding, children }: PropsWithChildren<{ index: number; padding: number }>) {
  const ref = useReadingOrder(index);
  return (
    <View ref={ref} className="grow" style={{ padding }}>
      {children}
    </View>
  );
}

/** The app's one list: virtualised cards in as many columns as the width it is given holds. */
export function CardList<Item>(props: CardListProps<Item>) {
  const { renderItem, columns = usualColumns, gap = 8, topSpace = gap, endSpace = 12, ...list } = props;
  const window = useLayout();
  const [measured, setMeasured] = useState<number>();
  const count = typeof columns === 'number' ? columns : columns(measured ?? window.width);
  const edges = { paddingHorizontal: gap / 2 };

  return (
    // A screen that is hidden under another measures 0 on the web.
    <View className="flex-1" onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasured(layout.width)}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        // Otherwise a new first row would land above the top, out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponentStyle={edges}
        ListFooterComponentStyle={edges}
        {...list}
        numColumns={count}
        contentContainerStyle={{
          paddingHorizontal: PAGE_PADDING - gap / 2,
          paddingTop: topSpace - gap / 2,
          paddingBottom: endSpace,
        }}
        renderItem={({ item, index }) => (
          <Cell index={index} padding={gap / 2}>
            {renderItem(item, index)}
          </Cell>
        )}
      />
    </View>
  );
}

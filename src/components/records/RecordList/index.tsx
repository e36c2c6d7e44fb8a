import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';

interface Props<T> extends Pick<
  FlashListProps<T>,
  'extraData' | 'getItemType' | 'initialScrollIndex' | 'onScroll' | 'onEndReached'
> {
  items: readonly T[];
  keyOf: (item: T) => string;
  renderItem: (item: T, index: number) => ReactElement;
  /** Scrolls away with the list. */
  header?: ReactElement | null;
  empty?: ReactElement | null;
  /** Between rows. */
  gap?: number;
  ref?: Ref<FlashListRef<T>>;
}

// A search or a new first row should show the top of the list, not hold on to the old rows.
const FREE_SCROLL = { disabled: true };

/** A virtualised list with the screen's gutters, and room below for the floating add button. */
export function RecordList<T>({
  items,
  keyOf,
  renderItem,
  header,
  empty,
  gap = size.gap,
  ...list
}: Props<T>): ReactElement {
  return (
    <FlashList
      {...list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={FREE_SCROLL}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: size.gutter, paddingBottom: size.control + size.gutter },
  header: { paddingBottom: size.gap, gap: size.gap },
});

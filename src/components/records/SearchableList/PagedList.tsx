import { type ComponentProps, type ReactElement, useMemo, useState } from 'react';

import { RecordList } from '@/components/records/RecordList';

const PAGE_ROWS = 1000;

/**
 * A virtualised list still lays out every row that it is given, which takes too long for tens of thousands.
 * So it is given those near where it starts, and more as the user scrolls to either end of them.
 */
export function PagedList<T>({
  items,
  initialScrollIndex,
  ...list
}: ComponentProps<typeof RecordList<T>>): ReactElement {
  const [topRow, setTopRow] = useState(initialScrollIndex ?? 0);
  const [end, setEnd] = useState(topRow + PAGE_ROWS);
  // The list may have shrunk since.
  const start = topRow - PAGE_ROWS < items.length ? Math.max(0, topRow - PAGE_ROWS) : 0;
  const rows = useMemo(() => items.slice(start, end), [items, start, end]);
  return (
    <RecordList
      {...list}
      key={start}
      items={rows}
      initialScrollIndex={topRow > 0 && topRow < items.length ? topRow - start : undefined}
      onScroll={({ nativeEvent }) => start > 0 && nativeEvent.contentOffset.y <= 0 && setTopRow(start)}
      onEndReached={() => end < items.length && setEnd(end + rows.length)}
    />
  );
}

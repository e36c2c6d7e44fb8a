import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { RecordList } from '@/components/RecordList';
import { SearchField } from '@/components/SearchField';
import type { NameSearch } from '@/hooks/useNameSearch';

interface Props<T> {
  search: NameSearch<T>;
  /** How many records there are, before the search. */
  total: number;
  /** Singular, such as "point". */
  noun: string;
  renderItem: (record: T) => ReactElement;
  /** Shown while there are no records at all. */
  empty: ReactElement;
  /** Drawn at the end of the line that counts the records. */
  tools?: ReactNode;
  extraData?: unknown;
}

interface Seen<T> extends Pick<NameSearch<T>, 'matches' | 'query'> {
  total: number;
  added: { id: string; index: number } | null;
}

const ROWS_ABOVE_ADDED = 2;

/** A tab's list: a search field, a count and the cards. */
export function SearchableList<T extends { id: string }>({
  search,
  total,
  noun,
  renderItem,
  empty,
  tools,
  extraData,
}: Props<T>): ReactElement {
  const { text, setText, query, matches } = search;
  const [seen, setSeen] = useState<Seen<T>>({ total, matches, query, added: null });
  if (seen.matches !== matches) {
    // A new record usually sorts last, far out of sight, so the list starts again at it.
    const grew = total === seen.total + 1 && matches.length === seen.matches.length + 1;
    const index = grew ? matches.findIndex((record, at) => record.id !== seen.matches[at]?.id) : -1;
    const earlier = query === seen.query && total > 0 ? seen.added : null;
    setSeen({ total, matches, query, added: grew ? { id: matches[index].id, index } : earlier });
  }

  if (total === 0) return <View style={styles.top}>{empty}</View>;
  const counted = `${total} ${noun}${total === 1 ? '' : 's'}`;
  return (
    <>
      <View style={styles.top}>
        <SearchField label={`Search ${noun}s`} value={text} onChangeText={setText} />
        <View style={styles.count}>
          <AppText variant="label" tone="label" aria-live="polite">
            {query ? `${matches.length} of ${counted}` : counted}
          </AppText>
          {tools}
        </View>
      </View>
      <RecordList
        key={`${query} ${seen.added?.id}`}
        initialScrollIndex={seen.added && Math.max(0, seen.added.index - ROWS_ABOVE_ADDED)}
        items={matches}
        keyOf={(record) => record.id}
        renderItem={renderItem}
        extraData={extraData}
        empty={
          query ? (
            <EmptyState icon="search" message={`No ${noun} matches “${query}”. Try fewer words.`} />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: size.gutter, paddingTop: 4 },
  count: {
    minHeight: size.smallControl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

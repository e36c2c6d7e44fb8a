import type { ReactElement, ReactNode } from 'react';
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
  if (total === 0) return <View style={styles.top}>{empty}</View>;
  const { text, setText, query, matches } = search;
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
        key={query}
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

import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { EmptyState } from '@/components/controls/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import type { NameSearch } from '@/hooks/project/useNameSearch';
import { counted, countText } from '@/util/wording';

import { PagedList } from './PagedList';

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
  besideSearch?: ReactNode;
  /** Lists only some of the matches. */
  part?: Part<T>;
  extraData?: unknown;
}

interface Part<T> {
  /** A new value scrolls the list back to its top. */
  name: string;
  rows: readonly T[];
  /** Above the rows: what has been left out. */
  note: ReactElement | null;
  /** Where there are matches, but none in this part. */
  empty: ReactElement | null;
}

interface Seen<T> {
  matches: readonly T[];
  listing: string;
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
  besideSearch,
  part,
  extraData,
}: Props<T>): ReactElement {
  const { text, setText, query } = search;
  const matches = part?.rows ?? search.matches;
  const listing = `${part?.name} ${query}`;
  const [seen, setSeen] = useState<Seen<T>>({ total, matches, listing, added: null });
  if (seen.matches !== matches || seen.listing !== listing) {
    // A new record usually sorts last, far out of sight, so the list jumps to it.
    const grew = total > seen.total && matches.length - seen.matches.length === total - seen.total;
    const index = grew ? matches.findIndex((record, at) => record.id !== seen.matches[at]?.id) : -1;
    const earlier = listing === seen.listing && total > 0 ? seen.added : null;
    setSeen({ total, matches, listing, added: grew ? { id: matches[index].id, index } : earlier });
  }

  if (total === 0) return <View style={styles.top}>{empty}</View>;
  return (
    <>
      <View style={styles.top}>
        <View style={styles.search}>
          <View style={styles.fill}>
            <SearchField label={`Search ${noun}s`} value={text} onChangeText={setText} />
          </View>
          {besideSearch}
        </View>
        <View style={styles.count}>
          <AppText
            variant="label"
            tone="label"
            aria-live="polite"
            maxFontSizeMultiplier={1.2}
            style={styles.fill}
          >
            {query || matches.length < total
              ? `${countText(matches.length)} of ${counted(total, noun)}`
              : counted(total, noun)}
          </AppText>
          {tools}
        </View>
      </View>
      <PagedList
        key={`${listing} ${seen.added?.id}`}
        initialScrollIndex={seen.added && Math.max(0, seen.added.index - ROWS_ABOVE_ADDED)}
        items={matches}
        keyOf={(record) => record.id}
        renderItem={renderItem}
        extraData={extraData}
        header={part?.note}
        empty={
          search.matches.length === 0 ? (
            <EmptyState icon="search" message={`No ${noun} matches “${query}”. Try fewer words.`} />
          ) : (
            part?.empty
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: size.gutter, paddingTop: 4 },
  search: { flexDirection: 'row', gap: 8 },
  fill: { flex: 1 },
  count: {
    minHeight: size.smallControl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

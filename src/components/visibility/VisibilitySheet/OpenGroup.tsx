import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { WordAction } from '@/components/controls/WordAction';
import { SearchField } from '@/components/form/SearchField';
import { useChangeVisibility, useVisibility } from '@/hooks/visibility/useShownSet';
import { wordMatcher } from '@/util/search';
import { valueColor } from '@/visibility/colouring/valueColor';
import type { Group } from '@/visibility/groups';
import type { GroupRow, ShownSet } from '@/visibility/shownSet';
import { shareText } from '@/visibility/wording';

import { AnyOrAll } from './AnyOrAll';
import { SheetTool } from './SheetTool';

const MOST_ROWS_WITHOUT_SEARCH = 8;
const STAY_AT_TOP = { disabled: true };

interface Props {
  shownSet: ShownSet;
  group: Group;
}

/** An unfolded panel. It takes the whole body of the sheet, and its heading stays above the rows. */
export function OpenGroup({ shownSet, group, onFold }: Props & { onFold: () => void }): ReactElement {
  const change = useChangeVisibility();
  const [query, setQuery] = useState('');
  const rows = shownSet.rowsOf(group);
  const matches = wordMatcher(query);
  const { kind } = shownSet;
  const choice = shownSet.choices.groups[group.key];
  const colored = useVisibility().view.drawing[kind].colorBy === group.key;
  const turnAll = (on: boolean): void => change({ type: 'wholeGroup', kind, group, on });
  return (
    <>
      <View style={styles.heading}>
        <Tappable aria-label={group.title} aria-expanded onPress={onFold} style={styles.fold}>
          <Icon name="chevron-up" />
          <AppText variant="cardTitle" numberOfLines={1} style={styles.fill}>
            {group.title}
          </AppText>
        </Tappable>
        <SheetTool
          icon={colored ? 'color-palette' : 'color-palette-outline'}
          word="Colour"
          name={`Colour by ${group.title}`}
          checked={colored}
          onPress={() => change({ type: 'colorBy', kind, group: colored ? null : group })}
        />
        <WordAction label="All" accessibleName="All on" disabled={!choice} onPress={() => turnAll(true)} />
        <WordAction
          label="None"
          accessibleName="None on"
          disabled={choice?.values.length === 0}
          onPress={() => turnAll(false)}
        />
      </View>
      <FlashList
        data={rows.filter((row) => matches(row.label))}
        keyExtractor={(row) => `=${row.value}`}
        renderItem={({ item }) => <ValueRow shownSet={shownSet} group={group} row={item} colored={colored} />}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={STAY_AT_TOP}
        ListHeaderComponent={
          rows.length > MOST_ROWS_WITHOUT_SEARCH || query ? (
            <View style={styles.search}>
              <SearchField
                label={`Search ${group.title.toLowerCase()}`}
                value={query}
                onChangeText={setQuery}
              />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <AppText tone="label" style={styles.empty}>
            {query ? `Nothing matches “${query}”. Try fewer letters.` : 'Values appear here as you log them.'}
          </AppText>
        }
      />
      <AnyOrAll shownSet={shownSet} group={group} />
    </>
  );
}

function ValueRow({
  shownSet: { kind, reach },
  group,
  row,
  colored,
}: Props & { row: GroupRow; colored: boolean }): ReactElement {
  const change = useChangeVisibility();
  const { value, label, on } = row;
  return (
    <View style={styles.row}>
      <Tappable
        role="switch"
        aria-label={label}
        aria-checked={on}
        accessibilityHint={`${row.shownCount} of ${row.total} shown`}
        onPress={() => change({ type: 'value', kind, group, value, on: !on })}
        style={styles.eye}
      >
        <Icon name={on ? 'eye' : 'eye-off-outline'} tone={on ? 'accent' : 'warning'} />
        {colored && (
          <View
            testID="swatch"
            style={[styles.swatch, { backgroundColor: valueColor(group, value, reach.source) }]}
          />
        )}
        <AppText tone={on ? 'text' : 'label'} numberOfLines={2} style={styles.fill}>
          {label}
        </AppText>
        <AppText variant="label" tone="label">
          {shareText(row)}
        </AppText>
      </Tappable>
      <WordAction
        label="Only"
        accessibleName={`Only ${label}`}
        onPress={() => change({ type: 'onlyValue', kind, group, value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: 6, flexDirection: 'row', borderBottomWidth: 2, borderColor: palette.card },
  fold: { flex: 1, paddingLeft: 16, flexDirection: 'row', alignItems: 'center', gap: 6 },
  search: { paddingHorizontal: size.gap, paddingTop: 6 },
  row: { paddingRight: 6, flexDirection: 'row', borderBottomWidth: 1, borderColor: palette.card },
  eye: {
    flex: 1,
    minHeight: 50,
    paddingLeft: 16,
    paddingRight: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: size.gap,
  },
  swatch: { width: 20, height: 20, borderRadius: 10, borderWidth: 2, borderColor: palette.text },
  empty: { padding: size.gutter, textAlign: 'center' },
  fill: { flex: 1 },
});

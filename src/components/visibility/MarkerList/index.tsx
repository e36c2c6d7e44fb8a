import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { AddButton } from '@/components/controls/AddButton';
import { AppText } from '@/components/controls/AppText';
import { Banner } from '@/components/controls/Banner';
import { EmptyState } from '@/components/controls/EmptyState';
import { Icon } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { WordAction } from '@/components/controls/WordAction';
import { SearchableList } from '@/components/records/SearchableList';
import { HiddenAmong } from '@/components/visibility/HiddenAmong';
import { SelectionBar } from '@/components/visibility/SelectionBar';
import { VisibilityChip } from '@/components/visibility/VisibilityChip';
import { VisibilitySheet } from '@/components/visibility/VisibilitySheet';
import { useSearch } from '@/hooks/project/useNameSearch';
import { usePreparedLogs } from '@/hooks/visibility/usePreparedLogs';
import { useShownSet } from '@/hooks/visibility/useShownSet';
import type { Stored } from '@/records/register';
import { counted, countText } from '@/util/wording';
import { searchMarkers } from '@/visibility/markerSearch';
import { MARKER_NOUNS } from '@/visibility/outcome';
import type { Marker, MarkerKind } from '@/visibility/view';

import { QueryContext, SelectionContext } from './MarkerCard';
import { type Scope, ScopeSwitch } from './ScopeSwitch';
import { useSelection } from './useSelection';

interface Props<K extends MarkerKind> {
  kind: K;
  /** Draws a MarkerCard. */
  renderItem: (marker: Stored<K>) => ReactElement;
  empty: ReactElement;
  onAdd: () => void;
}

const idsOf = (markers: readonly Marker[]): string[] => markers.map(({ id }) => id);

/** The Points and Drillholes tabs. Hidden records stay in the list, unless its switch says otherwise. */
export function MarkerList<K extends MarkerKind>({ kind, renderItem, empty, onAdd }: Props<K>): ReactElement {
  const shownSet = useShownSet(kind);
  const { markerIndex } = shownSet;
  const search = useSearch(useCallback((words) => searchMarkers(markerIndex, words), [markerIndex]));
  usePreparedLogs(kind);
  const selection = useSelection();
  const [scope, setScope] = useState<Scope>('All');
  const [sheetOpen, setSheetOpen] = useState(false);
  const noun = MARKER_NOUNS[kind];
  const { matches, query } = search;

  // A new record is usually shown, and must not seem lost because only the hidden ones are listed.
  const [total, setTotal] = useState(shownSet.total);
  if (total !== shownSet.total) {
    setTotal(shownSet.total);
    if (shownSet.total > total && scope === 'Hidden') setScope('All');
  }

  const rows = useMemo(
    () =>
      scope === 'All' ? matches : matches.filter(({ id }) => shownSet.isShown(id) === (scope === 'Shown')),
    [matches, scope, shownSet],
  );
  const unlistedMatches = query ? matches.length - rows.length : 0;
  const listAll = (): void => setScope('All');

  function unlistedNotice(): ReactElement {
    if (scope === 'Shown') return <HiddenAmong ids={idsOf(matches)} where="that match" />;
    const message = `${counted(unlistedMatches, `matching ${noun} is`, `matching ${noun}s are`)} shown, so not listed here`;
    return <Banner icon="eye" message={message} action={{ label: 'List all', onPress: listAll }} />;
  }

  function noRows(): ReactElement {
    const message =
      scope === 'Shown'
        ? `Every ${noun} is hidden. None is lost.`
        : `No ${noun} is hidden. Tap a row’s eye to hide it, or hold a row to select many.`;
    return (
      <EmptyState icon={scope === 'Shown' ? 'eye-off-outline' : 'eye-outline'} message={message}>
        <ActionButton kind="secondary" label="List all" onPress={listAll} />
      </EmptyState>
    );
  }

  function openSheet(): void {
    Keyboard.dismiss();
    selection.clear();
    setSheetOpen(true);
  }

  return (
    <>
      <SelectionContext value={selection}>
        <QueryContext value={query}>
          <SearchableList
            search={search}
            total={shownSet.total}
            noun={noun}
            renderItem={(marker) => renderItem(marker as Stored<K>)}
            empty={empty}
            part={{
              name: scope,
              rows,
              note: unlistedMatches > 0 ? unlistedNotice() : null,
              empty: query ? null : noRows(),
            }}
            tools={<ScopeSwitch value={scope} onChange={setScope} />}
            besideSearch={
              <Tappable
                aria-label="Visibility"
                aria-expanded={sheetOpen}
                onPress={openSheet}
                style={styles.opener}
              >
                <Icon name="eye" size={22} tone="accent" />
                <AppText variant="meta" maxFontSizeMultiplier={1.2}>
                  Visibility
                </AppText>
              </Tappable>
            }
          />
        </QueryContext>
      </SelectionContext>
      {selection.ids ? (
        <SelectionBar kind={kind} ids={[...selection.ids]} onDone={selection.clear}>
          <WordAction
            label={`Select all ${countText(rows.length)}`}
            disabled={rows.every(({ id }) => selection.ids?.has(id))}
            onPress={() => selection.select(idsOf(rows))}
          />
        </SelectionBar>
      ) : (
        <>
          <View style={styles.chip}>
            <VisibilityChip kind={kind} />
          </View>
          <AddButton label={`New ${noun}`} onPress={onAdd} />
          <VisibilitySheet kind={kind} visible={sheetOpen} onClose={() => setSheetOpen(false)} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  opener: {
    paddingHorizontal: 10,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: size.radius,
    backgroundColor: palette.card,
  },
  // Beside the add button, in the space that the list already leaves for it.
  chip: {
    position: 'absolute',
    left: size.gutter,
    right: size.gutter + size.control + 8,
    bottom: 22,
    pointerEvents: 'box-none',
  },
});

import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText, MaxTextScale } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { useChangeVisibility, useVisibility } from '@/hooks/visibility/useShownSet';
import { useShownSets } from '@/hooks/visibility/useShownSets';
import { undoVisibility } from '@/state/shownSets';
import { store } from '@/state/store';
import { countText } from '@/util/wording';
import type { MarkerKind, Visibility } from '@/visibility/view';

const UNDO_OFFER_MS = 15_000;

/** On a list it leaves the other kind alone, and says so. */
const SHOW_ALL_OF = { point: 'Show all points', hole: 'Show all holes' };

/** "28 of 40 shown", with Show all and then its Undo. It counts both kinds where none is given. */
export function VisibilityChip({ kind }: { kind?: MarkerKind }): ReactElement | null {
  const shownSets = Object.values(useShownSets()).filter((shownSet) => !kind || shownSet.kind === kind);
  const change = useChangeVisibility();
  const visibility = useVisibility();
  const [afterShowAll, setAfterShowAll] = useState<Visibility | null>(null);
  useEffect(() => {
    if (!afterShowAll) return;
    const timer = setTimeout(() => setAfterShowAll(null), UNDO_OFFER_MS);
    return () => clearTimeout(timer);
  }, [afterShowAll]);

  const shown = shownSets.reduce((sum, shownSet) => sum + shownSet.shownCount, 0);
  const total = shownSets.reduce((sum, shownSet) => sum + shownSet.total, 0);
  const hiding = shown < total;
  if (!hiding && afterShowAll !== visibility) return null;

  function showAll(): void {
    change({ type: 'showAll', kind });
    setAfterShowAll(store.getState().visibility.present);
  }

  return (
    <MaxTextScale value={1.2}>
      <View style={[styles.chip, hiding && styles.hiding, kind && styles.onList]}>
        <Icon name={hiding ? 'eye-off' : 'eye'} size={16} tone={hiding ? 'warning' : 'accent'} />
        <AppText variant="label" aria-live="polite" style={styles.count}>
          {hiding ? `${countText(shown)} of ${countText(total)} shown` : `All ${countText(total)} shown`}
        </AppText>
        <Tappable onPress={hiding ? showAll : undoVisibility} style={styles.action}>
          <AppText variant={kind ? 'label' : 'strong'} tone="accent">
            {hiding ? (kind ? SHOW_ALL_OF[kind] : 'Show all') : 'Undo'}
          </AppText>
        </Tappable>
      </View>
    </MaxTextScale>
  );
}

const styles = StyleSheet.create({
  chip: {
    // Long counts take two lines, and leave room for the saved view beside it.
    maxWidth: 226,
    alignSelf: 'flex-start',
    paddingLeft: size.gap,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: size.dialogRadius,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.bar,
  },
  onList: { maxWidth: '100%' },
  hiding: { borderColor: palette.warning },
  count: { flexShrink: 1, marginLeft: 6 },
  action: { minHeight: size.smallControl, paddingHorizontal: size.gap, justifyContent: 'center' },
});

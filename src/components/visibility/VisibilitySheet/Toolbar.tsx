import sameContent from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { IconAction } from '@/components/controls/IconAction';
import { useAppState } from '@/hooks/useAppState';
import { useChangeVisibility } from '@/hooks/visibility/useShownSet';
import { notify } from '@/state/notify';
import { redoVisibility, undoVisibility } from '@/state/shownSets';
import { store } from '@/state/store';
import { NOTHING_HIDDEN } from '@/visibility/view';
import { savedViewsChange } from '@/visibility/wording';

import { SheetTool } from './SheetTool';

interface Props {
  tall: boolean;
  onTall: (tall: boolean) => void;
  onZoom?: () => void;
  onClose: () => void;
}

/** At the bottom, so that it stays within reach at any sheet height. */
export function Toolbar({ tall, onTall, onZoom, onClose }: Props): ReactElement {
  const change = useChangeVisibility();
  const { present, past, future } = useAppState((state) => state.visibility);
  const untouched = Object.values(present.view.choices).every((choices) =>
    sameContent(choices, NOTHING_HIDDEN),
  );

  function step(take: () => void): void {
    const before = store.getState().visibility.present;
    take();
    const message = savedViewsChange(before.savedViews, store.getState().visibility.present.savedViews);
    if (message) notify.info(message);
  }

  return (
    <View style={styles.bar}>
      <SheetTool
        icon="arrow-undo"
        word="Undo"
        repeatable
        disabled={past.length === 0}
        onPress={() => step(undoVisibility)}
      />
      <SheetTool
        icon="arrow-redo"
        word="Redo"
        repeatable
        disabled={future.length === 0}
        onPress={() => step(redoVisibility)}
      />
      <SheetTool
        icon="eye"
        word="Show all"
        disabled={untouched}
        onPress={() => change({ type: 'showAll' })}
      />
      <View style={styles.gap} />
      {onZoom && <SheetTool icon="scan" word="Zoom" name="Zoom to shown" onPress={onZoom} />}
      <SheetTool
        icon={tall ? 'chevron-down' : 'chevron-up'}
        word={tall ? 'Shorter' : 'Taller'}
        name={tall ? 'Make the sheet shorter' : 'Make the sheet taller'}
        onPress={() => onTall(!tall)}
      />
      <IconAction icon="close" label="Close" filled onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: 3,
    paddingLeft: 6,
    paddingRight: size.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    backgroundColor: palette.cardMuted,
  },
  gap: { flex: 1 },
});

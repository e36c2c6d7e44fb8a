import sameContent from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { IconAction } from '@/components/controls/IconAction';
import { WordAction } from '@/components/controls/WordAction';
import { useAppState } from '@/hooks/useAppState';
import { useChangeVisibility, useVisibility } from '@/hooks/visibility/useShownSet';
import { undoVisibility } from '@/state/shownSets';
import { NOTHING_HIDDEN } from '@/visibility/view';

interface Props {
  tall: boolean;
  onTall: (tall: boolean) => void;
  onZoom?: () => void;
  onClose: () => void;
}

/** On a narrower screen the icons are left out, so that the labels fit. */
const MIN_WIDTH_FOR_ICONS = 350;

/** At the bottom, so that it stays within reach at any sheet height. */
export function Toolbar({ tall, onTall, onZoom, onClose }: Props): ReactElement {
  const change = useChangeVisibility();
  const { width, fontScale } = useWindowDimensions();
  const showsIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  const canUndo = useAppState((state) => state.visibility.past.length > 0);
  const untouched = Object.values(useVisibility().view.choices).every((choices) =>
    sameContent(choices, NOTHING_HIDDEN),
  );
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <WordAction
          icon={showsIcons ? 'arrow-undo' : undefined}
          label="Undo"
          disabled={!canUndo}
          onPress={undoVisibility}
        />
        <WordAction
          icon={showsIcons ? 'eye' : undefined}
          label="Show all"
          disabled={untouched}
          onPress={() => change({ type: 'showAll' })}
        />
      </View>
      {onZoom && <IconAction icon="scan" label="Zoom to shown" onPress={onZoom} />}
      <IconAction
        icon={tall ? 'chevron-down' : 'chevron-up'}
        label={tall ? 'Make the sheet shorter' : 'Make the sheet taller'}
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
    gap: 4,
    backgroundColor: palette.cardMuted,
  },
  words: { flex: 1, flexDirection: 'row' },
});

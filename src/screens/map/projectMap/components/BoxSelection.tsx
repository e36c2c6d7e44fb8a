import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';

import { mapColors, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Chip } from '@/components/controls/Chip';
import { SelectionBar } from '@/components/visibility/SelectionBar';
import type { XY } from '@/mapping/viewport';

type OnBox = (from: XY, to: XY) => void;

/** Takes the next drag from the map, and draws it as a box. */
export function BoxDrawer({ onBox }: { onBox: OnBox }): ReactElement {
  const [corners, setCorners] = useState<[XY, XY] | null>(null);
  const cornersOf = ({ x, y, translationX, translationY }: PanGestureHandlerEventPayload): [XY, XY] => [
    { x: x - translationX, y: y - translationY },
    { x, y },
  ];
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate((event) => setCorners(cornersOf(event)))
    .onEnd((event, finished) => finished && onBox(...cornersOf(event)))
    .onFinalize(() => setCorners(null));
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {corners && (
          <View
            style={[
              styles.box,
              {
                left: Math.min(corners[0].x, corners[1].x),
                top: Math.min(corners[0].y, corners[1].y),
                width: Math.abs(corners[0].x - corners[1].x),
                height: Math.abs(corners[0].y - corners[1].y),
              },
            ]}
          />
        )}
      </View>
    </GestureDetector>
  );
}

interface Props {
  ids: string[];
  boxing: boolean;
  onBox: OnBox;
  onAnotherBox: () => void;
  onDone: () => void;
}

export function BoxSelection({ ids, boxing, onBox, onAnotherBox, onDone }: Props): ReactElement {
  return (
    <>
      {boxing && <BoxDrawer onBox={onBox} />}
      <View style={styles.foot}>
        <AppText variant="label" aria-live="polite" style={styles.hint}>
          {boxing ? 'Drag a box over the markers' : 'Tap a marker to add or drop it'}
        </AppText>
        <SelectionBar ids={ids} onDone={onDone}>
          {!boxing && <Chip icon="crop" label="Add a box" onPress={onAnotherBox} />}
        </SelectionBar>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: mapColors.selection,
    backgroundColor: mapColors.selectionFill,
    pointerEvents: 'none',
  },
  foot: { position: 'absolute', left: 0, right: 0, bottom: 0, gap: 8, pointerEvents: 'box-none' },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: size.gap,
    paddingVertical: 6,
    borderRadius: size.radius,
    backgroundColor: mapColors.plate,
    pointerEvents: 'none',
  },
});

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { IconAction } from '@/components/controls/IconAction';
import { clamp } from '@/util/arithmetic';

const THUMB = 24;

export function OpacitySlider({
  value,
  onChange,
}: {
  value: number;
  onChange: (value: number) => void;
}): ReactElement {
  const [width, setWidth] = useState(1);
  // Never quite clear, so that a layer that is switched on can be seen.
  const set = (next: number): void => onChange(clamp(Math.round(next * 20) / 20, 0.1, 1));
  const follow = ({ x }: { x: number }): void => set((x - THUMB / 2) / (width - THUMB));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onUpdate(follow),
    Gesture.Tap().runOnJS(true).onStart(follow),
  );
  const percent = Math.round(value * 100);
  return (
    <View style={styles.row}>
      <AppText variant="label" tone="label" style={styles.label}>{`Opacity\n${percent}%`}</AppText>
      <IconAction icon="remove" label="Less opaque" onPress={() => set(value - 0.1)} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label="Opacity"
          aria-valuemin={10}
          aria-valuemax={100}
          aria-valuenow={percent}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            set(value + (nativeEvent.actionName === 'increment' ? 0.1 : -0.1))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.slider}
        >
          <View style={styles.track} />
          <View style={[styles.thumb, { left: value * (width - THUMB) }]} />
        </View>
      </GestureDetector>
      <IconAction icon="add" label="More opaque" onPress={() => set(value + 0.1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { paddingLeft: 10 },
  slider: { flex: 1, height: size.smallControl, justifyContent: 'center' },
  track: { height: 4, borderRadius: 2, backgroundColor: palette.hint },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    backgroundColor: palette.accent,
  },
});

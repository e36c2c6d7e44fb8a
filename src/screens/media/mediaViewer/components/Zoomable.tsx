import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TAP_ZOOM, WHOLE, zoomedView } from '../zoom';

interface Props {
  /** The width over the height of the picture, which the children fit into the room. */
  aspect: number;
  onZoom: () => void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom, and drag to move. */
export function Zoomable({ aspect, onZoom, children }: Props): ReactElement {
  const room = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue(WHOLE);

  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onZoom))
    .onChange(({ scaleChange, focalX, focalY }) =>
      view.set(zoomedView(view.get(), room.get(), aspect, { by: scaleChange, about: [focalX, focalY] })),
    );
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      view.set(zoomedView(view.get(), room.get(), aspect, { shift: [changeX, changeY] })),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(30)
    .onStart(({ x, y }) => {
      scheduleOnRN(onZoom);
      const close = zoomedView(WHOLE, room.get(), aspect, { by: TAP_ZOOM, about: [x, y] });
      view.set(withTiming(view.get().scale > 1 ? WHOLE : close));
    });

  const moved = useAnimatedStyle(() => {
    const { x, y, scale } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View
        testID="zoomable"
        collapsable={false}
        style={styles.room}
        onLayout={({ nativeEvent: { layout } }) => room.set({ width: layout.width, height: layout.height })}
      >
        <Animated.View style={[styles.picture, moved]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, overflow: 'hidden' },
  picture: { flex: 1, pointerEvents: 'none' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Spot } from '@/records/kinds/media';

interface Props {
  label: string;
  /** Screen points per picture pixel. */
  scale: number;
  onDown(spot: Spot): void;
  onMove(spot: Spot): void;
  onUp?(): void;
}

export function DrawingSurface({ label, scale, onDown, onMove, onUp }: Props): ReactElement {
  const spotOf = ({ x, y }: { x: number; y: number }): Spot => [Math.round(x / scale), Math.round(y / scale)];
  const pen = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => onDown(spotOf(touch)))
    .onUpdate((touch) => onMove(spotOf(touch)))
    .onFinalize(() => onUp?.());
  return (
    <GestureDetector gesture={pen}>
      <View role="img" aria-label={label} collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

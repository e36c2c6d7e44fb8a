import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { shielded } from '@/components/controls/DoubleTapShield';
import type { Interval } from '@/geology/intervals/intervals';
import type { DepthScale } from '@/geology/stripLog/depthScale';
import type { StripLog } from '@/geology/stripLog/stripLog';
import type { ViewMove } from '@/geology/stripLog/stripView';
import type { AnyRecord } from '@/records/register';

import { DrawingView } from './DrawingView';

interface Props {
  log: StripLog;
  scale: DepthScale;
  marked?: Interval;
  /** What a screen reader says in place of the picture. */
  label: string;
  onMove: (move: ViewMove) => void;
  onTap: (records: AnyRecord[]) => void;
}

/** In points: a finger that moves less than this is tapping. */
const TAP_SLOP = 10;

/** The drawing under the finger. */
export function StripSurface({ log, scale, marked, label, onMove, onTap }: Props): ReactElement {
  const drawing = useMemo(() => log.draw(scale, marked), [log, scale, marked]);

  const gestures = Gesture.Race(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalY }) =>
        onMove({ zoom: scaleChange, about: (focalY - scale.top) / scale.height }),
      ),
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .minDistance(TAP_SLOP)
      .onChange(({ changeY }) => onMove({ shift: -changeY / scale.height })),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(TAP_SLOP)
      .maxDuration(1000)
      .onStart(({ x, y, absoluteX, absoluteY }) =>
        shielded(() => onTap(log.recordsAt(scale, x, y)))({
          nativeEvent: { pageX: absoluteX, pageY: absoluteY },
        }),
      ),
  );

  return (
    <GestureDetector gesture={gestures}>
      <View accessible role="img" aria-label={label} collapsable={false} style={StyleSheet.absoluteFill}>
        <View style={styles.drawing}>
          <DrawingView drawing={drawing} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });

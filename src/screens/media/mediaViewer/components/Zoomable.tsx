import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

const TAP_SCALE = 4;
const MAX_SCALE = 12;

interface Props {
  /** The picture's width over its height. */
  aspect: number;
  onZoom: () => void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom, and drag to move. */
export function Zoomable({ aspect, onZoom, children }: Props): ReactElement {
  const zoom = useRef<ResumableZoomRefType>(null);
  const [frame, setFrame] = useState({ width: 0, height: 0 });

  // The library's own double tap goes all the way in, which is too close to find one's place.
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(30)
    // eslint-disable-next-line react-hooks/refs -- A gesture calls this on a tap, never in a render.
    .onStart(({ x, y }) => {
      onZoom();
      if (!zoom.current) return;
      if (zoom.current.getState().scale > 1) return zoom.current.reset();
      // The tapped spot stays under the finger.
      zoom.current.setTransformState({
        scale: TAP_SCALE,
        translateX: (frame.width / 2 - x) * (TAP_SCALE - 1),
        translateY: (frame.height / 2 - y) * (TAP_SCALE - 1),
      });
    });

  return (
    <GestureDetector gesture={doubleTap}>
      <View
        testID="zoomable"
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        <ResumableZoom
          ref={zoom}
          maxScale={MAX_SCALE}
          scaleMode="clamp"
          decay={false}
          tapsEnabled={false}
          extendGestures
          onPinchStart={onZoom}
        >
          <View style={[styles.picture, fitContainer(aspect, frame)]}>{children}</View>
        </ResumableZoom>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  picture: { pointerEvents: 'none' },
});

import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThrottledCallback } from 'use-debounce';

import { mapColors, size } from '@/assets/theme';
import { Chip } from '@/components/controls/Chip';
import { MapView } from '@/device/map/MapView';
import { useRegions } from '@/hooks/map/useImagery';
import { useMapboxAccess } from '@/hooks/map/useMapbox';
import { stacked } from '@/mapping/description';
import { chosenOutline, regionOutlines } from '@/mapping/imagery/regionDrawing';
import { type Bbox, bboxBetween } from '@/mapping/imagery/tiles';
import type { Viewport, XY } from '@/mapping/viewport';
import { partsOf, useLayerStack } from '@/screens/map/layers/useLayerStack';
import { BoxDrawer } from '@/screens/map/projectMap/components/BoxSelection';
import { ScaleBar } from '@/screens/map/projectMap/components/ScaleBar';
import { useMapDescription } from '@/screens/map/projectMap/useMapDescription';
import { useGpsInFront, useScene } from '@/screens/map/projectMap/useScene';

interface Props {
  viewport: Viewport;
  onViewport: (viewport: Viewport) => void;
  rectangle: Bbox | null;
  onRectangle: (bbox: Bbox) => void;
}

const LEAST_SIDE_PX = 8;
const FOLLOW_MS = 250;
const NO_PLACES: never[] = [];
const ignore = (): void => undefined;

export function AreaMap({ viewport, onViewport, rectangle, onRectangle }: Props): ReactElement {
  const { token } = useMapboxAccess();
  const [goal] = useState(viewport);
  const exact = useRef(viewport);
  const follow = useThrottledCallback(onViewport, FOLLOW_MS);
  const [drawing, setDrawing] = useState(false);
  const ground = useMapDescription(
    useScene(),
    viewport,
    useGpsInFront(),
    NO_PLACES,
    partsOf(useLayerStack(viewport)),
  );
  // Compared as text, so that a download's progress does not redraw the outlines.
  const boxes = JSON.stringify(useRegions().map(({ bbox }) => bbox));
  const held = useMemo(() => regionOutlines(JSON.parse(boxes)), [boxes]);
  const outline = useMemo(() => chosenOutline(rectangle ? [rectangle] : []), [rectangle]);

  function moved(change: Partial<Viewport>): void {
    exact.current = { ...exact.current, ...change };
    follow(exact.current);
  }

  function onBox(from: XY, to: XY): void {
    if (Math.min(Math.abs(from.x - to.x), Math.abs(from.y - to.y)) < LEAST_SIDE_PX) return;
    onRectangle(bboxBetween(exact.current, from, to));
    setDrawing(false);
  }

  return (
    <View
      style={styles.frame}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => height > 0 && moved({ width, height })}
    >
      <MapView
        description={stacked([ground, held, outline])}
        goal={goal}
        token={token}
        onCamera={moved}
        onTap={ignore}
        onLongPress={ignore}
      />
      <ScaleBar viewport={viewport} />
      {drawing && <BoxDrawer onBox={onBox} />}
      <View style={styles.tool}>
        <Chip
          icon={drawing ? 'close' : 'crop'}
          label={drawing ? 'Drag across the map' : 'Draw a rectangle'}
          onPress={() => setDrawing(!drawing)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: '42%', overflow: 'hidden', backgroundColor: mapColors.ground },
  tool: { position: 'absolute', bottom: 8, left: size.gutter },
});

import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo, useRef } from 'react';

import type { MapHandle } from '@/device/map/mapViewProps';
import type { MapSize } from '@/mapping/viewport';

import { ShapeEditor } from '@/screens/map/layers/ShapeEditor';
import { useDrawing } from '@/screens/map/layers/useDrawing';
import { partsOf, useLayerStack } from '@/screens/map/layers/useLayerStack';
import { useShownShapes } from '@/screens/map/layers/useShownShapes';
import { legendsOf } from '@/visibility/colouring/legend';
import { useCompassLock } from '../useCompassLock';
import { useMapCamera } from '../useMapCamera';
import { useMapFocus } from '../useMapFocus';
import { useGpsInFront, useScene } from '../useScene';
import { AzimuthReadout } from './AzimuthReadout';
import { DescribedMap } from './DescribedMap';
import { MapFooter } from './MapFooter';
import { footHeight, legendRows, MapLegend } from './MapLegend';
import { MapNotices } from './MapNotices';
import { ScaleBar } from './ScaleBar';

export function ProjectMap({ size, token }: { size: MapSize; token: string }): ReactElement {
  const inFront = useIsFocused();
  const view = useRef<MapHandle>(null);
  const lock = useCompassLock(view);
  const scene = useScene();
  const gps = useGpsInFront();
  const legends = useMemo(() => legendsOf(scene.shownSets, scene.drawing), [scene]);
  const rows = legendRows(legends, size.height);
  const camera = useMapCamera(size, scene, gps.fix, footHeight(rows));
  const stack = useLayerStack(camera.viewport);
  const shapes = useShownShapes(stack, camera);
  const mapFocus = useMapFocus(scene.shownSets, shapes, camera);
  const drawing = useDrawing(shapes, camera);
  const draws = drawing.draft !== null || mapFocus.focus.on === 'draw';
  return (
    <>
      <DescribedMap
        ref={view}
        scene={scene}
        viewport={camera.viewport}
        gps={gps}
        ringed={mapFocus.ringed}
        layers={partsOf(stack)}
        draft={drawing.description}
        goal={camera.goal}
        token={token}
        onCamera={camera.onCamera}
        onTap={draws ? drawing.onTap : mapFocus.onTap}
        singleTapsOnly={draws || shapes.any}
        onLongPress={draws ? drawing.onTap : mapFocus.onLongPress}
      />
      {inFront && (
        <>
          <ScaleBar viewport={camera.viewport} />
          <MapNotices
            hideBanners={draws || mapFocus.focus.on !== 'map' || lock.declinationDeg !== null}
            denied={gps.problem === 'denied'}
            empty={scene.shownSets.point.total + scene.shownSets.hole.total === 0}
          >
            {lock.declinationDeg !== null && (
              <AzimuthReadout
                declinationDeg={lock.declinationDeg}
                still={draws || (mapFocus.focus.on === 'selection' && mapFocus.focus.boxing)}
                onTurn={(bearingDeg) => view.current?.turnTo(bearingDeg)}
                onRelease={lock.release}
              />
            )}
          </MapNotices>
          {rows > 0 && !draws && mapFocus.focus.on === 'map' && (
            <MapLegend
              legends={legends}
              rows={rows}
              onOpen={({ kinds: [kind], group }) => mapFocus.changeFocus({ on: 'visibility', kind, group })}
            />
          )}
          {drawing.draft ? (
            <ShapeEditor draft={drawing.draft} />
          ) : (
            <MapFooter stack={stack} lock={lock} mapFocus={mapFocus} camera={camera} gps={gps} />
          )}
        </>
      )}
    </>
  );
}

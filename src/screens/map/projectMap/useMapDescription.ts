import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';

import { type Fix, MAX_FIX_AGE_MS } from '@/coordinates/fix';
import type { LatLon } from '@/coordinates/position';
import type { GpsState } from '@/device/sensors/location';
import { useIsOnline, useMapboxAccess } from '@/hooks/map/useMapbox';
import { useProject } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import { useSlicedWork } from '@/hooks/useSlicedWork';
import { annotationsOf, NO_ANNOTATIONS } from '@/mapping/annotations/annotations';
import { type MapDescription, stacked } from '@/mapping/description';
import { sharpestOnTop } from '@/mapping/imagery/sharpestOnTop';
import { fixOverlay, onlineImagery, selectionRings } from '@/mapping/overlays';
import { recordsMap } from '@/mapping/recordsMap';
import { TraceFeatures, type TraceLines } from '@/mapping/traces/traceFeatures';
import type { Viewport } from '@/mapping/viewport';
import type { Marker } from '@/visibility/view';

import type { Scene } from './useScene';

const TURN_STEP_DEG = 15;

/** On a turning map, labels are laid out again only at each step. */
export function labelsUpDeg(bearingDeg: number): number {
  return Math.round(bearingDeg / TURN_STEP_DEG) * TURN_STEP_DEG;
}

/** Android reports no error when the satellites are lost: the fixes just stop. */
function useIsFresh(fix: Fix | null): boolean {
  const [stale, setStale] = useState<Fix>();
  useEffect(() => {
    if (!fix) return;
    const timer = setTimeout(() => setStale(fix), fix.timeMs + MAX_FIX_AGE_MS - Date.now());
    return () => clearTimeout(timer);
  }, [fix]);
  return fix !== stale;
}

/** They are worked out between frames, so that the markers never wait for them. */
function useTraceLines({ shownSets: { hole: holes }, drawing: { hole: drawing } }: Scene): TraceLines | null {
  const project = useProject();
  const [features] = useState(() => new TraceFeatures(project));
  return useSlicedWork(
    useCallback(() => features.linesOf(holes, drawing), [features, holes, drawing]),
    null,
  );
}

/** Everything on the map, lowest first. Each part is worked out again only when its own inputs change. */
export function useMapDescription(
  scene: Scene,
  { centre: { lat, lon }, zoom, width, height, bearingDeg }: Viewport,
  { fix, problem }: GpsState,
  ringed: readonly (Marker | LatLon)[],
  layers: readonly MapDescription[],
): MapDescription {
  const project = useProject();
  const { lengthUnit } = useSettings();
  const access = useMapboxAccess();
  const online = useIsOnline();
  const [drawRecords] = useState(() => recordsMap(project));
  const traceLines = useTraceLines(scene);

  const imagery = useMemo(() => onlineImagery(access.token && online ? access : null), [access, online]);
  const drawn = useMemo(
    () => ({ ...scene, ...drawRecords(scene.shownSets, scene.drawing, traceLines) }),
    [drawRecords, scene, traceLines],
  );
  const { beneath, markers } = drawn;
  // The markers come first and the labels later, as the map opens and after each change.
  const annotated = useDeferredValue<typeof drawn | null>(drawn, null);
  const upDeg = labelsUpDeg(bearingDeg);
  const { symbols, labels } = useMemo(
    () =>
      annotated
        ? annotationsOf(annotated, lengthUnit, { centre: { lat, lon }, zoom, width, height, upDeg })
        : NO_ANNOTATIONS,
    [annotated, lengthUnit, lat, lon, zoom, width, height, upDeg],
  );
  const live = useIsFresh(fix) && problem === null;
  const { accuracy, dot } = useMemo(() => fixOverlay(fix, live), [fix, live]);
  const rings = useMemo(() => selectionRings(ringed, project), [ringed, project]);

  return stacked([
    ...sharpestOnTop(layers, imagery),
    accuracy,
    beneath,
    rings,
    symbols,
    markers,
    labels,
    dot,
  ]);
}

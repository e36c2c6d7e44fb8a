import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';

import type { LatLon } from '@/coordinates/position';
import { useAppState } from '@/hooks/useAppState';
import { draftPlaces } from '@/mapping/layers/shapeDraft';
import { shownAround } from '@/mapping/markers/picking';
import { shownPlaces } from '@/mapping/recordsMap';
import {
  type Camera,
  cameraFitting,
  type CameraGoal,
  cameraWith,
  type MapSize,
  OUTCROP_ZOOM,
  sameCentreAndZoom,
  toPlace,
  toScreen,
  type Viewport,
} from '@/mapping/viewport';
import { MARKER_KINDS } from '@/visibility/view';

import { labelsUpDeg } from './useMapDescription';
import type { Scene } from './useScene';

const WHOLE_WORLD: Camera = { centre: { lat: 0, lon: 0 }, zoom: 0, bearingDeg: 0 };
/** Clear of the credits and the chips, with room for a label. The foot counts from whatever covers it. */
const MARGINS = { top: 96, right: 56, bottom: 28, left: 56 };
const SHAPE_EDITOR_SHARE = 0.35;
const FOLLOW_MS = 250;

export interface MapCamera {
  goal: CameraGoal;
  onCamera: (camera: Camera) => void;
  /** For rendering: it follows a moving map a few times a second, and a turning one in steps. */
  viewport: Viewport;
  /** The exact current viewport, for hit tests. */
  viewportNow: () => Viewport;
  /** `cover` is the fraction of the map's height under a sheet. False where nothing is shown. */
  zoomToShown: (cover?: number) => boolean;
  goTo: (place: LatLon) => void;
  /** Fits all the places into the part of the map above the sheet. */
  showAll: (places: readonly LatLon[], cover: number) => void;
  /** Moves the map only if the place would be under the sheet. */
  keepInView: (place: LatLon, cover: number) => void;
  /** Pans by half the height of a sheet that opens (positive) or closes, so that the centre stays in view. */
  shiftAbovePanel: (cover: number) => void;
}

/** `footPx` is the height of the buttons and the legend. */
export function useMapCamera(
  size: MapSize,
  { shownSets, drawing }: Scene,
  fix: LatLon | null,
  footPx: number,
): MapCamera {
  function fitting(
    camera: Camera,
    cover = 0,
    places: readonly LatLon[] = shownPlaces(shownSets, drawing),
  ): CameraGoal | null {
    const margins = { ...MARGINS, bottom: MARGINS.bottom + (cover * size.height || footPx) };
    return places.length > 0 ? cameraFitting({ ...camera, ...size }, places, margins) : null;
  }

  // The map opens on an unfinished shape, if there is one.
  const draft = useAppState((state) => state.drawing);
  const [goal, setGoal] = useState(
    () =>
      (draft && fitting(WHOLE_WORLD, SHAPE_EDITOR_SHARE, draftPlaces(draft))) ??
      fitting(WHOLE_WORLD) ??
      WHOLE_WORLD,
  );
  const [camera, setCamera] = useState<Camera>({ ...WHOLE_WORLD, ...goal });
  const exact = useRef(camera);
  const followed = useRef(camera);
  const follow = useThrottledCallback(setCamera, FOLLOW_MS);
  const viewportNow = (): Viewport => ({ ...exact.current, ...size });

  // A map that began with nothing to show goes to the first fix, and then to the first records.
  const framed = useRef(goal === WHOLE_WORLD ? 'nothing' : 'records');
  const anyShown = shownSets.point.shownCount + shownSets.hole.shownCount > 0;
  const frame = useEffectEvent((): void => {
    const { centre, zoom } = exact.current;
    if (anyShown && framed.current !== 'records') {
      framed.current = 'records';
      const inView = MARKER_KINDS.some(
        (kind) => shownAround(shownSets[kind], centre, zoom, size.width / 2).length > 0,
      );
      if (!inView || zoom < OUTCROP_ZOOM - 4) setGoal(fitting(exact.current)!);
    } else if (fix && framed.current === 'nothing') {
      framed.current = 'fix';
      setGoal({ centre: fix, zoom: OUTCROP_ZOOM });
    }
  });
  const located = fix !== null;
  useEffect(() => frame(), [anyShown, located]);

  return {
    goal,
    viewport: { ...camera, ...size },
    viewportNow,
    onCamera(next) {
      exact.current = next;
      const last = followed.current;
      if (sameCentreAndZoom(last, next) && labelsUpDeg(last.bearingDeg) === labelsUpDeg(next.bearingDeg))
        return;
      followed.current = next;
      follow(next);
    },
    zoomToShown(cover) {
      const fitted = fitting(exact.current, cover);
      if (fitted) setGoal(fitted);
      return fitted !== null;
    },
    showAll: (places, cover) => setGoal(fitting(exact.current, cover, places) ?? goal),
    goTo: (centre) => setGoal({ centre, zoom: Math.max(exact.current.zoom, OUTCROP_ZOOM) }),
    keepInView(place, cover) {
      const { x, y } = toScreen(viewportNow(), place);
      const lowest = size.height * (1 - cover) - 48;
      if (y > lowest) setGoal(cameraWith(viewportNow(), place, { x, y: lowest }));
    },
    shiftAbovePanel(cover) {
      const centre = toPlace(viewportNow(), { x: size.width / 2, y: (size.height * (1 + cover)) / 2 });
      setGoal({ centre, zoom: exact.current.zoom });
    },
  };
}

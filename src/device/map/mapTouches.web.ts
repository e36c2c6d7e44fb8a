import type { Map as LibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

import { type MapTouch, type MapViewProps, MOVE_MS } from './mapViewProps';

const LONG_PRESS_MS = 550;
// The library's own 500 ms and 30 points would take brisk taps along a line for double taps.
const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_PX = 14;

export function reportTouches(map: LibreMap, props: () => MapViewProps): void {
  // Projected again, as the map may have moved while the tap waited.
  function touchOf({ lngLat }: MapMouseEvent | MapTouchEvent): MapTouch {
    const { x, y } = map.project(lngLat);
    return { place: { lat: lngLat.lat, lon: lngLat.wrap().lng }, at: { x, y } };
  }

  let holdTimer: ReturnType<typeof setTimeout>;
  let held = false;
  function press(event: MapMouseEvent | MapTouchEvent): void {
    held = false;
    clearTimeout(holdTimer);
    holdTimer = setTimeout(() => {
      held = true;
      props().onLongPress(touchOf(event));
    }, LONG_PRESS_MS);
  }
  map.on('mousedown', press);
  map.on('touchstart', press);
  for (const end of ['mouseup', 'mouseout', 'touchend', 'touchcancel', 'dragstart', 'zoomstart'] as const) {
    map.on(end, () => clearTimeout(holdTimer));
  }

  let waiting: MapMouseEvent | undefined;
  function reportWaiting(): void {
    if (waiting) props().onTap(touchOf(waiting));
    waiting = undefined;
  }
  map.on('click', (event) => {
    if (held) return;
    if (waiting && waiting.point.dist(event.point) <= DOUBLE_TAP_PX) {
      waiting = undefined;
      map.easeTo({ zoom: map.getZoom() + 1, around: event.lngLat, duration: MOVE_MS });
      return;
    }
    reportWaiting();
    waiting = event;
    if (props().singleTapsOnly) setTimeout(() => waiting === event && reportWaiting(), DOUBLE_TAP_MS);
    else reportWaiting();
  });
}

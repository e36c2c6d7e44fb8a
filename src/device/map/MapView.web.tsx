import 'maplibre-gl/dist/maplibre-gl.css';

import { Asset } from 'expo-asset';
import type { Map as LibreMap, StyleSpecification } from 'maplibre-gl';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import { MAP_GLYPHS, MAP_ICONS } from '@/assets/map';
import { palette, typeScale } from '@/assets/theme';
import { lonLat, NOTHING } from '@/mapping/description';
import { type CameraGoal, MAX_ZOOM } from '@/mapping/viewport';

import { deviceFiles } from '../files/files';
import { applyChanges } from './mapChanges.web';
import { MapCredits } from './MapCredits.web';
import { reportTouches } from './mapTouches.web';
import { MapTurner, TURN_MS } from './mapTurner';
import { bareStyle, type MapViewProps, MOVE_MS } from './mapViewProps';

export const MAP_NEEDS_TOKEN: boolean = false;

// The build copies the library here with its worker, which it finds beside itself.
const LIBRARY = '/maplibre/maplibre-gl.mjs';
const GLYPHS = 'glyphs://';

const addressOf = (module: number): string => new URL(Asset.fromModule(module).uri, location.href).href;

async function openMap(container: HTMLElement, goal: CameraGoal): Promise<LibreMap> {
  const library: typeof import('maplibre-gl') = await import(/* @metro-ignore */ LIBRARY);
  library.addProtocol('stored', async ({ url }) => {
    // With a 404 the map draws a coarser tile in its place, and reports nothing.
    const bytes = await deviceFiles
      .readBytes(url.replace('stored://', ''))
      .catch((cause) => Promise.reject(Object.assign(new Error(cause.message), { status: 404 })));
    return { data: bytes.buffer };
  });
  const map = new library.Map({
    container,
    style: bareStyle(`${GLYPHS}{fontstack}/{range}`) as StyleSpecification,
    transformRequest: (url) => ({
      url: url.startsWith(GLYPHS) ? addressOf(MAP_GLYPHS[url.split('/').pop()!]) : url,
    }),
    center: lonLat(goal.centre),
    zoom: goal.zoom,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    bearingSnap: 0,
    boxZoom: false,
    attributionControl: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  await map.once('style.load');
  await Promise.all(
    Object.entries(MAP_ICONS).map(async ([name, module]) =>
      map.addImage(name, (await map.loadImage(addressOf(module))).data, { sdf: true }),
    ),
  );
  return map;
}

export function MapView(props: MapViewProps): ReactElement {
  const { description, goal, ref, singleTapsOnly } = props;
  const container = useRef<HTMLDivElement>(null);
  const drawn = useRef(NOTHING);
  const [map, setMap] = useState<LibreMap>();
  const [failed, setFailed] = useState(false);
  const [turner] = useState(() => new MapTurner());
  useImperativeHandle(ref, () => turner, [turner]);
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    const element = container.current!;
    const opening = openMap(element, latest().goal);
    opening.then(
      (opened) => {
        reportTouches(opened, () => latest());
        // Browser tests and the benchmark ask the map itself what it has drawn.
        Object.assign(element, { map: opened });
        setMap(opened);
      },
      () => setFailed(true),
    );
    return () => void opening.then((opened) => opened.remove(), console.warn);
  }, []);

  useLayoutEffect(() => {
    if (!map) return;
    applyChanges(map, drawn.current, description);
    drawn.current = description;
  }, [map, description]);
  useEffect(() => {
    if (!map) return;
    const moves = map.on('move', () => {
      const { lat, lng } = map.getCenter();
      const camera = { centre: { lat, lon: lng }, zoom: map.getZoom(), bearingDeg: map.getBearing() };
      turner.onCamera(camera);
      latest().onCamera(camera);
    });
    const stop = turner.drive((bearing) =>
      map.easeTo({ bearing, duration: TURN_MS, easing: (share) => share }),
    );
    return () => {
      moves.unsubscribe();
      stop();
    };
  }, [map, turner]);
  useEffect(() => {
    turner.onMove();
    map?.easeTo({ center: lonLat(goal.centre), zoom: goal.zoom, duration: MOVE_MS });
  }, [map, turner, goal]);
  useEffect(() => map?.doubleClickZoom[singleTapsOnly ? 'disable' : 'enable'](), [map, singleTapsOnly]);

  return (
    <>
      <div
        ref={container}
        data-testid="map"
        onPointerDown={() => turner.onTouch(true)}
        onPointerUp={() => turner.onTouch(false)}
        onPointerLeave={() => turner.onTouch(false)}
        style={{ position: 'absolute', inset: 0, zIndex: 0 }}
      >
        {failed && (
          <p
            role="alert"
            style={{ ...typeScale.body, color: palette.text, margin: '160px 80px', textAlign: 'center' }}
          >
            This browser cannot draw the map. Turn on WebGL, or use the Points and Holes tabs.
          </p>
        )}
      </div>
      {description.sources.some((source) => 'attribution' in source) && <MapCredits />}
    </>
  );
}

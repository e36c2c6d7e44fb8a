import Mapbox, { type MapState, type ScreenPointPayload } from '@rnmapbox/maps';
import type { Feature, Point } from 'geojson';
import {
  type ComponentType,
  memo,
  type ReactElement,
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';

import { MAP_ICONS } from '@/assets/map';
import { lonLat, type MapLayer, type MapSource, type ShapeSource } from '@/mapping/description';
import { filterByNumber } from '@/mapping/masking';
import { type CameraGoal, MAX_ZOOM } from '@/mapping/viewport';

import { unpackGlyphs } from './mapGlyphs';
import { type LayerOrder, nextOrder, placeInOrder } from './mapLayerOrder';
import { MapTurner, TURN_MS } from './mapTurner';
import { bareStyle, type MapTouch, type MapViewProps, MOVE_MS } from './mapViewProps';

/** Android's view throws without one, even for a style that is all local. */
export const MAP_NEEDS_TOKEN: boolean = true;

const IMAGES = Object.fromEntries(
  Object.entries(MAP_ICONS).map(([name, image]) => [name, { image, sdf: true }]),
);

const LOGO_POSITION = { top: 3, left: 8 };
const CREDITS_POSITION = { top: 3, left: 100 };

const LAYERS = {
  raster: Mapbox.RasterLayer,
  fill: Mapbox.FillLayer,
  line: Mapbox.LineLayer,
  circle: Mapbox.CircleLayer,
  symbol: Mapbox.SymbolLayer,
} as unknown as Record<MapLayer['type'], ComponentType<Record<string, unknown>>>;

// ShapeSource turns its data into text at every render, so the layers stand beside it and not inside.
const Shapes = memo(function Shapes({
  id,
  data,
  tolerance,
}: Pick<ShapeSource, 'id' | 'data' | 'tolerance'>): ReactElement {
  return <Mapbox.ShapeSource id={id} shape={data} tolerance={tolerance} />;
});

function sourceElement(source: MapSource): ReactElement {
  const { id } = source;
  if (source.type === 'geojson')
    return <Shapes key={id} id={id} data={source.data} tolerance={source.tolerance} />;
  if (source.type === 'image') {
    return <Mapbox.ImageSource key={id} id={id} url={source.url} coordinates={source.coordinates} />;
  }
  return (
    <Mapbox.RasterSource
      key={id}
      id={id}
      tileUrlTemplates={source.tiles}
      tileSize={source.tileSize}
      minZoomLevel={source.minzoom}
      maxZoomLevel={source.maxzoom}
      sourceBounds={source.bounds}
      attribution={source.attribution}
    />
  );
}

const Layer = memo(function Layer(props: {
  layer: MapLayer;
  above: string;
  mask?: Uint8Array;
}): ReactElement {
  const { layer, above, mask } = props;
  const Native = LAYERS[layer.type];
  const style = Object.entries({ ...layer.layout, ...layer.paint }).map(([name, value]) => [
    name.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase()),
    value,
  ]);
  return (
    <Native
      id={layer.id}
      sourceID={layer.source}
      aboveLayerID={above}
      filter={filterByNumber(layer, mask)}
      style={Object.fromEntries(style)}
    />
  );
});

function touchOf({ geometry, properties }: Feature<Point, ScreenPointPayload>): MapTouch {
  const [lon, lat] = geometry.coordinates;
  return {
    place: { lat, lon: lon - 360 * Math.round(lon / 360) },
    at: { x: properties.screenPointX, y: properties.screenPointY },
  };
}

// Once per app launch, so that a second map does not overwrite the files that the first is reading.
let unpacking: Promise<string> | undefined;

async function prepare(token: string): Promise<string> {
  await Mapbox.setAccessToken(token);
  // Only once: on Android each call builds a native map that is never destroyed.
  if (!unpacking) Mapbox.setTelemetryEnabled(false);
  // On a full disk the labels are lost, but not the map.
  unpacking ??= unpackGlyphs().catch(() => 'file:///{fontstack}-{range}.pbf');
  return JSON.stringify(bareStyle(await unpacking));
}

export function MapView(props: MapViewProps): ReactElement | null {
  const [style, setStyle] = useState<string>();
  useEffect(() => void prepare(props.token).then(setStyle), [props.token]);
  return style ? <PreparedMap {...props} styleJSON={style} /> : null;
}

/** The library mounts the map's children only after its own layout, so this starts at the goal as it is then. */
function GoalCamera({ goal, turner }: { goal: CameraGoal; turner: MapTurner }): ReactElement {
  const camera = useRef<Mapbox.Camera>(null);
  const [start] = useState({ centerCoordinate: lonLat(goal.centre), zoomLevel: goal.zoom });
  useEffect(() => {
    turner.onMove();
    const stop = { centerCoordinate: lonLat(goal.centre), zoomLevel: goal.zoom };
    camera.current?.setCamera({ ...stop, animationMode: 'easeTo', animationDuration: MOVE_MS });
  }, [goal, turner]);
  useEffect(
    () =>
      turner.drive((heading) =>
        camera.current?.setCamera({ heading, animationMode: 'linearTo', animationDuration: TURN_MS }),
      ),
    [turner],
  );
  return <Mapbox.Camera ref={camera} defaultSettings={start} maxZoomLevel={MAX_ZOOM} />;
}

function PreparedMap({ ref, ...props }: MapViewProps & { styleJSON: string }): ReactElement {
  const { description, goal, styleJSON, onCamera, onTap, onLongPress } = props;
  const { sources, layers } = description;
  const [turner] = useState(() => new MapTurner());
  useImperativeHandle(ref, () => turner, [turner]);

  // The library makes a native call whenever this handler is a new function.
  const report = useRef(onCamera);
  useLayoutEffect(() => void (report.current = onCamera));
  const onCameraChanged = useCallback(
    ({ properties: { center, zoom, heading } }: MapState) => {
      const now = { centre: { lon: center[0], lat: center[1] }, zoom, bearingDeg: heading };
      turner.onCamera(now);
      report.current(now);
    },
    [turner],
  );

  const [lastOrder, setOrder] = useState<LayerOrder>({ ids: [], shuffles: 0 });
  const order = nextOrder(
    lastOrder,
    layers.map(({ id }) => id),
  );
  if (order !== lastOrder) setOrder(order);

  return (
    <Mapbox.MapView
      style={StyleSheet.absoluteFill}
      styleJSON={styleJSON}
      projection="mercator"
      // Android's default surface is drawn outside the view tree, and ignores the screens' transitions.
      surfaceView={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoPosition={LOGO_POSITION}
      attributionPosition={CREDITS_POSITION}
      onPress={(feature) => onTap(touchOf(feature))}
      onLongPress={(feature) => onLongPress(touchOf(feature))}
      onCameraChanged={onCameraChanged}
    >
      <GoalCamera goal={goal} turner={turner} />
      <Mapbox.Images images={IMAGES} />
      {/* In a fixed order: a source that moves among its siblings is removed, and sent again whole. */}
      {[...sources].sort((a, b) => (a.id < b.id ? -1 : 1)).map(sourceElement)}
      {layers.map((layer, index) => {
        const { key, above } = placeInOrder(order, index);
        const { mask } = sources.find(({ id }) => id === layer.source) as ShapeSource;
        return <Layer key={key} layer={layer} above={above} mask={mask} />;
      })}
    </Mapbox.MapView>
  );
}

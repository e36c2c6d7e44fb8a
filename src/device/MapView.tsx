import Mapbox, { type ScreenPointPayload } from '@rnmapbox/maps';
import type { Feature, Point } from 'geojson';
import { type ComponentType, memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MAP_ICONS } from '@/assets/map';
import { lonLat, type MapLayer, type MapSource, type ShapeSource } from '@/mapping/description';
import { filterByNumber } from '@/mapping/masking';
import { MAX_ZOOM } from '@/mapping/viewport';

import { unpackGlyphs } from './mapGlyphs';
import { bareStyle, type MapTouch, type MapViewProps, MOVE_MS } from './mapViewProps';

/** Android's view throws without one, even for a style that is all local. */
export const MAP_NEEDS_TOKEN: boolean = true;

const IMAGES = Object.fromEntries(
  Object.entries(MAP_ICONS).map(([name, image]) => [name, { image, sdf: true }]),
);

const LAYERS = {
  raster: Mapbox.RasterLayer,
  fill: Mapbox.FillLayer,
  line: Mapbox.LineLayer,
  circle: Mapbox.CircleLayer,
  symbol: Mapbox.SymbolLayer,
} as unknown as Record<MapLayer['type'], ComponentType<Record<string, unknown>>>;

// ShapeSource turns its data into text at every render, so the layers stand beside it and not inside.
const Shapes = memo(function Shapes({ id, data }: Pick<ShapeSource, 'id' | 'data'>): ReactElement {
  return <Mapbox.ShapeSource id={id} shape={data} />;
});

function sourceElement(source: MapSource): ReactElement {
  const { id } = source;
  if (source.type === 'geojson') return <Shapes key={id} id={id} data={source.data} />;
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
  shown?: Uint8Array;
}): ReactElement {
  const { layer, above, shown } = props;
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
      filter={filterByNumber(layer, shown)}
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

async function prepare(token: string): Promise<string> {
  await Mapbox.setAccessToken(token);
  Mapbox.setTelemetryEnabled(false);
  // On a full disk the labels are lost, but not the map.
  const glyphs = await unpackGlyphs().catch(() => 'file:///{fontstack}-{range}.pbf');
  return JSON.stringify(bareStyle(glyphs));
}

export function MapView(props: MapViewProps): ReactElement | null {
  const [style, setStyle] = useState<string>();
  useEffect(() => void prepare(props.token).then(setStyle), [props.token]);
  return style ? <PreparedMap {...props} styleJSON={style} /> : null;
}

function PreparedMap(props: MapViewProps & { styleJSON: string }): ReactElement {
  const { description, goal, bearingDeg = 0, styleJSON, onCamera, onTap, onLongPress } = props;
  const { sources, layers } = description;
  const camera = useRef<Mapbox.Camera>(null);
  const [start] = useState({
    centerCoordinate: lonLat(goal.centre),
    zoomLevel: goal.zoom,
    heading: bearingDeg,
  });
  useEffect(
    () => camera.current?.setCamera({ heading: bearingDeg, animationMode: 'none', animationDuration: 0 }),
    [bearingDeg],
  );
  useEffect(() => {
    const stop = { centerCoordinate: lonLat(goal.centre), zoomLevel: goal.zoom };
    camera.current?.setCamera({ ...stop, animationMode: 'easeTo', animationDuration: MOVE_MS });
  }, [goal]);

  // The library places a layer as it is added, so a new order adds them all again. The sources stay.
  const order = layers.map(({ id }) => id).join();
  return (
    <Mapbox.MapView
      style={StyleSheet.absoluteFill}
      styleJSON={styleJSON}
      projection="mercator"
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: 6, left: 12 }}
      attributionPosition={{ bottom: 6, left: 104 }}
      onPress={(feature) => onTap(touchOf(feature))}
      onLongPress={(feature) => onLongPress(touchOf(feature))}
      onCameraChanged={({ properties: { center, zoom, heading } }) =>
        onCamera({ centre: { lon: center[0], lat: center[1] }, zoom, bearingDeg: heading })
      }
    >
      <Mapbox.Camera ref={camera} defaultSettings={start} maxZoomLevel={MAX_ZOOM} />
      <Mapbox.Images images={IMAGES} />
      {sources.map(sourceElement)}
      {layers.map((layer, index) => (
        <Layer
          key={`${index} ${order}`}
          layer={layer}
          above={layers[index - 1]?.id ?? 'ground'}
          shown={(sources.find(({ id }) => id === layer.source) as ShapeSource).shown}
        />
      ))}
    </Mapbox.MapView>
  );
}

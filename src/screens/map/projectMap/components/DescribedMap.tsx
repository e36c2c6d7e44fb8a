import type { ReactElement } from 'react';

import type { LatLon } from '@/coordinates/position';
import { MapView } from '@/device/map/MapView';
import type { MapViewProps } from '@/device/map/mapViewProps';
import type { GpsState } from '@/device/sensors/location';
import { type MapDescription, stacked } from '@/mapping/description';
import type { Viewport } from '@/mapping/viewport';
import type { Marker } from '@/visibility/view';

import { useMapDescription } from '../useMapDescription';
import type { Scene } from '../useScene';

interface Props extends Omit<MapViewProps, 'description'> {
  scene: Scene;
  viewport: Viewport;
  gps: GpsState;
  ringed: readonly (Marker | LatLon)[];
  layers: readonly MapDescription[];
  draft: MapDescription;
}

/** A component of its own, so that labels and traces, which come later, do not render an open sheet again. */
export function DescribedMap({ scene, viewport, gps, ringed, layers, draft, ...view }: Props): ReactElement {
  const description = useMapDescription(scene, viewport, gps, ringed, layers);
  return <MapView {...view} description={stacked([description, draft])} />;
}

// Labels and strike-and-dip symbols, for the shown markers near the screen and no others. So a hidden
// marker's label takes no room, and the map lays out a screenful however large the project is.
// They have sources of their own: whatever befalls the glyphs, the markers stay.
import type { Feature } from 'geojson';

import { mapColors, structureColours } from '@/assets/theme';
import { summariseHole } from '@/geology/holeSummary';
import { type Plane, planeOf } from '@/geology/orientation';
import type { LiveRecords } from '@/geology/records';
import { percentLabel } from '@/geology/recovery';
import type { StructureType } from '@/geology/structure';
import { numberText } from '@/geology/typedNumber';
import { fromMetres, type LengthUnit } from '@/geology/units';
import type { Sight, Sights } from '@/visibility/sight';
import { type Drawing, type Marker, MARKER_KINDS, type View } from '@/visibility/view';

import { drawableText, MAP_FONT } from './artwork';
import { type MapDescription, type MapLayer, pointFeature, shapeSource } from './description';
import { shownAround, worldsOf } from './picking';
import { type CameraGoal, worldWidth } from './viewport';

/** With more markers than this around the screen, each cell of a grid annotates one. */
const CROWD = 150;
const CELL_PX = 72;
const LONGEST_LABEL = 24;

export interface Surroundings extends CameraGoal {
  /** How far from the centre to annotate. */
  reachPx: number;
}

const TEXT = { 'text-field': ['get', 'text'], 'text-font': [MAP_FONT], 'text-anchor': ['get', 'anchor'] };
const HALO = { 'text-halo-color': mapColors.casing, 'text-halo-width': 1.6 };

const SYMBOL_LAYERS: MapLayer[] = [
  {
    id: 'symbols',
    type: 'symbol',
    source: 'symbols',
    layout: {
      'icon-image': ['get', 'icon'],
      'icon-size': 0.5,
      'icon-rotate': ['get', 'dipDirDeg'],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
    paint: { 'icon-color': ['get', 'color'], 'icon-halo-color': mapColors.casing, 'icon-halo-width': 1.2 },
  },
];

const LABEL_LAYERS: MapLayer[] = [
  {
    id: 'dips',
    type: 'symbol',
    source: 'labels',
    filter: ['==', ['get', 'role'], 'dip'],
    layout: { ...TEXT, 'text-size': 11, 'text-radial-offset': 1.5, 'text-rotation-alignment': 'map' },
    paint: { ...HALO, 'text-color': ['get', 'color'] },
  },
  // The upper layer has the first claim to room.
  ...MARKER_KINDS.map((kind): MapLayer => ({
    id: `${kind}-labels`,
    type: 'symbol',
    source: 'labels',
    filter: ['==', ['get', 'role'], kind],
    layout: { ...TEXT, 'text-size': 13, 'text-radial-offset': 0.95, 'text-max-width': LONGEST_LABEL },
    paint: { ...HALO, 'text-color': mapColors.label },
  })),
];

const ANCHORS = ['bottom', 'bottom-left', 'left', 'top-left', 'top', 'top-right', 'right', 'bottom-right'];

/** The anchor that sets a text off in this direction from its marker. */
function anchorTowards(directionDeg: number): string {
  return ANCHORS[Math.round(directionDeg / 45) & 7];
}

function planesAt(records: LiveRecords, marker: Marker): (Plane & { type: StructureType })[] {
  return records.childrenOf('structure', marker.id).flatMap((structure) => {
    const plane = planeOf(structure);
    return plane ? { ...plane, type: structure.type } : [];
  });
}

function labelText(records: LiveRecords, marker: Marker, label: Drawing['label'], unit: LengthUnit): string {
  if (label === 'id') return marker.name;
  if ('lithology' in marker) return marker.lithology ?? '';
  if (label === 'depth') {
    return marker.totalDepthM === null
      ? ''
      : `${numberText(fromMetres(marker.totalDepthM, unit), 1)} ${unit}`;
  }
  const { rqdPct } = summariseHole(records.childrenOf('run', marker.id), marker);
  return rqdPct === null ? '' : `RQD ${percentLabel(rqdPct)}`;
}

/** The grid is fixed to the ground, so the same markers keep their labels as the map is dragged. */
function thinned(sight: Sight, around: Surroundings, annotate: (marker: Marker) => Feature[]): Feature[] {
  const places = shownAround(sight, around.centre, around.zoom, around.reachPx);
  if (places.length <= CROWD) return places.flatMap((place) => annotate(sight.markers[place]));
  const worlds = worldsOf(sight.markers);
  const cells = Math.ceil(worldWidth(Math.round(around.zoom * 2) / 2) / CELL_PX);
  const taken = new Set<number>();
  const features: Feature[] = [];
  for (const place of places) {
    const cell = Math.floor(worlds[place].y * cells) * cells + Math.floor(worlds[place].x * cells);
    if (taken.has(cell)) continue;
    const own = annotate(sight.markers[place]);
    if (own.length > 0) taken.add(cell);
    features.push(...own);
  }
  return features;
}

export interface Annotations {
  /** Drawn under the markers. */
  symbols: MapDescription;
  labels: MapDescription;
}

export function annotationsOf(
  records: LiveRecords,
  sights: Sights,
  drawing: View['drawing'],
  unit: LengthUnit,
  around: Surroundings,
): Annotations {
  const symbolsOf = (marker: Marker): Feature[] =>
    planesAt(records, marker).map(({ dipDeg, dipDirDeg, type }) =>
      pointFeature(marker, {
        name: marker.name,
        role: 'dip',
        icon: dipDeg === 0 ? 'horizontal' : dipDeg === 90 ? 'vertical' : 'inclined',
        dipDirDeg,
        color: structureColours[type],
        text: dipDeg % 90 === 0 ? '' : String(Math.round(dipDeg)),
        anchor: anchorTowards(dipDirDeg),
      }),
    );
  const symbols = drawing.point.orientation ? thinned(sights.point, around, symbolsOf) : [];

  const labels = MARKER_KINDS.flatMap((kind) => {
    const { label, orientation } = drawing[kind];
    if (label === 'off') return [];
    return thinned(sights[kind], around, (marker) => {
      const whole = drawableText(labelText(records, marker, label, unit));
      if (!whole) return [];
      // The end of a long ID is what tells it from its neighbours.
      const text = whole.length > LONGEST_LABEL ? `…${whole.slice(1 - LONGEST_LABEL)}` : whole;
      // A label keeps to the side away from its trace or its dip.
      const busyDeg = 'azimuthDeg' in marker ? marker.azimuthDeg : planesAt(records, marker)[0]?.dipDirDeg;
      const anchor = anchorTowards(orientation ? (busyDeg ?? 270) + 180 : 90);
      return [pointFeature(marker, { name: marker.name, role: kind, text, anchor })];
    });
  });

  return {
    symbols: { sources: [shapeSource('symbols', symbols)], layers: SYMBOL_LAYERS },
    labels: { sources: [shapeSource('labels', [...labels, ...symbols])], layers: LABEL_LAYERS },
  };
}

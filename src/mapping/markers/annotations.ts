// Labels and strike-and-dip symbols, for the shown markers near the screen and no others. So a hidden
// marker's label takes no room, and the map lays out a screenful however large the project is.
// They have sources of their own: if the glyphs fail to load, the markers still show.
import type { Feature } from 'geojson';

import { mapColors, structureColours } from '@/assets/theme';
import { summariseHole } from '@/geology/holes/holeSummary';
import { percentLabel } from '@/geology/intervals/runs/recovery';
import { type Plane, planeOf } from '@/geology/structures/orientation';
import type { StructureType } from '@/records/kinds/structure';
import type { LiveRecords } from '@/records/register';
import { numberText } from '@/util/typedNumber';
import { fromMetres, type LengthUnit } from '@/util/units';
import type { ShownSet, ShownSets } from '@/visibility/shownSet';
import { type Drawing, type Marker, MARKER_KINDS, type View } from '@/visibility/view';

import { type MapDescription, type MapLayer, pointFeature, shapeSource } from '../description';
import { type CameraGoal, turned, worldWidth, type XY } from '../viewport';
import { drawableText, MAP_FONT } from './artwork';
import { anchorOf, LABEL_GAP_PX, LABEL_SIZE_PX, LabelPlacer, sideTowards } from './labelSides';
import { shownAround, worldsOf } from './picking';

/** With more markers than this around the screen, each cell of a grid annotates one. */
const MAX_WITHOUT_THINNING = 150;
const CELL_PX = 72;
const SYMBOL_PX = 40;
const LONGEST_LABEL = 24;

interface AnnotatedArea extends CameraGoal {
  /** How far from the centre to annotate. */
  reachPx: number;
  /** The direction that is up the screen. Text stays upright, so its sides are the screen's. */
  upDeg?: number;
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
    layout: { ...TEXT, 'text-size': 11, 'text-radial-offset': 1.5 },
    paint: { ...HALO, 'text-color': ['get', 'color'] },
  },
  // Where labels collide, the upper layer wins.
  ...MARKER_KINDS.map((kind): MapLayer => ({
    id: `${kind}-labels`,
    type: 'symbol',
    source: 'labels',
    filter: ['==', ['get', 'role'], kind],
    layout: {
      ...TEXT,
      'text-size': LABEL_SIZE_PX,
      'text-radial-offset': LABEL_GAP_PX / LABEL_SIZE_PX,
      'text-padding': 0,
      'text-max-width': LONGEST_LABEL,
    },
    paint: { ...HALO, 'text-color': mapColors.label },
  })),
];

function planesAt(records: LiveRecords, marker: Marker): (Plane & { type: StructureType })[] {
  return records.childrenOf('structure', marker.id).flatMap((structure) => {
    const plane = planeOf(structure);
    return plane ? { ...plane, type: structure.type } : [];
  });
}

function labelText(records: LiveRecords, marker: Marker, label: Drawing['label'], unit: LengthUnit): string {
  if (label === 'off') return '';
  if (label === 'id') return marker.name;
  if (marker.kind === 'point') return marker.lithology ?? '';
  if (label === 'depth') {
    return marker.totalDepthM === null
      ? ''
      : `${numberText(fromMetres(marker.totalDepthM, unit), 1)} ${unit}`;
  }
  const { rqdPct } = summariseHole(records.childrenOf('run', marker.id), marker);
  return rqdPct === null ? '' : `RQD ${percentLabel(rqdPct)}`;
}

/** A shown marker near the screen, in screen points from the world's corner. */
interface Spot extends XY {
  marker: Marker;
}

/** With too many markers, each grid cell keeps the first marker that has something to draw. */
function spotsOf(
  shownSet: ShownSet,
  { centre, zoom, reachPx, upDeg = 0 }: AnnotatedArea,
  draws: (marker: Marker) => boolean,
): Spot[] {
  const places = shownAround(shownSet, centre, zoom, reachPx);
  const worlds = worldsOf(shownSet.markers);
  const scale = worldWidth(zoom);
  // The grid is fixed to the ground, so the same markers keep their labels as the map is dragged.
  const cells = Math.ceil(worldWidth(Math.round(zoom * 2) / 2) / CELL_PX);
  const taken = new Set<number>();
  const spots: Spot[] = [];
  for (const place of places) {
    const { x, y } = worlds[place];
    if (places.length > MAX_WITHOUT_THINNING) {
      const cell = Math.floor(y * cells) * cells + Math.floor(x * cells);
      if (taken.has(cell) || !draws(shownSet.markers[place])) continue;
      taken.add(cell);
    }
    spots.push({ marker: shownSet.markers[place], ...turned({ x: x * scale, y: y * scale }, -upDeg) });
  }
  return spots;
}

/** Every plane of each point that is clear of the points already drawn. */
function symbolFeatures(records: LiveRecords, shownSet: ShownSet, around: AnnotatedArea): Feature[] {
  const drawn: Spot[] = [];
  return spotsOf(shownSet, around, (marker) => planesAt(records, marker).length > 0).flatMap((spot) => {
    const { marker, x, y } = spot;
    const planes = planesAt(records, marker);
    if (planes.length === 0 || drawn.some((other) => Math.hypot(other.x - x, other.y - y) < SYMBOL_PX))
      return [];
    drawn.push(spot);
    return planes.map(({ dipDeg, dipDirDeg, type }) =>
      pointFeature(marker, {
        name: marker.name,
        role: 'dip',
        icon: dipDeg === 0 ? 'horizontal' : dipDeg === 90 ? 'vertical' : 'inclined',
        dipDirDeg,
        color: structureColours[type],
        text: dipDeg % 90 === 0 ? '' : String(Math.round(dipDeg)),
        anchor: anchorOf(sideTowards(dipDirDeg - (around.upDeg ?? 0))),
      }),
    );
  });
}

function labelFeatures(
  records: LiveRecords,
  shownSets: ShownSets,
  drawing: View['drawing'],
  unit: LengthUnit,
  around: AnnotatedArea,
): Feature[] {
  const textOf = (marker: Marker): string => labelText(records, marker, drawing[marker.kind].label, unit);
  // Holes are few, so their labels are placed first.
  const spots = [shownSets.hole, shownSets.point].flatMap((shownSet) =>
    spotsOf(shownSet, around, (marker) => textOf(marker) !== ''),
  );
  const placer = new LabelPlacer(spots);
  return spots.flatMap((spot) => {
    const { marker } = spot;
    const whole = drawableText(textOf(marker));
    if (!whole) return [];
    // The end of a long ID is what tells it from its neighbours.
    const text = whole.length > LONGEST_LABEL ? `…${whole.slice(1 - LONGEST_LABEL)}` : whole;
    // A label keeps to the side away from its trace or its dip.
    const busyDeg = marker.kind === 'hole' ? marker.azimuthDeg : planesAt(records, marker)[0]?.dipDirDeg;
    const busy = drawing[marker.kind].orientation && typeof busyDeg === 'number';
    const wantedDeg = busy ? busyDeg + 180 - (around.upDeg ?? 0) : 90;
    const side = placer.claim(spot, text.length, sideTowards(wantedDeg));
    if (side === null) return [];
    return [pointFeature(marker, { name: marker.name, role: marker.kind, text, anchor: anchorOf(side) })];
  });
}

interface Annotations {
  /** Drawn under the markers. */
  symbols: MapDescription;
  labels: MapDescription;
}

export function annotationsOf(
  records: LiveRecords,
  shownSets: ShownSets,
  drawing: View['drawing'],
  unit: LengthUnit,
  around: AnnotatedArea,
): Annotations {
  const symbols = drawing.point.orientation ? symbolFeatures(records, shownSets.point, around) : [];
  const labels = labelFeatures(records, shownSets, drawing, unit, around);
  return {
    symbols: { sources: [shapeSource('symbols', symbols)], layers: SYMBOL_LAYERS },
    labels: { sources: [shapeSource('labels', [...labels, ...symbols])], layers: LABEL_LAYERS },
  };
}

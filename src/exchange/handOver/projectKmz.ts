// Every field is an attribute. A placemark's own description is left empty, as viewers read it as HTML.
import { strToU8 } from 'fflate';

import kmzIcons from '@/assets/map/kmzIcons.json';
import { mapColors } from '@/assets/theme';
import { type LatLon, lonNear } from '@/coordinates/position';
import { stretchesOf } from '@/geology/tracks/trackRules';
import { distinctName } from '@/geology/twins';
import { planTraceOf } from '@/mapping/traces/planTrace';
import type { Part } from '@/records/kinds/layer';
import { type MarkerStyle, markerStylesOf, styleOrDefault } from '@/records/kinds/markerStyle';
import { type TrackFields } from '@/records/kinds/track';
import { unpackVertices } from '@/records/packedVertices';
import type { Hole, Point } from '@/records/register';
import type { OpenProject } from '@/storage/project/openProject';
import { inNameOrder } from '@/util/names';
import { type OnProgress, progressTicker, stage } from '@/util/progress';

import { kmlText, type Placemark } from '../kml/writeKml';
import { holesTable } from '../tables/kinds/holesTable';
import { pointsTable } from '../tables/kinds/pointsTable';
import { zipBytes } from '../zip/writeZip';
import { siteRows } from './siteRows';
import type { Includes } from './tablesZip';

/** The marker size that is drawn at a viewer's usual icon size. */
const USUAL_SIZE_PX = 18;

const vertexOf = ({ lat, lon }: LatLon): number[] => [Number(lon.toFixed(8)), Number(lat.toFixed(8))];

function placemark(
  name: string,
  color: string,
  parts: Part[],
  attributes: Placemark['attributes'],
): Placemark {
  return { name, description: '', attributes, parts, color, widthPx: 3, fillColor: color, fillOpacity: 0 };
}

function siteMark(project: OpenProject, site: Point | Hole, style: MarkerStyle): Placemark {
  const [fields] = siteRows(site.kind === 'point' ? pointsTable : holesTable, project, site);
  const attributes = {
    ...fields,
    marker_style: style.name,
    created_at: site.createdAt,
    updated_at: site.updatedAt,
  };
  return placemark(
    distinctName(site, project),
    style.color,
    [{ type: 'Point', coordinates: vertexOf(site) }],
    attributes,
  );
}

/** In plan, on the ground: a viewer would hide a line that ran below it. */
function traceMark(project: OpenProject, site: Point | Hole, { color }: MarkerStyle): Placemark[] {
  const trace = site.kind === 'hole' && planTraceOf(site, project);
  if (!trace) return [];
  const name = distinctName(site, project);
  const coordinates = trace.line.map(([lon, lat]) => vertexOf({ lat, lon: lonNear(lon, 0) }));
  const attributes = {
    hole_id: name,
    to_m: trace.endM.toFixed(3),
    surveyed: trace.path.surveyed ? 'yes' : 'no',
  };
  return [placemark(name, color, [{ type: 'LineString', coordinates }], attributes)];
}

function trackMark({ name, startedAt, endedAt, lengthM, vertices: packed }: TrackFields): Placemark {
  const vertices = unpackVertices(packed);
  const parts = stretchesOf(vertices).map((stretch): Part =>
    stretch.length > 1
      ? { type: 'LineString', coordinates: stretch.map(vertexOf) }
      : { type: 'Point', coordinates: vertexOf(stretch[0]) },
  );
  return placemark(name, mapColors.track, parts, {
    started_at: startedAt,
    ended_at: endedAt ?? '',
    length_m: lengthM.toFixed(3),
    vertex_accuracy_m: vertices.map(({ accuracyM }) => accuracyM).join(' '),
    vertex_elev_m: vertices.map(({ elevM }) => elevM?.toFixed(1) ?? 'none').join(' '),
    vertex_time: vertices.map(({ timeMs }) => new Date(timeMs).toISOString()).join(' '),
  });
}

/** The writer gives each placemark one IconStyle, in order, with the colour alone. */
function withIcons(kml: string, styles: readonly MarkerStyle[]): string {
  let place = 0;
  return kml.replace(/<\/IconStyle>/g, (end) => {
    const style = styles[place++];
    if (!style) return end;
    return `<scale>${(style.sizePx / USUAL_SIZE_PX).toFixed(2)}</scale><Icon><href>${style.shape}.png</href></Icon>${end}`;
  });
}

export async function projectKmz(
  project: OpenProject,
  includes: Includes,
  tracks: readonly TrackFields[],
  onProgress?: OnProgress,
): Promise<Uint8Array> {
  const known = markerStylesOf(project.all('markerStyle'));
  const sites = [...inNameOrder(project.all('point')), ...inNameOrder(project.all('hole'))].filter(includes);
  const styles = sites.map(({ styleId, kind }) => styleOrDefault(known, styleId, kind));
  const marks: Record<'point' | 'hole' | 'trace' | 'track', Placemark[]> = {
    point: [],
    hole: [],
    trace: [],
    track: [],
  };
  const tick = progressTicker(stage(onProgress, 0, 0.25));
  for (const [index, site] of sites.entries()) {
    marks[site.kind].push(siteMark(project, site, styles[index]));
    marks.trace.push(...traceMark(project, site, styles[index]));
    await tick(index, sites.length);
  }
  for (const track of tracks) {
    if (track.vertices.count > 0) marks.track.push(trackMark(track));
    await tick(1, 1);
  }
  const folders = [
    { name: 'Points', placemarks: marks.point },
    { name: 'Drillholes', placemarks: marks.hole },
    { name: 'Drillhole traces', placemarks: marks.trace },
    { name: 'Tracks', placemarks: marks.track },
  ].filter(({ placemarks }) => placemarks.length > 0);
  const kml = await kmlText(project.settings.name, folders, stage(onProgress, 0.25, 0.5));
  // A KMZ carries its own icons, as Google Earth's are fetched from the network.
  const icons = [...new Set(styles.map(({ shape }) => shape))].map((shape) => ({
    name: `${shape}.png`,
    content: strToU8(atob(kmzIcons[shape]), true),
  }));
  return zipBytes(
    [{ name: 'doc.kml', content: withIcons(kml, styles), deflate: true }, ...icons],
    stage(onProgress, 0.5, 1),
  );
}

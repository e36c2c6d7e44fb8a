import type { Part, Picture, ShapeFields, Vertex } from '@/records/kinds/layer';
import { type OnProgress, progressTicker } from '@/util/progress';

import { writableText } from '../writableText';

export const KMZ_TYPE = 'application/vnd.google-earth.kmz';

export type Placemark = Omit<ShapeFields, 'layerId' | 'sequence'>;
interface KmlFolder {
  name: string;
  placemarks: readonly Placemark[];
  pictures?: readonly Picture[];
}

const escaped = (text: string): string =>
  writableText(text).replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);
const tag = (name: string, content: string | number): string => `<${name}>${content}</${name}>`;
const coordinates = (path: readonly Vertex[]): string => tag('coordinates', path.join(' '));

/** KML's order is alpha, blue, green, red. */
function color(hex: string, opacity = 1): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return tag('color', alpha.padStart(2, '0') + hex.replace(/#(..)(..)(..)/, '$3$2$1').toLowerCase());
}

function geometry(part: Part): string {
  if (part.type === 'Point') return tag('Point', coordinates([part.coordinates]));
  if (part.type === 'LineString')
    return tag('LineString', tag('tessellate', 1) + coordinates(part.coordinates));
  const rings = part.coordinates.map((ring, index) =>
    tag(index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs', tag('LinearRing', coordinates(ring))),
  );
  return tag('Polygon', rings.join(''));
}

function placemark(mark: Placemark): string {
  const data = Object.entries(mark.attributes).map(
    ([name, value]) => `<Data name="${escaped(name)}">${tag('value', escaped(value))}</Data>`,
  );
  const style =
    tag('IconStyle', color(mark.color)) +
    tag('LineStyle', color(mark.color) + tag('width', mark.widthPx)) +
    tag('PolyStyle', color(mark.fillColor, mark.fillOpacity));
  const parts = mark.parts.map(geometry).join('');
  return tag(
    'Placemark',
    tag('name', escaped(mark.name)) +
      (mark.description && tag('description', escaped(mark.description))) +
      tag('Style', style) +
      (data.length > 0 ? tag('ExtendedData', data.join('')) : '') +
      (mark.parts.length > 1 ? tag('MultiGeometry', parts) : parts),
  );
}

function groundOverlay({ name, file, corners, opacity }: Picture): string {
  const [[west, north], [east, top], [right, south], [left, bottom]] = corners;
  const upright = north === top && east === right && west === left && south === bottom;
  const frame = upright
    ? tag('LatLonBox', tag('north', north) + tag('south', south) + tag('east', east) + tag('west', west))
    : tag('gx:LatLonQuad', coordinates([...corners].reverse()));
  const icon = tag('Icon', tag('href', escaped(file)));
  return tag('GroundOverlay', tag('name', escaped(name)) + color('#ffffff', opacity) + icon + frame);
}

export async function kmlText(
  name: string,
  folders: readonly KmlFolder[],
  onProgress?: OnProgress,
): Promise<string> {
  const tick = progressTicker(onProgress);
  const total = folders.reduce((sum, { placemarks }) => sum + placemarks.length, 0);
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">',
    `<Document>${tag('name', escaped(name))}`,
  ];
  for (const folder of folders) {
    lines.push(`<Folder>${tag('name', escaped(folder.name))}`, ...(folder.pictures ?? []).map(groundOverlay));
    for (const mark of folder.placemarks) {
      lines.push(placemark(mark));
      await tick(lines.length, total);
    }
    lines.push('</Folder>');
  }
  return `${lines.join('\n')}\n</Document></kml>\n`;
}

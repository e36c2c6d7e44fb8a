// A geometry with one unreadable vertex is refused whole: leaving the vertex out would move the line.
import { LEAST_VERTICES, partFrom } from '@/mapping/layers/shapes';
import type { Part, Picture, Vertex } from '@/records/kinds/layer';
import { RADIANS_PER_DEGREE } from '@/util/arithmetic';

import { child, findAll, textOf, type XmlNode } from './xmlElements';

const numberOf = (text: string): number => (text === '' ? NaN : Number(text));

function isPlace(vertex: Vertex): boolean {
  return (
    vertex.length <= 3 &&
    vertex.every(Number.isFinite) &&
    Math.abs(vertex[0]) <= 360 &&
    Math.abs(vertex[1]) <= 90
  );
}

function pathOf(node: XmlNode | undefined): Vertex[] {
  // Runs of spaces are shortened first: looking for a comma from each space of a long run takes minutes.
  const tuples = textOf(node, 'coordinates')
    .replace(/\s+/g, ' ')
    .replace(/ , ?|, /g, ',')
    .replace(/,$/, '')
    .split(' ');
  return tuples.map((tuple) => tuple.split(',').map(numberOf));
}

/** A 3D symbol, such as a strike and dip, stands for the point where it is placed. */
function locationOf(model: XmlNode): Vertex {
  const [lon, lat, height] = ['longitude', 'latitude', 'altitude'].map((name) =>
    textOf(child(model, 'Location'), name),
  );
  return (height ? [lon, lat, height] : [lon, lat]).map(numberOf);
}

function ringOf(node: XmlNode): Vertex[] {
  const path = pathOf(node);
  const [first, last] = [path[0], path[path.length - 1]];
  return first[0] === last[0] && first[1] === last[1] ? path.slice(0, -1) : path;
}

function checked(type: Part['type'], paths: Vertex[][]): Part | null {
  const sound =
    paths.length > 0 && paths.every((path) => path.length >= LEAST_VERTICES[type] && path.every(isPlace));
  return sound ? partFrom(type, paths) : null;
}

function partOf(node: XmlNode): Part | null {
  if (node.name === 'Model') return checked('Point', [[locationOf(node)]]);
  if (node.name === 'Point') return checked('Point', [pathOf(node)]);
  if (node.name === 'Track') {
    const path = findAll(node, ['coord']).flatMap(({ text }) =>
      text.trim()
        ? [
            text
              .trim()
              .split(/[\s,]+/)
              .map(Number),
          ]
        : [],
    );
    return checked(path.length === 1 ? 'Point' : 'LineString', [path]);
  }
  if (node.name !== 'Polygon') return checked('LineString', [pathOf(node)]);
  const rings = (side: string): XmlNode[] =>
    findAll(node, [side]).flatMap((each) => findAll(each, ['LinearRing']));
  const outer = rings('outerBoundaryIs');
  return outer.length === 1 ? checked('Polygon', [...outer, ...rings('innerBoundaryIs')].map(ringOf)) : null;
}

/** Null for each part that cannot be drawn. */
export function partsOf(placemark: XmlNode): (Part | null)[] {
  return findAll(placemark, ['Point', 'LineString', 'LinearRing', 'Polygon', 'Track', 'Model']).map(partOf);
}

export function cornersOf(overlay: XmlNode): Picture['corners'] | null {
  const quad = child(overlay, 'LatLonQuad');
  // A quad runs anticlockwise from the bottom left.
  const corners = quad ? pathOf(quad).slice(0, 4).reverse() : boxCorners(child(overlay, 'LatLonBox'));
  if (corners.length !== 4 || !corners.every(isPlace)) return null;
  return corners.map(([lon, lat]) => [lon, lat]) as Picture['corners'];
}

function boxCorners(box: XmlNode | undefined): Vertex[] {
  const [north, south, west, typedEast] = ['north', 'south', 'west', 'east'].map((side) =>
    numberOf(textOf(box, side)),
  );
  const east = typedEast < west ? typedEast + 360 : typedEast;
  const corners = [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
  const turn = Number(textOf(box, 'rotation')) * RADIANS_PER_DEGREE;
  if (turn === 0) return corners;
  // Anticlockwise, and on the ground, where a degree of longitude is shorter than one of latitude.
  const [lon, lat] = [(west + east) / 2, (north + south) / 2];
  const shrink = Math.cos(lat * RADIANS_PER_DEGREE);
  return corners.map((corner) => {
    const [x, y] = [(corner[0] - lon) * shrink, corner[1] - lat];
    return [
      lon + (x * Math.cos(turn) - y * Math.sin(turn)) / shrink,
      lat + x * Math.sin(turn) + y * Math.cos(turn),
    ];
  });
}

// Run by kmlLimits.test.ts in a process with a small heap: node job.js FOLDER LIMIT SIZE.
// It imports a KML or KMZ of that size in that respect, reopens the project, and prints what came of it.
import { crc32, deflateSync } from 'node:zlib';

import { importLayer } from '@/exchange/kml/layerFiles';
import { vertexCount } from '@/mapping/layers/shapes';
import { BLANK_PROJECT } from '@/records/kinds/project';
import { runFields } from '@test/support/fields';
import { kml, kmlFile, kmlOverlay, kmlPoint, kmz } from '@test/support/kml';

import { desktopLibrary } from '../../scripts/support/desktop';

const repeated = (count, make) => Array.from({ length: count }, (_, place) => make(place)).join('');
const line = (vertices) =>
  `<Placemark><LineString><coordinates>${vertices}</coordinates></LineString></Placemark>`;

/** 150,000 of these take nearly 50 MB. One Cyrillic letter doubles the memory of the whole text. */
const station = (place) =>
  kmlPoint(
    `${(121 + place / 1e6).toFixed(6)},-30.751234,410.5`,
    `<name>Ж-${place}</name><description>Quartz vein in sheared basalt, ${place}</description>
    <Style><IconStyle><color>ff0080ff</color></IconStyle></Style>
    <ExtendedData><Data name="au"><value>${place}</value></Data></ExtendedData>`,
  );

/** A GIS layer with a wide table: 20,000 of these take nearly 50 MB. */
function tabled(place) {
  const cells = repeated(60, (column) => `<SimpleData name="c${column}">${place}</SimpleData>`);
  return kmlPoint('121.5,-30.5', `<ExtendedData><SchemaData>${cells}</SchemaData></ExtendedData>`);
}

/** All black, at one bit a pixel. */
function blackPng(width, height) {
  const number = (value) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const chunk = (type, ...data) => {
    const body = Buffer.concat([Buffer.from(type), ...data]);
    return [number(body.length - 4), body, number(crc32(body))];
  };
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    ...chunk('IHDR', number(width), number(height), Buffer.from([1, 0, 0, 0, 0])),
    ...chunk('IDAT', deflateSync(Buffer.alloc(height * (1 + Math.ceil(width / 8))))),
    ...chunk('IEND'),
  ]);
}
const pngOfBytes = (bytes) => Buffer.concat([blackPng(1, 1)], bytes);

/** Empty tags and spaces, the text that costs most memory as a tree. */
const emptyTags = (letters) => '<a/>'.repeat(letters / 4).padEnd(letters);
const POINT = kmlPoint('1,2');

const FILES = {
  shapes: (count) => kml(repeated(count, station)),
  projectRecords: () => kml(repeated(150_000, station)),
  tableRows: (count) => kml(repeated(count, tabled)),
  kmlBytes: (bytes) => kml(POINT + emptyTags(bytes - kml(POINT).length)),
  kmzBytes(bytes) {
    const overlays = kmlOverlay('a.png').repeat(50);
    return kmz(overlays, { 'a.png': pngOfBytes(bytes - kml(overlays).length) }, 0);
  },
  depth: (depth) => kml('<Folder>'.repeat(depth - 5) + POINT + '</Folder>'.repeat(depth - 5)),
  vertices: (count) =>
    kml(line('121.4712,-30.75123,0 '.repeat(20)).repeat(100_000) + POINT.repeat(count - 2e6)),
  shapeVertices: (count) => kml(line('121.5,-30.5,0 '.repeat(count))),
  elementLetters: (letters) =>
    kml(kmlPoint('1,2', emptyTags(letters - POINT.replace(/<.?Placemark>/g, '').length))),
  spaces: (count) => kml(line(`1,2${' '.repeat(count)}3,4`)),
  styleUrlLetters: (count) => kml(kmlPoint('1,2', `<styleUrl>${'x'.repeat(count)}</styleUrl>`)),
  overlays: (count) => kmz(kmlOverlay('a.png').repeat(count), { 'a.png': pngOfBytes(10e6) }),
  overlayPixels: (pixels) =>
    kmz(kmlOverlay('a.png').repeat(10), { 'a.png': blackPng(4000, pixels / 40_000) }),
};

async function importInto(library, limit, size) {
  const project = await library.create({ ...BLANK_PROJECT, name: 'Limit' });
  const file = kmlFile(FILES[limit](size));
  // Besides the shapes there are their layer, the project's settings and this device's name.
  const runs = limit === 'projectRecords' ? size - 150_003 : 0;
  await project.saveAll(
    Array.from({ length: runs }, (_, place) => ({
      kind: 'run',
      id: `run-${place}`,
      fields: runFields('hole', place, place + 1),
    })),
  );
  await project.settled();
  await importLayer(project, file);
  await project.settled();
  return project.id;
}

async function run([folder, limit, size]) {
  const id = await importInto(desktopLibrary(folder), limit, Number(size));
  const project = await desktopLibrary(folder).open(id);
  const shapes = project.all('shape');
  return {
    shapes: shapes.length,
    vertices: vertexCount(shapes.flatMap(({ parts }) => parts)),
    pictures: project.all('layer')[0].pictures.length,
    // Pictures lie outside the heap, so its cap does not hold them.
    peakMb: process.resourceUsage().maxRSS / 1024,
  };
}

run(process.argv.slice(2))
  .catch(({ message }) => ({ refused: message }))
  .then((outcome) => console.log(JSON.stringify(outcome)));

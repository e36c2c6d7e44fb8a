import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { strToU8 } from 'fflate';
import jpeg from 'jpeg-js';
import { PNG } from 'pngjs';

import { courseBetween } from '@/coordinates/geodesic';
import { placeOf } from '@/mapping/layers/shapes';
import { kmlFile, kmlOverlay, kmlPoint, kmz } from '@test/support/kml';
import { memoryProject } from '@test/support/projects';
import { describeWithReference, referencePath } from '@test/support/reference';

import { importLayer, layerKmz } from './layerFiles';
import { readKml } from './readKml';

const PIXELS = { width: 16, height: 8, data: Buffer.from(Array.from({ length: 512 }, (_, at) => at * 37)) };
const PICTURES = { png: PNG.sync.write(PIXELS), jpg: jpeg.encode(PIXELS).data };
const withPicture = (bytes) => readKml(kmlFile(kmz(kmlOverlay('a'), { a: bytes })));

test.each([
  ['geolog%C3%ADa.png', 'geología.png'],
  ['geología.png', 'geologi\u0301a.png'],
  ['geolog%C3%ADa.png', 'geolog%C3%ADa.png'],
  ['files/Sheet%201%20%231.PNG', 'files/sheet 1 #1.png'],
  ['.\\files\\%D0%96.png', 'files/Ж.png'],
  ['50% Fe%FE.png', '50% Fe%FE.png'],
])('an overlay that names %s finds %s', async (href, name) => {
  const { overlays, skipped } = await readKml(kmlFile(kmz(kmlOverlay(href), { [name]: PICTURES.png })));
  expect([overlays.length, skipped]).toEqual([1, {}]);
});

test.each([
  ['whose picture is damaged', kmlOverlay('a.png'), PICTURES.png.subarray(0, 100)],
  ['whose picture is damaged', kmlOverlay('a.png'), new Uint8Array()],
  ['whose picture is not a PNG or JPEG', kmlOverlay('a.png'), strToU8('II*\0')],
  ['whose picture is not inside the file', kmlOverlay('https://example.invalid/a.png'), PICTURES.png],
  ['with no usable corners', kmlOverlay('a.png', '<north>6597103</north>'), PICTURES.png],
])('an overlay %s is skipped for that reason', async (reason, overlay, bytes) => {
  const project = await memoryProject();
  const { summary } = await importLayer(project, kmlFile(kmz(kmlPoint('1,2') + overlay, { 'a.png': bytes })));
  expect(summary).toBe(`1 imported, 1 skipped: 1 ground overlay ${reason}.`);
  expect(project.all('layer')[0].pictures).toEqual([]);
});

test.each(Object.entries(PICTURES))(
  'a %s is taken whole, and skipped if cut anywhere',
  async (extension, bytes) => {
    expect((await withPicture(bytes)).overlays[0].picture).toMatchObject({ extension, pixels: 128 });
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 2, max: bytes.length - 1 }), async (length) =>
        expect((await withPicture(bytes.subarray(0, length))).skipped).toEqual({ pictureDamaged: 1 }),
      ),
    );
  },
);

test('a PNG with a changed bit before its last chunk is skipped', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(PICTURES.png.length - 13), fc.nat(7), async (at, bit) => {
      const bytes = Uint8Array.from(PICTURES.png);
      bytes[at] ^= 1 << bit;
      expect((await withPicture(bytes)).overlays).toEqual([]);
    }),
  ));

test('a picture that was damaged inside the zip costs only its overlay', async () => {
  const zip = kmz(kmlPoint('1,2') + kmlOverlay('a.jpg'), { 'a.jpg': PICTURES.jpg }, 0);
  zip[Buffer.from(zip).indexOf('JFIF')] ^= 1;
  const { placemarks, skipped } = await readKml(kmlFile(zip));
  expect([placemarks.length, skipped]).toEqual([1, { pictureDamaged: 1 }]);
});

describeWithReference('a real photograph', () => {
  test('is taken as an overlay', async () => {
    const bytes = readFileSync(referencePath('photos/granite-a.jpg'));
    const { width, height } = jpeg.decode(bytes);
    expect((await withPicture(bytes)).overlays[0].picture.pixels).toBe(width * height);
  });
});

test('a rotated overlay turns anticlockwise on the ground, and is exported so', async () => {
  // At 60° south this box is square on the ground.
  const box = '<north>-59.99</north><south>-60.01</south><west>9.98</west><east>10.02</east>';
  const overlay = kmlOverlay('a.png', `${box}<rotation>30</rotation>`);
  const project = await memoryProject();
  const { layerId } = await importLayer(project, kmlFile(kmz(overlay, { 'a.png': PICTURES.png })));
  const [{ corners }] = project.get('layer', layerId).pictures;
  const bearings = corners.map((corner) => courseBetween({ lat: -60, lon: 10 }, placeOf(corner)).bearingDeg);
  expect(bearings).toEqual([285, 15, 105, 195].map((bearing) => expect.closeTo(bearing, 0)));
  expect((await readKml(kmlFile(await layerKmz(project, layerId)))).overlays[0].corners).toEqual(corners);
});

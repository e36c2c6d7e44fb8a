import { readFileSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';

import { courseBetween } from '@/coordinates/geodesic';
import { placeOf, placesOf } from '@/mapping/layers/shapes';
import { fieldsOf } from '@/records/register';
import { bytesSource } from '@/storage/media/projectFiles';
import { cloned, send } from '@test/support/archives';
import { memoryProject } from '@test/support/projects';
import { describeWithReference, referencePath, referenceText } from '@test/support/reference';
import { TILE } from '@test/support/tileServer';

import { importLayer, layerKmz } from './layerFiles';
import { readKml } from './readKml';

const file = (content) => ({
  name: 'map.kml',
  ...bytesSource(typeof content === 'string' ? strToU8(content) : content),
});
const point = (at, more = '') =>
  `<Placemark>${more}<Point><coordinates>${at}</coordinates></Point></Placemark>`;
const kml = (body) => `<kml><Document xsi:schemaLocation="a b">${body}</Document></kml>`;

test('empty coordinates are skipped and counted, under an undeclared prefix too', async () => {
  const text = kml(`${point('121.47, -30.75')}<Placemark><Point><coordinates/></Point></Placemark>`);
  const project = await memoryProject();
  expect((await importLayer(project, file(text))).summary).toMatch(/^1 imported, 1 skipped/);
  expect(project.all('shape')[0].parts).toEqual([{ type: 'Point', coordinates: [121.47, -30.75] }]);
});

test.each([
  ['cut short', kml(point('1,2')).slice(0, -17), /ends too soon/],
  ['misnested', '<kml>\n<Folder></kml>', /line 2/],
  ['empty', '', /is empty/],
  ['a table', 'lat,lon', /not a KML/],
  ['too deep', kml('<Folder>'.repeat(101) + '</Folder>'.repeat(101)), /deeper than 100/],
  ['oversized', new Uint8Array(51 * 2 ** 20), /50 MB/],
  ['a cut KMZ', zipSync({ 'doc.kml': strToU8(kml(point('1,2'))) }).slice(0, 60), /cut short/],
  ['in grid metres', kml(point('353548,6597103')), /no usable coordinates/],
  ['in decimal commas', kml(point('12,47,30,75')), /no usable coordinates/],
  [
    'only a link',
    kml('<NetworkLink><Link><href>https://example.invalid/a.kml</href></Link></NetworkLink>'),
    /1 link/,
  ],
])('a file that is %s adds no layer', async (_, content, message) => {
  const project = await memoryProject();
  await expect(importLayer(project, file(content))).rejects.toThrow(message);
  expect(project.all('layer')).toEqual([]);
});

test('a KMZ that unpacks past the limit is refused by its directory', async () => {
  const zip = zipSync({ 'doc.kml': strToU8(kml(point('1,2'))) });
  new DataView(zip.buffer).setUint32(Buffer.from(zip).indexOf('PK\x01\x02') + 24, 60e6, true);
  await expect(readKml(file(zip))).rejects.toThrow(/50 MB/);
});

test('text stays text, and a colour is read from its normal style', async () => {
  const styles = `<Style id="a"><IconStyle><color>ff0080ff</color></IconStyle></Style>
    <StyleMap id="m"><Pair><key>highlight</key></Pair><Pair><key>normal</key><styleUrl>#a</styleUrl></Pair></StyleMap>`;
  const mark = point('1,2', '<name><![CDATA[<Qz> & "Ж"]]></name><styleUrl>#m</styleUrl>');
  const project = await memoryProject();
  const { layerId } = await importLayer(project, file(kml(styles + mark)));
  const { placemarks } = await readKml(file(await layerKmz(project, layerId)));
  expect(placemarks).toMatchObject([{ name: '<Qz> & "Ж"', color: '#FF8000' }]);
});

describeWithReference('real KML and KMZ files', () => {
  // Placemarks with no geometry, and overlays whose picture is on the web.
  const SKIPPED = {
    'libkml-balloon-image-rel.kmz': { placemark: 1 },
    'libkml-hier.kmz': { placemark: 1, link: 1 },
    'libkml-kmlsamples.kml': { placemark: 1, picture: 1, screen: 7 },
    'libkml-multikml-nodoc.kmz': { placemark: 3 },
    'togeojson-ground_overlay.kml': { picture: 1 },
    'togeojson-nogeomplacemark.kml': { placemark: 1 },
  };
  test.each(Object.entries<any>(JSON.parse(referenceText('kml/expected.json'))))(
    '%s',
    async (name, { ogrinfo }) => {
      const source = file(new Uint8Array(readFileSync(referencePath(`kml/${name}`))));
      const content = await readKml(source);
      const { placemarks, overlays, skipped } = content;
      expect(skipped).toEqual(SKIPPED[name] ?? {});
      const count = placemarks.length + overlays.length;
      expect(count + (skipped.placemark ?? 0) + (skipped.picture ?? 0)).toBe(ogrinfo?.features ?? 3);
      if (count === 0) return;

      const project = await memoryProject();
      const { layerId } = await importLayer(project, source);
      expect(await readKml(file(await layerKmz(project, layerId)))).toEqual({ ...content, skipped: {} });
      if (skipped.picture) return;
      const places = placesOf(project.all('shape'), project.all('layer')[0].pictures);
      const [lons, lats] = [places.map(({ lon }) => lon), places.map(({ lat }) => lat)];
      const bbox = [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)];
      expect(bbox).toEqual(ogrinfo.bbox.map((side) => expect.closeTo(side, 6)));
    },
  );
});

test.each(['\r\n', '\r'])('line ends of %j read as any other', async (end) => {
  const { placemarks } = await readKml(file(kml(point('1,2', `<description>a${end}b</description>`))));
  expect(placemarks[0].description).toBe('a\nb');
});

test('a long file keeps its letters and line ends wherever it is cut for decoding', async () => {
  // Five bytes, so the cuts fall at every place in it.
  const text = 'Ж\r\na'.repeat(300_000);
  const { placemarks } = await readKml(file(kml(point('1,2', `<description>${text}</description>`))));
  expect(placemarks[0].description === 'Ж\na'.repeat(300_000)).toBe(true);
});

test('a rotated overlay turns anticlockwise on the ground, and is exported so', async () => {
  // At 60° south this box is square on the ground.
  const box = '<north>-59.99</north><south>-60.01</south><west>9.98</west><east>10.02</east>';
  const overlay = `<GroundOverlay><Icon><href>a.png</href></Icon><LatLonBox>${box}<rotation>30</rotation></LatLonBox></GroundOverlay>`;
  const project = await memoryProject();
  const { layerId } = await importLayer(
    project,
    file(zipSync({ 'doc.kml': strToU8(kml(overlay)), 'a.png': TILE })),
  );
  const [{ corners }] = project.get('layer', layerId).pictures;
  const bearings = corners.map((corner) => courseBetween({ lat: -60, lon: 10 }, placeOf(corner)).bearingDeg);
  expect(bearings).toEqual([285, 15, 105, 195].map((bearing) => expect.closeTo(bearing, 0)));
  expect((await readKml(file(await layerKmz(project, layerId)))).overlays[0].corners).toEqual(corners);
});

describe('one layer on two devices', () => {
  async function pair() {
    const here = await memoryProject();
    const marks = point('1,2', '<name>A</name>') + point('3,4', '<name>B</name>');
    const { layerId } = await importLayer(here, file(kml(marks)));
    return { here, there: await cloned(here, 'tablet'), layerId };
  }
  const named = (project, name) => project.all('shape').find((shape) => shape.name === name);
  const copy = (project, from, name, id = named(project, from).id) =>
    project.save('shape', id, { ...fieldsOf(named(project, from)), name });
  const names = (project, layerId) =>
    project
      .childrenOf('shape', layerId)
      .map(({ name }) => name)
      .sort();

  test('keeps the shapes that each drew and edited, and a new name', async () => {
    const { here, there, layerId } = await pair();
    await copy(here, 'A', 'A edited');
    await copy(here, 'B', 'Gossan', here.newId());
    await copy(there, 'B', 'B edited');
    await copy(there, 'A', 'Fault', there.newId());
    await there.save('layer', layerId, { ...fieldsOf(there.get('layer', layerId)), name: 'Geology' });
    await send(there, here);
    await send(here, there);
    for (const project of [here, there]) {
      expect(names(project, layerId)).toEqual(['A edited', 'B edited', 'Fault', 'Gossan']);
      expect(project.all('layer')).toMatchObject([{ name: 'Geology' }]);
    }
  });

  test('comes back whole where one deleted it while the other drew in it', async () => {
    const { here, there, layerId } = await pair();
    await here.remove(layerId);
    await copy(there, 'A', 'Fault', there.newId());
    await send(there, here);
    expect(here.get('layer', layerId)).toBeDefined();
    expect(names(here, layerId)).toEqual(['A', 'B', 'Fault']);
  });
});

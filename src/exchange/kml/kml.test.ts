import { readFileSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';

import { fieldsOf } from '@/geology/records';
import { placesOf } from '@/geology/shapes';
import { bytesSource } from '@/storage/projectFiles';
import { memoryProject } from '@test/support/projects';
import { describeWithReference, referencePath, referenceText } from '@test/support/reference';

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

test('edits to different shapes write versions of different records', async () => {
  const project = await memoryProject();
  await importLayer(project, file(kml(point('1,2') + point('3,4'))));
  const [layer, [first, second]] = [project.all('layer')[0], project.all('shape')];
  await project.save('shape', first.id, { ...fieldsOf(first), name: 'Moved' });
  expect([project.get('layer', layer.id), project.get('shape', second.id)]).toEqual([layer, second]);
});

import { readFileSync } from 'node:fs';

import { placesOf } from '@/mapping/layers/shapes';
import { fieldsOf } from '@/records/register';
import { cloned, send } from '@test/support/archives';
import { kml, kmlFile, kmlPoint, kmz } from '@test/support/kml';
import { memoryProject } from '@test/support/projects';
import { describeWithReference, referencePath, referenceText } from '@test/support/reference';

import { importLayer, layerKmz } from './layerFiles';
import { readKml } from './readKml';

test('empty coordinates are skipped and counted, under an undeclared prefix too', async () => {
  const text = kml(`${kmlPoint('121.47, -30.75')}<Placemark><Point><coordinates/></Point></Placemark>`);
  const project = await memoryProject();
  expect((await importLayer(project, kmlFile(text))).summary).toMatch(/^1 imported, 1 skipped/);
  expect(project.all('shape')[0].parts).toEqual([{ type: 'Point', coordinates: [121.47, -30.75] }]);
});

test.each([
  ['cut short', kml(kmlPoint('1,2')).slice(0, -17), /ends too soon/],
  ['misnested', '<kml>\n<Folder></kml>', /line 2/],
  ['empty', '', /is empty/],
  ['a table', 'lat,lon', /not a KML/],
  ['a cut KMZ', kmz(kmlPoint('1,2')).slice(0, 60), /cut short/],
  ['in grid metres', kml(kmlPoint('353548,6597103')), /no usable coordinates/],
  ['in decimal commas', kml(kmlPoint('12,47,30,75')), /no usable coordinates/],
  [
    'only a link',
    kml('<NetworkLink><Link><href>https://example.invalid/a.kml</href></Link></NetworkLink>'),
    /1 link/,
  ],
])('a file that is %s adds no layer', async (_, content, message) => {
  const project = await memoryProject();
  await expect(importLayer(project, kmlFile(content))).rejects.toThrow(message);
  expect(project.all('layer')).toEqual([]);
});

test('a KMZ that unpacks past the limit is refused by its directory', async () => {
  const zip = kmz(kmlPoint('1,2'));
  new DataView(zip.buffer).setUint32(Buffer.from(zip).indexOf('PK\x01\x02') + 24, 60e6, true);
  await expect(readKml(kmlFile(zip))).rejects.toThrow(/50 MB/);
});

test('text stays text, and a colour is read from its normal style', async () => {
  const styles = `<Style id="a"><IconStyle><color>ff0080ff</color></IconStyle></Style>
    <StyleMap id="m"><Pair><key>highlight</key></Pair><Pair><key>normal</key><styleUrl>#a</styleUrl></Pair></StyleMap>`;
  const mark = kmlPoint('1,2', '<name><![CDATA[<Qz> & "Ж"]]></name><styleUrl>#m</styleUrl>');
  const project = await memoryProject();
  const { layerId } = await importLayer(project, kmlFile(kml(styles + mark)));
  const { placemarks } = await readKml(kmlFile(await layerKmz(project, layerId)));
  expect(placemarks).toMatchObject([{ name: '<Qz> & "Ж"', color: '#FF8000' }]);
});

describeWithReference('real KML and KMZ files', () => {
  // Placemarks with no geometry, and overlays whose picture is on the web.
  const SKIPPED = {
    'libkml-balloon-image-rel.kmz': { placemark: 1 },
    'libkml-hier.kmz': { placemark: 1, link: 1 },
    'libkml-kmlsamples.kml': { placemark: 1, pictureMissing: 1, screen: 7 },
    'libkml-multikml-nodoc.kmz': { placemark: 3 },
    'togeojson-ground_overlay.kml': { pictureMissing: 1 },
    'togeojson-nogeomplacemark.kml': { placemark: 1 },
  };
  test.each(Object.entries<any>(JSON.parse(referenceText('kml/expected.json'))))(
    '%s',
    async (name, { ogrinfo }) => {
      const source = kmlFile(new Uint8Array(readFileSync(referencePath(`kml/${name}`))));
      const content = await readKml(source);
      const { placemarks, overlays, skipped } = content;
      expect(skipped).toEqual(SKIPPED[name] ?? {});
      const count = placemarks.length + overlays.length;
      expect(count + (skipped.placemark ?? 0) + (skipped.pictureMissing ?? 0)).toBe(ogrinfo?.features ?? 3);
      if (count === 0) return;

      const project = await memoryProject();
      const { layerId } = await importLayer(project, source);
      expect(await readKml(kmlFile(await layerKmz(project, layerId)))).toEqual({
        ...content,
        skipped: {},
        switchedOff: 0,
      });
      if (skipped.pictureMissing) return;
      const places = placesOf(project.all('shape'), project.all('layer')[0].pictures);
      const [lons, lats] = [places.map(({ lon }) => lon), places.map(({ lat }) => lat)];
      const bbox = [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)];
      expect(bbox).toEqual(ogrinfo.bbox.map((side) => expect.closeTo(side, 6)));
    },
  );
});

test.each(['\r\n', '\r'])('line ends of %j read as any other', async (end) => {
  const { placemarks } = await readKml(kmlFile(kml(kmlPoint('1,2', `<description>a${end}b</description>`))));
  expect(placemarks[0].description).toBe('a\nb');
});

test('a long file keeps its letters and line ends wherever it is cut for decoding', async () => {
  // Five bytes, so the cuts fall at every place in it.
  const text = 'Ж\r\na'.repeat(300_000);
  const { placemarks } = await readKml(kmlFile(kml(kmlPoint('1,2', `<description>${text}</description>`))));
  expect(placemarks[0].description === 'Ж\na'.repeat(300_000)).toBe(true);
});

test('HTML written straight into a placemark loses no words', async () => {
  const description = '<p>Grey shale</p>Dips <b>35</b> degrees<br/>east';
  const mark = kmlPoint(
    '1,2',
    `<name>Unit <i>A</i></name><description>${description}</description>
    <ExtendedData><Data name="ore"><value>Fe<sub>2</sub>O<sub>3</sub></value></Data></ExtendedData>`,
  );
  const { placemarks } = await readKml(kmlFile(kml(mark)));
  expect(placemarks).toMatchObject([{ name: 'Unit A', description, attributes: { ore: 'Fe2O3' } }]);
});

const OFF = '<visibility>0</visibility>';
test.each([
  [kmlPoint('3,4', OFF), '2 imported, 0 skipped. 1 was switched off in the file, and is shown here.'],
  [
    `<Folder>${OFF}<Folder>${kmlPoint('3,4')}</Folder>${kmlPoint('5,6', OFF)}</Folder>`,
    '3 imported, 0 skipped. 2 were switched off in the file, and are shown here.',
  ],
  [`<Folder><visibility>1</visibility>${kmlPoint('3,4')}</Folder>`, '2 imported, 0 skipped.'],
])('the summary says what the file had switched off (%#)', async (body, summary) => {
  expect(await importLayer(await memoryProject(), kmlFile(kml(body + kmlPoint('1,2'))))).toMatchObject({
    summary,
  });
});

test('a model is a point at its location', async () => {
  const location = '<longitude>24.5101</longitude><latitude>-21.3302</latitude><altitude>5</altitude>';
  const model = `<Model><Location>${location}</Location><Link><href>tick.dae</href></Link></Model>`;
  const { placemarks, skipped } = await readKml(kmlFile(kml(`<Placemark>${model}</Placemark>`)));
  expect(placemarks[0].parts).toEqual([{ type: 'Point', coordinates: [24.5101, -21.3302, 5] }]);
  expect(skipped).toEqual({});
});

test('a placemark’s own style lies over a shared one, which may come after it', async () => {
  const mark = kmlPoint(
    '1,2',
    '<styleUrl>#a</styleUrl><Style><LineStyle><width>5</width></LineStyle></Style>',
  );
  const style = '<IconStyle><color>ff0080ff</color></IconStyle><LineStyle><width>9</width></LineStyle>';
  const { placemarks } = await readKml(kmlFile(kml(`${mark}<Style id="a">${style}</Style>`)));
  expect(placemarks).toMatchObject([{ color: '#FF8000', widthPx: 5 }]);
});

describe('one layer on two devices', () => {
  async function pair() {
    const here = await memoryProject();
    const marks = kmlPoint('1,2', '<name>A</name>') + kmlPoint('3,4', '<name>B</name>');
    const { layerId } = await importLayer(here, kmlFile(kml(marks)));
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

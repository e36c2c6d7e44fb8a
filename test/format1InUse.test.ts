// A device as format 1 left it in the middle of a day's work. e2e/format1.spec.ts saves each of its drafts.
import { tileDownloader } from '@/mapping/imagery/downloader';
import { unpackVertices } from '@/records/packedVertices';
import { RECORD_SCHEMAS } from '@/records/register';
import { keepProjectSlices } from '@/state/projectSlices';
import { settingsSchema } from '@/state/settings';
import { currentShownSets } from '@/state/shownSets';
import { store } from '@/state/store';
import { recoverTracks } from '@/storage/journal/trackLog';
import { countUnexported } from '@/storage/project/exportLog';
import { ProjectLibrary } from '@/storage/project/projectLibrary';
import { GROUPS } from '@/visibility/groups';
import { merged } from '@test/support/archives';
import { memoryLibrary, reopened } from '@test/support/projects';
import { fixtureFiles } from '@test/support/storedFixtures';

const stored = (path) => JSON.parse(fixtureFiles('format-1-in-use').contents.get(path).toString());
const { deviceId, lastProjectId, settings } = stored('preferences.json');
const sideFile = (name) => stored(`projects/${lastProjectId}/${name}.json`).value;

function device() {
  const author = { ...memoryLibrary({ device: 'tablet-2' }).author, deviceId };
  return new ProjectLibrary(fixtureFiles('format-1-in-use'), author);
}

test('its records are whole, and fit the schemas of today', async () => {
  const project = await device().open(lastProjectId);
  expect(project.damagedFiles).toEqual([]);
  expect(project.everLogged('point').map(({ name, purged }) => purged ?? name)).toEqual([
    ...['P-001', 'P-002', 'P-003', 'P-004'],
    true,
  ]);
  expect(project.get('run', 'run-1')).toMatchObject({ piecesM: 1.8, replaces: [expect.any(String)] });
  expect(project.all('layer')[0].scene).toMatchObject({ composite: 'clay', date: '2024-06-01' });
  for (const head of project.allHeads().filter(({ purged }) => !purged))
    expect(RECORD_SCHEMAS[head.kind].safeParse(head).error).toBeUndefined();
});

test('its drafts, layer order, shape in hand and saved views come back, and show the same records', async () => {
  const project = await device().open(lastProjectId);
  await (await keepProjectSlices(project, jest.fn())).release();
  const { drafts, layers, drawing, visibility } = store.getState();
  expect(drafts).toMatchObject(sideFile('drafts.a'));
  expect(layers).toMatchObject(sideFile('layers.b'));
  expect(drawing).toMatchObject(sideFile('drawing.b'));
  const listedAsOff = (_, value) => {
    if (!value?.groups) return value;
    const groups = Object.entries(value.groups).filter(([, { mode }]) => mode === 'except');
    return { ...value, hiddenValues: Object.fromEntries(groups.map(([key, { values }]) => [key, values])) };
  };
  expect(JSON.parse(JSON.stringify(visibility.present, listedAsOff))).toMatchObject(sideFile('visibility.a'));

  const { point, hole } = currentShownSets(project);
  const shown = [...point.shownMarkers(), ...hole.shownMarkers()].map(({ name }) => name);
  expect(shown).toEqual(['P-001', 'P-003', 'DH-001']);
  const { choices } = visibility.present.savedViews[1].view;
  for (const kind of ['point', 'hole'])
    expect(GROUPS[kind].map(({ key }) => key)).toEqual(
      expect.arrayContaining(Object.keys(choices[kind].groups)),
    );
});

test('its card and its export log still count the one change since the last archive', async () => {
  const library = device();
  expect(await library.list()).toMatchObject([
    { problem: null, summary: { settings: { name: 'In use' }, pointCount: 4, unexportedCount: 1 } },
  ]);
  expect(await countUnexported(await library.open(lastProjectId))).toBe(1);
});

test('its interrupted track ends as the same walk that was finished', async () => {
  const project = await device().open(lastProjectId);
  expect(await recoverTracks(project)).toEqual(['Interrupted']);
  const { vertices, lengthM, endedAt } = project.get('track', 'track-1');
  expect(project.get('track', 'track-2')).toMatchObject({ vertices, endedAt });
  // Of its four equal steps, one is alone in its stretch, and at 7 m cannot be told from standing still.
  expect(project.get('track', 'track-2').lengthM).toBeCloseTo((lengthM * 3) / 4, 2);
});

test('its finished track keeps each vertex to a millimetre', async () => {
  const path = `projects/${lastProjectId}/snapshot-000003.jsonl`;
  const before = stored(path).versions.find(({ id }) => id === 'track-1');
  const track = (await device().open(lastProjectId)).get('track', 'track-1');
  expect({ ...track, vertices: unpackVertices(track.vertices) }).toEqual({
    ...before,
    vertices: before.vertices.map(({ lat, lon, accuracyM, elevM, timeMs }) => ({
      lat: expect.closeTo(lat, 8),
      lon: expect.closeTo(lon, 8),
      accuracyM: expect.closeTo(accuracyM, 3),
      elevM: elevM && expect.closeTo(elevM, 3),
      timeMs,
    })),
  });
});

test('opening it writes two checked generations, which hold the same', async () => {
  const project = await device().open(lastProjectId);
  await project.settled();
  for (const name of ['snapshot-000004', 'snapshot-000005'])
    expect(await project.files.readText(`${project.folder}/${name}.jsonl`)).toMatch(/^\n\{"check"/);
  expect((await reopened(project)).allHeads()).toEqual(project.allHeads());
});

test('its settings and imagery regions are kept', async () => {
  expect(settingsSchema.parse(settings)).toMatchObject(settings);
  const imagery = tileDownloader(device().files);
  await imagery.load();
  expect(imagery.regions()).toMatchObject([stored('imagery/region-1/region.b.json').value]);
});

test('its archive gives another device the same records', async () => {
  const [own, other] = [device(), memoryLibrary()];
  await merged(await own.files.readBytes('archive.zip'), other);
  const exported = async (library) =>
    (await library.open(lastProjectId)).allHeads().filter(({ id }) => id !== 'point-1');
  expect(await exported(other)).toEqual(await exported(own));
});

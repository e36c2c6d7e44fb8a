// A device as format 2 leaves it. `npm run fixtures` writes it.
import { tileDownloader } from '@/mapping/imagery/downloader';
import { RECORD_SCHEMAS } from '@/records/register';
import { keepProjectSlices } from '@/state/projectSlices';
import { settingsSchema } from '@/state/settings';
import { store } from '@/state/store';
import { recoverTracks } from '@/storage/journal/trackLog';
import { ProjectLibrary } from '@/storage/project/projectLibrary';
import { merged } from '@test/support/archives';
import { memoryLibrary } from '@test/support/projects';
import { fixtureFiles } from '@test/support/storedFixtures';

const { contents } = fixtureFiles('format-2');
const { deviceId, lastProjectId, settings } = JSON.parse(contents.get('preferences.json').toString());
const sideFile = (name) =>
  JSON.parse([...contents].find(([path]) => path.match(`/${name}\\.[ab]\\.json$`))[1].toString()).value;
const device = () => new ProjectLibrary(fixtureFiles('format-2'), { ...memoryLibrary().author, deviceId });

test('every line of it is of format 2', () => {
  const stored = [...contents].filter(([path]) => /\/.*\.jsonl?$/.test(path));
  const lines = stored.flatMap(([, bytes]) => bytes.toString().trim().split('\n'));
  expect(new Set(lines.map((line) => JSON.parse(line).format))).toEqual(new Set([2]));
});

test('the project and its archive open with the same records, of every kind', async () => {
  const [own, other] = [device(), memoryLibrary()];
  await merged(await own.files.readBytes('archive.zip'), other);
  const project = await own.open(lastProjectId);
  const heads = project.allHeads();
  expect(project.damage.current()).toBeNull();
  expect((await other.open(lastProjectId)).allHeads()).toEqual(heads);
  expect(new Set(heads.map(({ kind }) => kind)).size).toBeGreaterThanOrEqual(18);
  for (const head of heads.filter(({ purged }) => !purged))
    expect(RECORD_SCHEMAS[head.kind].safeParse(head).error).toBeUndefined();
  expect(project.get('point', 'point').description).toBe('Synthetic кварц');
  expect(project.get('track', 'track')).toMatchObject({ name: 'Edit 12', replaces: { length: 12 } });
});

test('every side file comes back', async () => {
  const library = device();
  expect(await library.list()).toMatchObject([{ problem: null, summary: sideFile('summary').summary }]);
  const project = await library.open(lastProjectId);
  await (await keepProjectSlices(project, jest.fn())).release();
  expect(store.getState()).toMatchObject({
    drafts: sideFile('drafts'),
    layers: sideFile('layers'),
    drawing: sideFile('drawing'),
    visibility: { present: sideFile('visibility') },
  });
  expect(store.getState().visibility.present.savedViews).toHaveLength(2);

  await recoverTracks(project);
  expect(project.get('track', 'recording').vertices.steps).toBe(project.get('track', 'track').vertices.steps);
  const imagery = tileDownloader(library.files);
  await imagery.load();
  expect(imagery.regions()).toMatchObject([sideFile('region')]);
  expect(settingsSchema.parse(settings)).toMatchObject(settings);
});

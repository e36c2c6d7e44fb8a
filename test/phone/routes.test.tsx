// Every route of the real app renders on this platform. The navigators say which routes there are.
import { act, screen } from '@testing-library/react-native';

import { DEMO_PROJECT, demoRecords, PROJECT_SIZES } from '@/demo/demoProject';
import { blankMedia } from '@/records/kinds/media';
import { settingsChanged } from '@/state/settings';
import { store } from '@/state/store';
import { addProjectFile, bytesSource } from '@/storage/media/projectFiles';
import { goTo, launch, navigation, settle } from '@test/support/phone/app';
import { EDITORS } from '@test/support/phone/editors';

const HELP = {
  Manual: { page: 'drillholes.md' },
  Tutorial: { video: 'videos/log-a-hole.mp4', title: 'Log a hole' },
};

async function fill(project) {
  await project.saveAll(
    demoRecords({ ...PROJECT_SIZES.demo, runs: 30, structures: 12 }, () => project.newId()),
  );
  const file = await addProjectFile(project, bytesSource(Uint8Array.of(1)), 'jpg');
  const photo = (ownerId) => ({
    ...blankMedia(ownerId, 'photo', '2026-01-01T00:00:00Z'),
    file,
    widthPx: 4,
    heightPx: 3,
  });
  const holeId = project.all('hole')[0].id;
  await project.saveAll([
    { kind: 'coreBox', id: 'box', fields: { holeId, number: 1, fromM: 0, toM: 4, rows: 4 } },
    { kind: 'collection', id: 'rocks', fields: { name: 'Rocks' } },
    {
      kind: 'specimen',
      id: 'basalt',
      fields: { collectionId: 'rocks', rockName: 'Basalt', description: '', notes: '' },
    },
    { kind: 'media', id: 'tray', fields: photo('box') },
    { kind: 'media', id: 'hand', fields: photo('basalt') },
  ]);
}

function paramsIn(project) {
  const [holeId, pointId] = [project.all('hole')[0].id, project.all('point')[0].id];
  return {
    ...HELP,
    Menu: undefined,
    Deleted: undefined,
    ExportMerge: undefined,
    Review: undefined,
    Compare: { recordId: pointId },
    Collection: { collectionId: 'rocks' },
    CollectionEditor: { collectionId: 'rocks' },
    SpecimenEditor: { collectionId: 'rocks', specimenId: 'basalt' },
    Similar: { mediaId: 'tray' },
    Comparison: { mediaId: 'tray', photoId: 'hand', score: 0.5 },
    PointEditor: { pointId },
    HoleEditor: { holeId },
    HoleLog: { holeId },
    RunEditor: { holeId },
    StationEditor: { holeId },
    StructureEditor: { holeId },
    Compass: { pointId },
    Settings: undefined,
    Declination: undefined,
    Pulkovo: undefined,
    DeviceSettings: undefined,
    MapboxToken: undefined,
    CodeLists: undefined,
    CodeEditor: { field: 'lithology' },
    Stereonet: undefined,
    DomainEditor: { holeId },
    SampleEditor: { holeId },
    CoreBoxEditor: { holeId, boxId: 'box' },
    RecordMedia: { ownerId: 'box' },
    MediaCapture: { ownerId: pointId, type: 'photo' },
    MediaViewer: { mediaId: 'tray' },
    MarkEditor: { ownerId: 'box', mediaId: 'tray' },
    TrayEditor: { mediaId: 'tray' },
    Tables: undefined,
    Tracks: undefined,
    TrackVertices: { trackId: 'none' },
    Offline: {
      viewport: { centre: { lat: -30.75, lon: 121.47 }, zoom: 14, bearingDeg: 0, width: 360, height: 600 },
    },
    MarkerStyles: undefined,
    MarkerStyleEditor: { styleId: 'new' },
  };
}

/** A screen that throws is replaced, navigator and all, by the crash message. */
function expectShown(name) {
  expect(navigation.isReady() && navigation.getCurrentRoute().name).toBe(name);
  expect(screen.getAllByRole('button').length).toBeGreaterThan(0);
}

async function visitAll(first, params) {
  expect([first, ...Object.keys(params)].sort()).toEqual([...navigation.getRootState().routeNames].sort());
  for (const name of Object.keys(params)) {
    await goTo(name, params[name]);
    expectShown(name);
    if (screen.queryByRole('button', { name: 'Save' })) expect(EDITORS).toHaveProperty(name);
    act(() => navigation.goBack());
    await settle();
  }
}

test('every route and every tab renders', async () => {
  const workspace = await launch();
  expectShown('Projects');
  await visitAll('Projects', { ...HELP, ProjectEditor: {} });

  const project = await workspace.library.create(DEMO_PROJECT);
  await Promise.all([fill(project), settle(5000)]);
  act(
    () => void store.dispatch(settingsChanged({ mapboxToken: 'pk.a.b', mapboxAddress: 'http://127.0.0.1' })),
  );
  void workspace.switchTo(project.id);
  await settle();
  await visitAll('Home', paramsIn(project));

  const tabs = navigation.getRootState().routes[0].state.routeNames;
  expect(tabs).toHaveLength(6);
  for (const tab of tabs) {
    await goTo('Home', { screen: tab });
    expectShown(tab);
  }
}, 300_000);

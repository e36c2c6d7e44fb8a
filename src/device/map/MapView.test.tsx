// The library's own components run, down to the props that they hand to its native views.
import '@rnmapbox/maps/setup-jest';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { NativeModules } from 'react-native';

import { codeColor } from '@/geology/codes/codeColor';
import { stacked } from '@/mapping/description';
import { regionMap } from '@/mapping/imagery/regionDrawing';
import { picturesMap } from '@/mapping/layers/layerDrawing';
import { fixOverlay, onlineImagery, selectionRings } from '@/mapping/overlays';
import { writeFile } from '@/storage/files/fileStore';
import { mapDescriber } from '@test/support/describedMap';
import { holeFields, pointFields } from '@test/support/fields';
import { memoryProject } from '@test/support/projects';
import { groupOf, Viewer } from '@test/support/viewer';

import { deviceFiles } from '../files/files';
import { MapView } from './MapView';
import { storedTileTemplate } from './storedTiles';

jest.mock('./mapGlyphs', () => ({ unpackGlyphs: async () => 'file:///cache/{fontstack}-{range}.pbf' }));

// The makers' mock lacks this event, which both native modules export.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'camerachanged';

const goal = { centre: { lat: -30.75, lon: 121.47 }, zoom: 15 };
const natives = (pattern) =>
  screen.root.findAll(({ type }) => typeof type === 'string' && pattern.test(type));
const nativeWithId = (pattern, id) => natives(pattern).find(({ props }) => props.id === id).props;

async function mount(beforeLayout = {}) {
  const project = await memoryProject();
  await project.saveAll([
    ...['P1', 'P2', 'P3'].map((id) => ({
      kind: 'point',
      id,
      fields: pointFields({ name: id, lithology: 'GRT' }),
    })),
    { kind: 'hole', id: 'H1', fields: holeFields({ totalDepthM: 100 }) },
  ]);
  const viewer = new Viewer(project);
  const records = mapDescriber(project, viewer, { ...goal, width: 360, height: 616 });
  const others = [
    onlineImagery({ address: 'http://127.0.0.1', token: 'pk.a.b' })(0, 19),
    selectionRings([goal.centre], project),
    ...Object.values(fixOverlay({ ...goal.centre, accuracyM: 5 }, true)),
  ];
  const describe = () => stacked([...others, records()]);
  const handlers = { onCamera: jest.fn(), onTap: jest.fn(), onLongPress: jest.fn() };
  const element = (props) => (
    <MapView description={describe()} goal={goal} token="pk.a.b" {...handlers} {...props} />
  );
  render(element());
  await act(async () => {});
  screen.rerender(element(beforeLayout));
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 360, height: 616 } } });
  return { viewer, describe, handlers, redraw: () => screen.rerender(element()) };
}

test('it starts with the token, without telemetry, on a style that is all local', async () => {
  await mount();
  await mount();
  expect(NativeModules.RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.a.b');
  // Once only: on Android each call leaves a native map behind.
  expect(NativeModules.RNMBXModule.setTelemetryEnabled.mock.calls).toEqual([[false]]);
  const { styleURL } = natives(/MapView$/)[0].props;
  expect(JSON.parse(styleURL)).toMatchObject({
    glyphs: 'file:///cache/{fontstack}-{range}.pbf',
    sources: {},
  });
});

test('every layer reaches the native map in order, with properties that the library knows', async () => {
  const { layers } = (await mount()).describe();
  const sent = natives(/Layer$/).map(({ props }) => props);
  expect(sent.map(({ id, sourceID }) => [id, sourceID])).toEqual(
    layers.map(({ id, source }) => [id, source]),
  );
  expect(sent.map(({ aboveLayerID }) => aboveLayerID)).toEqual([
    'ground',
    ...layers.slice(0, -1).map(({ id }) => id),
  ]);
  expect(nativeWithId(/Layer$/, 'point-markers-round').reactStyle).toHaveProperty('circleStrokeWidth');
});

test('a switch changes a filter, and does not turn the markers into text again', async () => {
  const { viewer, redraw, describe } = await mount();
  const { data } = describe().sources.find(({ id }) => id === 'point');
  const stringify = jest.spyOn(JSON, 'stringify');
  viewer.do({ type: 'hide', ids: ['P2'] });
  redraw();
  expect(stringify.mock.calls.some(([value]) => value === data)).toBe(false);
  stringify.mockRestore();
  expect(nativeWithId(/Layer$/, 'point-markers-round').filter).toContainEqual([
    'match',
    ['get', 'n'],
    [1],
    false,
    true,
  ]);
});

test('colours and a depth window reach the native map, and a trace keeps its shortest stretches', async () => {
  const { viewer, redraw } = await mount();
  viewer.do(
    { type: 'colorBy', kind: 'point', group: groupOf('point', 'lithology') },
    { type: 'filters', kind: 'hole', patch: { depthWindowM: { min: 40, max: null } } },
  );
  redraw();
  const sent = (id) => JSON.parse(nativeWithId(/ShapeSource$/, id).shape).features;
  expect(sent('point-recent').map(({ properties }) => properties.color)).toEqual(
    Array(3).fill(codeColor('GRT')),
  );
  expect(sent('traces-recent')).toHaveLength(2);
  const left = (id) => nativeWithId(/Layer$/, `traces-recent-${id}-lines`).filter.slice(2);
  expect([left('faint'), left('full')]).toEqual([
    [[1], false, true],
    [[0], false, true],
  ]);
  expect(nativeWithId(/ShapeSource$/, 'traces').tolerance).toBe(0);
});

test('a goal that comes before the layout is where the map starts', async () => {
  await mount({ goal: { centre: { lat: 1, lon: 2 }, zoom: 3 } });
  const { defaultStop } = natives(/Camera$/)[0].props;
  expect(defaultStop.zoom).toBe(3);
  expect(JSON.parse(defaultStop.centerCoordinate).geometry.coordinates).toEqual([2, 1]);
});

test('stored tiles and pictures reach the native map by their file addresses', async () => {
  const region = {
    id: 'r',
    status: 'complete',
    stored: 9,
    bbox: [121, -31, 122, -30],
    minZoom: 8,
    maxZoom: 16,
  };
  const corners = [
    [1, 2],
    [2, 2],
    [2, 1],
    [1, 1],
  ];
  const description = stacked([
    regionMap(region, storedTileTemplate('imagery/r')),
    picturesMap('l', [{ file: 'a.png', corners, opacity: 1 }], { 'a.png': 'file:///a.png' }),
  ]);
  await mount({ description });
  const { tileUrlTemplates, ...tiles } = natives(/RasterSource$/)[0].props;
  expect(tiles).toMatchObject({ minZoomLevel: 8, maxZoomLevel: 16, sourceBounds: region.bbox });
  expect(natives(/ImageSource$/)[0].props).toMatchObject({ url: 'file:///a.png', coordinates: corners });

  await writeFile(deviceFiles, 'imagery/r/8/214/150.jpg', 'tile');
  const address = tileUrlTemplates[0].replace('{z}', '8').replace('{x}', '214').replace('{y}', '150');
  expect(address).toMatch(/^file:\/\/\//);
  expect(await new File(address).text()).toBe('tile');
});

test('a tap gives its place, wrapped, and its point on the screen', async () => {
  const { handlers } = await mount();
  const payload = {
    geometry: { coordinates: [181, -16] },
    properties: { screenPointX: 10, screenPointY: 20 },
  };
  natives(/MapView$/)[0].props.onPress({ nativeEvent: { payload } });
  expect(handlers.onTap).toHaveBeenCalledWith({ place: { lat: -16, lon: -179 }, at: { x: 10, y: 20 } });
});

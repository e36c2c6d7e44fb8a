import { NOTHING } from '../description';
import { faded } from '../layers/layerView';
import { onlineImagery } from '../overlays';
import { regionMap } from './regionDrawing';
import { sharpestOnTop } from './sharpestOnTop';
import { tileCount } from './tiles';

const online = onlineImagery({ address: 'online', token: 'pk.a.b' });
const KMZ = { sources: [{ tiles: ['kmz'] }], layers: [] };

function region(name, maxZoom, storedOf = (all) => all) {
  const area = { bbox: [121.4, -30.8, 121.5, -30.7], minZoom: 8, maxZoom };
  return regionMap({ id: name, ...area, status: 'paused', stored: storedOf(tileCount(area)) }, name);
}

const drawn = (layers, imagery = online) =>
  sharpestOnTop(layers, imagery)
    .flatMap(({ sources }) => sources)
    .map(({ tiles: [name], minzoom, maxzoom }) =>
      name.startsWith('online') ? `${minzoom}-${maxzoom}` : name,
    );

test('with no region, the online imagery is one source beneath the layers', () => {
  expect(drawn([KMZ])).toEqual(['0-19', 'kmz']);
});

test('a coarse region covers neither a sharper one nor sharper online tiles', () => {
  const layers = [region('small', 16), NOTHING, faded(region('wide', 11), 0.5), KMZ];
  expect(drawn(layers)).toEqual(['0-11', 'wide', '12-16', 'small', '17-19', 'kmz']);
  expect(drawn(layers, onlineImagery(null))).toEqual(['wide', 'small', 'kmz']);
});

test('no online zoom is asked for twice', () => {
  expect(drawn([region('a', 19), region('b', 12), region('c', 12)])).toEqual([
    '0-12',
    'b',
    'c',
    '13-19',
    'a',
  ]);
});

test('an unfinished region counts as sharp as the tiles that it has', () => {
  const layers = [
    region('one short', 16, (all) => all - 1),
    region('whole', 15),
    // At zoom 8 a row of tiles ends at 30.75° S, so the area has two.
    region('begun', 18, () => 2),
  ];
  expect(drawn(layers)).toEqual(['0-8', 'begun', '9-15', 'whole', 'one short', '16-19']);
});

test('regions that the user has put above another layer stay there', () => {
  expect(drawn([KMZ, region('small', 16), region('wide', 11)])).toEqual(['0-19', 'kmz', 'wide', 'small']);
});

test('the online parts keep their identity, so the map does not add them again', () => {
  expect(sharpestOnTop([], online)[0]).toBe(sharpestOnTop([KMZ], online)[0]);
});

import { regionMaps } from './regionDrawing';

const withTiles = (stored) => ({ id: 'r', bbox: [121, -31, 122, -30], minZoom: 8, maxZoom: 16, stored });

test('a new download changes the map only when it stops', () => {
  const draw = regionMaps((id) => id);
  expect([0, 40].flatMap((stored) => draw(withTiles(stored), true).sources)).toEqual([]);
  expect(draw(withTiles(41), false).sources).toMatchObject([{ tiles: ['r'] }]);
});

test('a download that goes on at launch shows the tiles that it has, however weak the signal', () => {
  const draw = regionMaps((id) => id);
  const atLaunch = draw(withTiles(40), true);
  expect(atLaunch.sources).toHaveLength(1);
  expect(draw(withTiles(90), true)).toBe(atLaunch);
  expect(draw(withTiles(90), false).sources[0].id).not.toBe(atLaunch.sources[0].id);
});

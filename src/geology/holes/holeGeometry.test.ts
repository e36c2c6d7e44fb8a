import { collarLabel, toeLabel, toeOffset } from './holeGeometry';

test('100 m at 090, 60 down ends 50.0 m east and 86.6 m lower', () => {
  expect(toeOffset({ azimuthDeg: 90, dipDeg: -60, totalDepthM: 100 })).toMatchObject({
    eastM: expect.closeTo(50, 6),
    northM: expect.closeTo(0, 6),
    upM: expect.closeTo(-86.6, 1),
  });
});

test('a surveyed hole ends where its stations lead', () => {
  const survey = [
    { depthM: 150, azimuthDeg: 96, dipDeg: -54 },
    { depthM: 300, azimuthDeg: 102, dipDeg: -48 },
  ];
  expect(toeLabel(toeOffset({ azimuthDeg: 90, dipDeg: -60, totalDepthM: 300 }, survey), 'm')).toBe(
    '174.5 m east, 19.7 m south, 242.3 m lower',
  );
});

test('an up-hole ends higher', () => {
  expect(toeOffset({ azimuthDeg: 180, dipDeg: 30, totalDepthM: 100 })).toMatchObject({
    northM: expect.closeTo(-86.6, 1),
    upM: expect.closeTo(50, 6),
  });
});

test('only a vertical hole has a toe without an azimuth', () => {
  expect(toeOffset({ azimuthDeg: null, dipDeg: -90, totalDepthM: 40 })).toMatchObject({
    eastM: 0,
    northM: 0,
    upM: -40,
  });
  expect(toeOffset({ azimuthDeg: null, dipDeg: -60, totalDepthM: 40 })).toBeNull();
  expect(toeOffset({ azimuthDeg: 90, dipDeg: -60, totalDepthM: null })).toBeNull();
});

test('labels say which way the hole goes, and leave out what is unknown', () => {
  const hole = { azimuthDeg: 90, dipDeg: -60, totalDepthM: 100 };
  expect(toeLabel(toeOffset(hole), 'm')).toBe('50.0 m east, 86.6 m lower');
  expect(collarLabel(hole, 'm')).toBe('090° · 60° down · 100.00 m');
  expect(collarLabel({ azimuthDeg: null, dipDeg: 12.5, totalDepthM: null }, 'm')).toBe('12.5° up');
});

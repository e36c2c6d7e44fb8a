import { placesPlot } from './placesPlot';

test('north is up, east is right, and the distance to the project is to its nearest place', () => {
  const project = [
    { lat: -30.7, lon: 121.53 },
    { lat: -30.65, lon: 121.53 },
  ];
  const plot = placesPlot([{ lat: -30.75, lon: 121.47 }], project, 200, 100);
  expect(plot).toMatchObject({
    file: [[74, 100]],
    project: [
      [126, 50],
      [126, 0],
    ],
    acrossM: 0,
  });
  expect(plot.fromProjectM).toBeCloseTo(7984.44, 1);
});

test('places across the antimeridian lie side by side', () => {
  const { acrossM } = placesPlot(
    [179.995, -179.995].map((lon) => ({ lat: 0, lon })),
    [],
    200,
    100,
  );
  expect(acrossM).toBeCloseTo(1113, 0);
});

import { strFromU8, unzipSync } from 'fflate';

import { holeFields } from '@test/support/fields';
import { memoryProject } from '@test/support/projects';

import { projectKmz } from './projectKmz';

test('a hole’s trace in the KMZ follows its survey', async () => {
  const own = await memoryProject();
  await own.save('hole', 'h', holeFields({ lat: 0, lon: 0, totalDepthM: 300 }));
  await own.save('surveyStation', 'a', { holeId: 'h', depthM: 150, azimuthDeg: 96, dipDeg: -54 });
  await own.save('surveyStation', 'b', { holeId: 'h', depthM: 300, azimuthDeg: 102, dipDeg: -48 });
  const kml = strFromU8(unzipSync(await projectKmz(own, () => true, []))['doc.kml']);
  const vertices = /<LineString>.*<coordinates>(.*?)</s.exec(kml)[1].trim().split(/\s+/);
  const [lon, lat] = vertices.at(-1).split(',');
  expect(vertices.length).toBeGreaterThan(6);
  // Metres to a degree, on the equator.
  expect(lon * 111319.49).toBeCloseTo(174.5, 1);
  expect(lat * 110574.27).toBeCloseTo(-19.7, 1);
});

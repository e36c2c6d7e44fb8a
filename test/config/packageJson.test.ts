import expoVersions from 'expo/bundledNativeModules.json';

import { dependencies, devDependencies } from '../../package.json';

const ranges = Object.entries({ ...dependencies, ...devDependencies });
const minorOf = (range) => /\d+\.\d+/.exec(range)[0];

// A packed copy has no lockfile, so these ranges are all that holds it to what was tested.
test('no dependency can move by more than a patch: write ~1.2.3, not ^1.2.3', () => {
  expect(ranges.filter(([, range]) => !/^~?\d+\.\d+\.\d+$/.test(range))).toEqual([]);
});

test("the packages that Expo's SDK fixes are at its versions", () => {
  const fixed = ranges.filter(([name]) => /^~?\d/.test(expoVersions[name] ?? ''));
  expect(fixed.length).toBeGreaterThan(20);
  expect(fixed.filter(([name, range]) => minorOf(range) !== minorOf(expoVersions[name]))).toEqual([]);
});

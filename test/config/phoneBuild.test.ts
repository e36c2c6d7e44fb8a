import { spawnSync } from 'node:child_process';

const { phoneBuildProblem } = require('../../scripts/support/phoneBuild');

test('a release build needs a public token, or to be told to go without', () => {
  expect(phoneBuildProblem(['--device'], undefined)).toContain('--without-map');
  expect(phoneBuildProblem([], 'sk.secret')).toContain('public token');
  expect(phoneBuildProblem([], 'pk.public')).toBeNull();
  expect(phoneBuildProblem(['--without-map'], '')).toBeNull();
  expect(phoneBuildProblem(['--variant', 'debug'], undefined)).toBeNull();
});

test.each(['android', 'ios'])('npm run %s stops before it builds anything', (platform) => {
  const env = { ...process.env, EXPO_PUBLIC_MAPBOX_TOKEN: '' };
  const { status, stderr } = spawnSync(process.execPath, ['scripts/tasks.js', platform], {
    env,
    encoding: 'utf8',
  });
  expect([status, stderr]).toEqual([1, expect.stringContaining('would have no map')]);
});

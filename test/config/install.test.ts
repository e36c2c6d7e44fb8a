import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { needsInstall } from '../../scripts/support/commands';

let root;
beforeEach(() => (root = mkdtempSync(path.join(tmpdir(), 'install-'))));
afterEach(() => rmSync(root, { recursive: true }));

function write(file, content) {
  mkdirSync(path.dirname(path.join(root, file)), { recursive: true });
  writeFileSync(path.join(root, file), JSON.stringify(content));
}
const install = (name, version) => write(`node_modules/${name}/package.json`, { version });

test.each([
  ['~1.2.3', '1.2.3', false],
  ['~1.2.3', '1.2.10', false],
  ['~1.2.3', '1.2.2', true],
  ['~1.2.3', '1.3.3', true],
  ['~1.2.3', '2.2.3', true],
  ['1.2.3', '1.2.3', false],
  ['1.2.3', '1.2.4', true],
  ['~1.2.3', null, true],
])('with no lockfile, %s wanted and %s installed needs an install: %s', (range, version, expected) => {
  write('package.json', { devDependencies: { direct: range } });
  if (version) install('direct', version);
  expect(needsInstall(root)).toBe(expected);
});

describe('with a lockfile', () => {
  beforeEach(() => {
    write('package.json', { dependencies: { direct: '~1.2.3' } });
    write('package-lock.json', {
      packages: {
        '': { version: '1.0.0' },
        'node_modules/direct': { version: '1.2.5' },
        'node_modules/indirect': { version: '4.0.0' },
        'node_modules/other-platform': { version: '2.0.0', optional: true },
      },
    });
    install('direct', '1.2.5');
    install('indirect', '4.0.0');
  });

  test("the locked versions need no install, even without another platform's packages", () => {
    expect(needsInstall(root)).toBe(false);
  });

  test.each([
    ['direct', '1.2.4'],
    ['indirect', '3.0.0'],
  ])('%s at %s, not its locked version, needs an install', (name, version) => {
    install(name, version);
    expect(needsInstall(root)).toBe(true);
  });

  test('a range edited in package.json needs an install', () => {
    write('package.json', { dependencies: { direct: '~1.3.0' } });
    expect(needsInstall(root)).toBe(true);
  });
});

// What every command shares. Plain JavaScript on Node's own modules: it runs before anything is installed.
const { spawnSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '../..');

const inRoot = (...parts) => path.join(ROOT, ...parts);

/** Runs a program, and ends this process with the same status if it fails. */
function run(program, args, options = {}) {
  const env = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };
  const { status, error } = spawnSync(program, args, { cwd: ROOT, stdio: 'inherit', env, ...options });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs the command-line tool of an installed package. */
function runTool(packageName, args, options) {
  const folder = inRoot('node_modules', packageName);
  const { bin } = require(path.join(folder, 'package.json'));
  const entry = typeof bin === 'string' ? bin : Object.values(bin)[0];
  run(process.execPath, [path.join(folder, entry), ...args], options);
}

function installMissing() {
  const { dependencies, devDependencies } = require(inRoot('package.json'));
  const names = Object.keys({ ...dependencies, ...devDependencies });
  if (names.every((name) => existsSync(inRoot('node_modules', name, 'package.json')))) return;

  // A packed copy has no lockfile. npm writes to standard error, as standard output may be a table.
  const fresh = existsSync(inRoot('package-lock.json')) && !existsSync(inRoot('node_modules'));
  run('npm', [fresh ? 'ci' : 'install', '--include=dev', '--no-audit', '--no-fund'], {
    stdio: ['ignore', 2, 2],
    shell: process.platform === 'win32',
  });
}

module.exports = { inRoot, installMissing, run, runTool };

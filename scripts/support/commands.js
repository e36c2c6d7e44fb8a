// What every command shares. Plain JavaScript on Node's own modules: it runs before anything is installed.
const { spawnSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '../..');

const inRoot = (...parts) => path.join(ROOT, ...parts);

/** Runs a program, and ends this process with the same status if it fails. */
function run(program, args, options = {}) {
  const env = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...options.env };
  const { status, error } = spawnSync(program, args, { cwd: ROOT, stdio: 'inherit', ...options, env });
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

const readJson = (file) => (existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : undefined);

/** Knows the two forms that package.json may use, 1.2.3 and ~1.2.3. Any version passes for another form. */
function satisfies(version, range) {
  const [, tilde, minor, patch] = /^(~?)(\d+\.\d+\.)(\d+)$/.exec(range) ?? [];
  if (!minor) return true;
  if (!tilde) return version === range;
  return version.startsWith(minor) && Number(version.slice(minor.length)) >= Number(patch);
}

/** True if a package is missing, or its version disagrees with package.json or the lockfile. Only reads. */
function needsInstall(root) {
  const installedVersion = (folder) => readJson(path.join(root, folder, 'package.json'))?.version;
  const { dependencies, devDependencies } = readJson(path.join(root, 'package.json'));
  const outOfRange = Object.entries({ ...dependencies, ...devDependencies }).some(([name, range]) => {
    const version = installedVersion(`node_modules/${name}`);
    return !version || !satisfies(version, range);
  });
  if (outOfRange) return true;

  const locked = readJson(path.join(root, 'package-lock.json'))?.packages ?? {};
  return Object.entries(locked).some(([folder, { version, optional }]) => {
    if (folder === '') return false;
    const installed = installedVersion(folder);
    // The optional packages include those of other platforms.
    return installed ? installed !== version : !optional;
  });
}

function installIfNeeded() {
  if (!needsInstall(ROOT)) return;

  // A packed copy has no lockfile. npm writes to standard error, as standard output may be a table.
  const fresh = existsSync(inRoot('package-lock.json')) && !existsSync(inRoot('node_modules'));
  run('npm', [fresh ? 'ci' : 'install', '--include=dev', '--no-audit', '--no-fund'], {
    stdio: ['ignore', 2, 2],
    shell: process.platform === 'win32',
  });
}

module.exports = { inRoot, installIfNeeded, needsInstall, run, runTool };

// The commands behind `npm start`, `npm test` and the rest. Each first brings the packages up to date.
const { spawn } = require('node:child_process');
const { rmSync } = require('node:fs');
const path = require('node:path');

const { inRoot, installIfNeeded, run, runTool } = require('./support/commands');
const { phoneBuildProblem, WITHOUT_MAP } = require('./support/phoneBuild');
const { serve } = require('./support/server');
const { buildWeb, DIST } = require('./support/webBuild');

// Fixed, because a browser keeps projects by address: on another port they would seem to be gone.
const DEFAULT_PORT = 4180;
// Another port, so that unfinished code never opens the projects of `npm start`.
const DEV_PORT = 4179;
// Phones run Hermes, which has no JIT.
const BENCH_FLAGS = ['--jitless', '--no-expose-wasm', '--expose-gc'];

function openBrowser(url) {
  const opener = { darwin: 'open', win32: 'explorer' }[process.platform] ?? 'xdg-open';
  spawn(opener, [url], { stdio: 'ignore', detached: true })
    .on('error', () => console.log('Open that address in a browser.'))
    .unref();
}

async function start(args) {
  buildWeb();
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  const { url } = await serve(DIST, port).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    console.error(`Port ${port} is in use. Stop what uses it, or set PORT (each port has its own projects).`);
    process.exit(1);
  });
  console.log(`Geological Field Logging is at ${url} (Ctrl+C stops it)`);
  if (!args.includes('--no-open')) openBrowser(url);
}

/** Metro's dev server, with fast refresh. metro.config.js adds the map's files to it. */
function dev(args) {
  const port = process.env.PORT ?? String(DEV_PORT);
  // Headless, or Expo downloads React Native's desktop debugger, which a browser does not use.
  const env = { EXPO_UNSTABLE_HEADLESS: '1' };
  runTool('expo', ['start', '--localhost', '--port', port, ...args], { env });
}

function e2e(args) {
  buildWeb();
  runTool('@playwright/test', ['test', ...args]);
}

function lint() {
  runTool('eslint', ['.', '--max-warnings', '0']);
  runTool('typescript', ['--noEmit']);
}

/** The phone bundles catch imports that only a browser accepts, and Hermes's compiler the syntax that it lacks. */
function bundlePhones() {
  const platforms = ['--platform', 'android', '--platform', 'ios'];
  // The compiler is not built for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  runTool('expo', ['export', ...platforms, ...bytecode, '--output-dir', inRoot('.cache/phone-bundles')]);
}

function buildForPhone(command, args) {
  // The files that Expo will read for a release build.
  const systemEnv = { ...process.env };
  require('@expo/env').loadProjectEnv(inRoot(), { mode: 'production', silent: true, systemEnv });
  const problem = phoneBuildProblem(args, systemEnv.EXPO_PUBLIC_MAPBOX_TOKEN);
  if (problem) {
    console.error(problem);
    process.exit(1);
  }
  runTool('expo', [...command, ...args.filter((arg) => arg !== WITHOUT_MAP)]);
}

function test() {
  lint();
  runTool('jest', []);
  e2e([]);
  bundlePhones();
}

/** Bundles a TypeScript program and runs it in the folder where the user typed the command. */
function runTypeScript(entry, args, nodeFlags = []) {
  // A file of its own for each run, as several may run at once.
  const bundle = inRoot('.cache', `${path.basename(entry, '.ts')}-${process.pid}.js`);
  require('esbuild').buildSync({
    entryPoints: [inRoot(entry)],
    outfile: bundle,
    bundle: true,
    platform: 'node',
    external: ['@playwright/test'],
  });
  process.on('exit', () => rmSync(bundle));
  run(process.execPath, [...nodeFlags, bundle, ...args], { cwd: process.env.INIT_CWD ?? process.cwd() });
}

function screenshots(args) {
  buildWeb();
  runTypeScript('scripts/screenshots.ts', [DIST, inRoot('docs/manual/images'), ...args]);
}

function tutorials(args) {
  buildWeb();
  runTypeScript('scripts/tutorials.ts', [DIST, inRoot('docs/manual/videos'), ...args]);
}

function benchInBrowser([program, ...args]) {
  buildWeb();
  runTypeScript(program, [DIST, ...args]);
}

const TASKS = {
  start,
  dev,
  test,
  lint,
  e2e,
  screenshots,
  tutorials,
  'build:web': buildWeb,
  'bundle:phones': bundlePhones,
  // Release builds: a debug build loads its code from this computer, so it would not start in the field.
  android: (args) => buildForPhone(['run:android', '--variant', 'release'], args),
  ios: (args) => buildForPhone(['run:ios', '--configuration', 'Release'], args),
  tables: (args) => runTypeScript('scripts/tables.ts', args),
  fixtures: () => runTypeScript('scripts/formatFixtures.ts', [inRoot('test/fixtures')]),
  icons: () => runTypeScript('scripts/icons.ts', [inRoot('src/assets/images')]),
  scenes: (args) => runTypeScript('scripts/scenes.ts', [inRoot('src/assets/scenes'), ...args]),
  'map-art': () => runTypeScript('scripts/mapArt.ts', [inRoot()]),
  'bench:browser': benchInBrowser,
  'bench:capped': ([program, ...args]) =>
    runTypeScript(program, args, [...BENCH_FLAGS, '--max-old-space-size=512']),
  bench: (args) => runTypeScript('bench/main.ts', args, BENCH_FLAGS),
};

const [task, ...args] = process.argv.slice(2);
installIfNeeded();
TASKS[task](args);

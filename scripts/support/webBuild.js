const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const { inRoot, runTool } = require('./commands');

const DIST = inRoot('dist');
const WORKER = path.join(DIST, 'sw.js');
const WORKER_SOURCE = 'scripts/support/serviceWorker.js';
const BUILD_SCRIPTS = [
  WORKER_SOURCE,
  'scripts/support/markdownTransformer.js',
  'scripts/support/webBuild.js',
];
// maplibre starts its worker from a file beside its own, so the two are served as they are.
const MAP_FILES = ['maplibre-gl.mjs', 'maplibre-gl-worker.mjs'].map((name) => ({
  source: inRoot('node_modules/maplibre-gl/dist', name),
  served: `maplibre/${name}`,
}));
const SOURCE_FOLDERS = ['src', 'public', 'docs/manual'];
const SOURCE_FILES = /^(index\.ts|package(-lock)?\.json|(app|babel|metro)\.config\.[jt]s|\.env.*)$/;

/** The files under a folder, as sorted relative paths with forward slashes. */
function filesUnder(folder) {
  if (!fs.existsSync(folder)) return [];
  return fs
    .readdirSync(folder, { recursive: true })
    .filter((name) => fs.statSync(path.join(folder, name)).isFile())
    .map((name) => name.replaceAll(path.sep, '/'))
    .sort();
}

/** A hash of everything that goes into the build. */
function sourceHash() {
  const hash = createHash('sha256');
  const names = [
    ...BUILD_SCRIPTS,
    ...fs.readdirSync(inRoot()).filter((name) => SOURCE_FILES.test(name)),
    ...SOURCE_FOLDERS.flatMap((folder) => filesUnder(inRoot(folder)).map((name) => `${folder}/${name}`)),
  ].filter((name) => !name.includes('.test.'));
  for (const name of names) hash.update(name).update(fs.readFileSync(inRoot(name)));
  hash.update(
    JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'))),
  );
  return hash.digest('hex').slice(0, 16);
}

/** Exports the browser build to dist, unless dist already holds these sources. */
function buildWeb() {
  const buildLine = `const BUILD = '${sourceHash()}';\n`;
  if (fs.existsSync(WORKER) && fs.readFileSync(WORKER, 'utf8').startsWith(buildLine)) return;

  runTool('expo', ['export', '--platform', 'web', '--output-dir', DIST]);
  for (const { source, served } of MAP_FILES) fs.cpSync(source, path.join(DIST, served));
  // The web manifest's icon.
  fs.cpSync(inRoot('src/assets/images/icon.png'), path.join(DIST, 'icon.png'));
  // The worker is written last, so it also marks the build as complete.
  const filesLine = `const FILES = ${JSON.stringify(filesUnder(DIST))};\n`;
  fs.writeFileSync(WORKER, buildLine + filesLine + fs.readFileSync(inRoot(WORKER_SOURCE), 'utf8'));
}

module.exports = { buildWeb, DIST, MAP_FILES };

// Makes the three spectral composites of a Landsat or Sentinel-2 band stack. See docs/imagery.md.
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { sceneFactsSchema } from '@/mapping/scenes/sceneFile';
import { COMPOSITES } from '@/records/kinds/layer';
import { asciiJson, FORMAT_VERSION } from '@/storage/files/format';

import { readBandStack, ZERO_LEVELS } from './scenes/bandStack';
import { paint, warp } from './scenes/composites';
import { SYNTHETIC_STACK } from './scenes/synthetic';

const USAGE = `Usage: npm run scenes -- FILE.tif --date YYYY-MM-DD --units ${Object.keys(ZERO_LEVELS).join('|')}
         [--cloud PERCENT] [--bands BLUE,RED,SWIR1,SWIR2] [--name NAME] [--out FOLDER | --bundle]`;

function writeIndex(folder: string): void {
  const urls = fs
    .readdirSync(folder)
    .filter((name) => name.endsWith('.scene.json'))
    .sort();
  const scenes = urls.map((url) => ({
    ...sceneFactsSchema.parse(JSON.parse(fs.readFileSync(path.join(folder, url), 'utf8'))),
    url,
  }));
  fs.writeFileSync(
    path.join(folder, 'scenes.json'),
    `${JSON.stringify({ format: FORMAT_VERSION, scenes }, null, 2)}\n`,
  );
  const lines = [
    '// Written by `npm run scenes -- --bundle`.',
    "export const SCENE_INDEX: unknown = require('./scenes.json');",
    '',
    'export const SCENE_FILES: Record<string, () => unknown> = {',
    ...urls.map((url) => `  '${url}': () => require('./${url}'),`),
    '};\n',
  ];
  fs.writeFileSync(path.join(folder, 'index.ts'), lines.join('\n'));
}

async function main([bundleFolder, ...args]: string[]): Promise<void> {
  const [text, flag] = [{ type: 'string' }, { type: 'boolean' }] as const;
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      date: text,
      units: text,
      cloud: text,
      bands: text,
      name: text,
      out: text,
      bundle: flag,
      synthetic: flag,
    },
  });
  const { date = '', units = '', synthetic = false } = values;
  const [file] = positionals;
  if (positionals.length !== (synthetic ? 0 : 1)) throw new Error(USAGE);
  if (!synthetic && !Object.hasOwn(ZERO_LEVELS, units))
    throw new Error(`Say with --units how the values are stored: ratios depend on it.\n${USAGE}`);
  const cloudPct = values.cloud === undefined ? null : Number(values.cloud);
  if (!sceneFactsSchema.shape.date.safeParse(date).success)
    throw new Error('Give the day of the scene, such as --date 2024-03-31.');
  if (!sceneFactsSchema.shape.cloudPct.safeParse(cloudPct).success)
    throw new Error('--cloud is a number from 0 to 100.');

  const warped = synthetic
    ? warp(SYNTHETIC_STACK)
    : await readBandStack(file, ZERO_LEVELS[units], values.bands?.split(',').map(Number))
        .then((stack) => {
          console.error(`Blue, red, SWIR1 and SWIR2 are read from bands ${stack.bands!.join(', ')}.`);
          return warp(stack);
        })
        .catch((cause: Error) => Promise.reject(new Error(`${file} cannot be used. ${cause.message}`)));
  const name = values.name ?? (synthetic ? 'Synthetic sample' : path.parse(file).name);
  const folder = values.bundle ? bundleFolder : (values.out ?? '.');
  fs.mkdirSync(folder, { recursive: true });
  for (const composite of COMPOSITES) {
    const id = `${name.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '-')}-${date}-${composite}`;
    const png = paint(warped, composite).toString('base64');
    const target = path.join(folder, `${id}.scene.json`);
    fs.writeFileSync(
      target,
      `${asciiJson({ format: FORMAT_VERSION, id, name, composite, date, cloudPct, synthetic, bbox: warped.bbox, png })}\n`,
    );
    console.log(target);
  }
  if (values.bundle) writeIndex(folder);
}

main(process.argv.slice(2)).catch((cause: Error) => {
  console.error(cause.message);
  process.exitCode = 1;
});

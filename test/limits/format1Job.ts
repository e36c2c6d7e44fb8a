// Run by format1Limits.test.ts in a process with a small heap: node job.js FOLDER POINTS.
// It stores so many points as format 1 did, opens them, logs one more, and prints what the next launch finds.
import fs from 'node:fs';

import { BLANK_PROJECT } from '@/records/kinds/project';
import { pointFields } from '@test/support/fields';

import { desktopLibrary } from '../../scripts/support/desktop';

const TIME = '2026-03-02T01:00:03.000Z';
const ID = '00000000-0000-4000-8000-000000000000';
const PER_LINE = 1000;
const ENVELOPE = JSON.stringify({
  ...{ projectId: ID, createdAt: TIME, updatedAt: TIME, createdBy: '0123456789ab', deviceId: '0123456789ab' },
  ...{ version: 'a26cc7a6f7528c69', replaces: [], deleted: false },
}).slice(1, -1);

const version = (fields) => `${JSON.stringify(fields).slice(0, -1)},${ENVELOPE}}`;
const line = (versions, part, parts) =>
  `\n{"format":1,"commit":1,"versions":[${versions}],"part":${part},"parts":${parts}}`;
const point = (place) =>
  version({
    kind: 'point',
    id: `00000000-0000-4000-9000-${String(place).padStart(12, '0')}`,
    ...{ name: `P-${place}`, lat: -30 - place / 1e6, lon: 121.47, elevM: 400.5, accuracyM: null },
    ...{ lithology: 'GRN', mineralization: null, alteration: null, weathering: null },
    ...{ source: 'manual', description: `Soil sample ${place}`, styleId: 'builtin-point' },
  });

function writeFormat1(folder, count) {
  fs.mkdirSync(folder, { recursive: true });
  const settings = { ...BLANK_PROJECT, replacedCodeLists: undefined, name: 'Soils', kind: 'project', id: ID };
  fs.writeFileSync(`${folder}/snapshot-000001.jsonl`, line([version(settings)], 1, 1));
  const parts = count / PER_LINE;
  for (let part = 0; part < parts; part++) {
    const points = Array.from({ length: PER_LINE }, (_, place) => point(part * PER_LINE + place));
    fs.appendFileSync(`${folder}/journal-000001.jsonl`, line(points, part + 1, parts));
  }
}

async function logOneMore(root) {
  const project = await desktopLibrary(root).open(ID);
  await project.save('point', project.newId(), pointFields());
  await project.settled();
}

async function run([root, count]) {
  writeFormat1(`${root}/projects/${ID}`, Number(count));
  await logOneMore(root);
  const project = await desktopLibrary(root).open(ID);
  return { points: project.all('point').length, damage: project.damage.current() };
}

run(process.argv.slice(2)).then((outcome) => console.log(JSON.stringify(outcome)));

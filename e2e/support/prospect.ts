// A project small enough to work out by hand what each visibility control should leave on the map.
// Points stand 100 m apart from west to east, and holes in a row 200 m south of them.
import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

import { BLANK_HOLE } from '@/geology/holes/holeForm';
import { blankRun } from '@/geology/intervals/runs/runForm';
import { blankPoint } from '@/geology/points/pointForm';
import { blankStructure } from '@/geology/structures/structureForm';
import { BLANK_PROJECT } from '@/records/kinds/project';
import { ProjectLibrary } from '@/storage/project/projectLibrary';

import { desktopFiles } from '../../scripts/support/desktop';
import { openMap } from './map';
import { openProject } from './projects';
import { seedWith } from './seed';

export const PROSPECT_TODAY = '2026-03-20T12:00+08:00';

/** Days are of March 2026. P5's hour is still the 8th in UTC. */
const POINTS = [
  { at: '20T09', lithology: 'GRT', alteration: 'SER', accuracyM: 3, structures: ['bedding', 'joint'] },
  { at: '20T10', lithology: 'GRT', accuracyM: 8, description: 'Quartz veinlets' },
  { at: '14T09', lithology: 'BAS', alteration: 'SER', accuracyM: 15, structures: ['joint'] },
  { at: '13T09', lithology: 'BAS' },
  { at: '09T06', lithology: 'SHL', accuracyM: 4 },
  { at: '08T09' },
] as const;

/** Runs are 1 m long. The weighted RQDs are 95, 55, 30 and none. */
const HOLES = [
  { totalDepthM: 2, piecesM: [0.95, 0.95] },
  { totalDepthM: 150, piecesM: [1, 0.1] },
  { totalDepthM: 60, piecesM: [0.3, 0.3] },
  { totalDepthM: 300, piecesM: [] },
];

export const PROSPECT_POINTS = POINTS.map((_, index) => `P${index + 1}`);
export const PROSPECT_HOLES = HOLES.map((_, index) => `H${index + 1}`);

export function prospectPlace(eastM: number, southM = 0): { lat: number; lon: number } {
  return { lat: -30.75 - southM / 110_860, lon: 121.47 + eastM / 95_750 };
}

async function writeProspect(root: string): Promise<void> {
  let time = '01T09';
  const library = new ProjectLibrary(desktopFiles(root), {
    deviceId: 'desktop',
    deviceName: () => 'desktop',
    now: () => new Date(`2026-03-${time}:00+08:00`),
    newId: randomUUID,
  });
  const project = await library.create({ ...BLANK_PROJECT, name: 'Prospect' });

  for (const [index, { totalDepthM, piecesM }] of HOLES.entries()) {
    const drilling = { name: PROSPECT_HOLES[index], azimuthDeg: 0, dipDeg: -60, totalDepthM };
    const hole = await project.save('hole', randomUUID(), {
      ...BLANK_HOLE,
      ...prospectPlace(50 + index * 100, 200),
      ...drilling,
    });
    for (const [fromM, pieces] of piecesM.entries()) {
      const run = blankRun(hole.id, { fromM, toM: fromM + 1 });
      await project.save('run', randomUUID(), { ...run, recoveredM: 1, solidM: 1, piecesM: pieces });
    }
  }
  for (const [index, entry] of POINTS.entries()) {
    const { at, structures, ...fields } = { structures: [], ...entry };
    time = at;
    const { id } = await project.save('point', randomUUID(), {
      ...blankPoint(PROSPECT_POINTS[index]),
      ...prospectPlace(index * 100),
      ...fields,
      source: 'accuracyM' in fields ? 'gps' : 'manual',
    });
    for (const type of structures) {
      const structure = blankStructure({ pointId: id, holeId: null }, type);
      await project.save('structure', randomUUID(), { ...structure, dipDeg: 45, dipDirDeg: 120 });
    }
  }
  await library.close(project.id);
}

export async function openProspect(page: Page): Promise<void> {
  await seedWith(page, writeProspect);
  await openProject(page, 'Prospect');
  await openMap(page);
}

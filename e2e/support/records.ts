import type { Page } from '@playwright/test';

import { blankDomain } from '@/geology/intervals/domains/domainForm';
import { blankStructure } from '@/geology/structures/structureForm';
import { BLANK_PROJECT } from '@/records/kinds/project';
import { holeFields, pointFields, runFields } from '@test/support/fields';

import { desktopLibrary } from '../../scripts/support/desktop';
import { openProject } from './projects';
import { seedWith } from './seed';

/** Steps of about 100 m from -30.75, 121.47. */
const gridPlace = (east: number, north: number) => ({
  lat: -30.75 + north * 0.0009,
  lon: 121.47 + east * 0.00105,
});

export const point = (name, east, north, fields = {}) => ({
  kind: 'point',
  id: name,
  fields: pointFields({ name, ...gridPlace(east, north), ...fields }),
});

export const hole = (name, east, north, fields = {}) => ({
  kind: 'hole',
  id: name,
  fields: holeFields({ name, ...gridPlace(east, north), ...fields }),
});

export const run = (holeId, fromM, toM, piecesM) => ({
  kind: 'run',
  id: `${holeId} ${fromM}`,
  fields: runFields(holeId, fromM, toM, { piecesM }),
});

export const domain = (holeId, fromM, toM, fields = {}) => ({
  kind: 'domain',
  id: `${holeId} domain ${fromM}`,
  fields: { ...blankDomain(holeId, fromM, toM), ...fields },
});

export const surveyStation = (holeId, depthM, azimuthDeg, dipDeg) => ({
  kind: 'surveyStation',
  id: `${holeId} station ${depthM}`,
  fields: { holeId, depthM, azimuthDeg, dipDeg },
});

export const structure = (pointId, type, fields) => ({
  kind: 'structure',
  id: `${pointId} ${type}`,
  fields: { ...blankStructure({ pointId, holeId: null }, type), ...fields },
});

export const bedding = (pointId, dipDirDeg, dipDeg) => structure(pointId, 'bedding', { dipDirDeg, dipDeg });

/** Starts the app on a project of these records, and opens it. */
export async function openProjectOf(page: Page, records, settings: object = { crs: 'WGS84' }): Promise<void> {
  const fields = { ...BLANK_PROJECT, name: 'Mapped', ...settings };
  await seedWith(page, async (root) => {
    const library = desktopLibrary(root);
    const project = await library.create(fields);
    await project.saveAll(records);
    await library.close(project.id);
  });
  await openProject(page, fields.name);
}

// The tables of each kind of record. A kind without an entry is a type error.
import type { Kind } from '@/records/register';

import { codesTable } from './kinds/codesTable';
import { domainsTable } from './kinds/domainsTable';
import { holesTable } from './kinds/holesTable';
import { pointsTable } from './kinds/pointsTable';
import { runsExport } from './kinds/runsTable';
import { samplesTable } from './kinds/samplesTable';
import { structuresTable } from './kinds/structuresTable';
import { surveyTable } from './kinds/surveyTable';
import { holesTable as holeRows } from './rows/holeRows';
import { pointsTable as pointRows } from './rows/pointRows';
import { runsImport } from './rows/runRows';
import { structuresTable as structureRows } from './rows/structureRows';
import type { ExportTable, ImportTable } from './table';

/** In the order of the export list. */
const TABLES: Record<Kind, ExportTable[]> = {
  point: [pointsTable],
  hole: [holesTable],
  surveyStation: [surveyTable],
  run: [runsExport],
  structure: [structuresTable],
  domain: [domainsTable],
  sample: [samplesTable],
  code: [codesTable],
  project: [],
  device: [],
  collection: [],
  specimen: [],
  layer: [],
  shape: [],
  coreBox: [],
  media: [],
  markerStyle: [],
  track: [],
};

export const EXPORT_TABLES: readonly ExportTable[] = Object.values(TABLES).flat();

/** A header is the first of these that it fits. */
export const IMPORT_TABLES: readonly ImportTable[] = [runsImport, structureRows, holeRows, pointRows];

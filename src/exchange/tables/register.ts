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
import type { ImportTable } from './reading/importTable';
import { codeRows } from './rows/codeRows';
import { domainRows } from './rows/domainRows';
import { holeRows } from './rows/holeRows';
import { pointRows } from './rows/pointRows';
import { runRows } from './rows/runRows';
import { sampleRows } from './rows/sampleRows';
import { structureRows } from './rows/structureRows';
import { surveyRows } from './rows/surveyRows';
import type { ExportTable } from './table';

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

/** Of tables that a file fits equally well, it is the first. */
export const IMPORT_TABLES: readonly ImportTable[] = [
  sampleRows,
  runRows,
  structureRows,
  domainRows,
  surveyRows,
  holeRows,
  pointRows,
  codeRows,
];

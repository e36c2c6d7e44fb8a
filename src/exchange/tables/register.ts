// The register of tables. To export another, append it to EXPORT_TABLES.
import { domainsTable } from './kinds/domainsTable';
import { holesTable, surveyTable } from './kinds/holesTable';
import { pointsTable } from './kinds/pointsTable';
import { runsExport, runsImport } from './kinds/runsTable';
import { samplesTable } from './kinds/samplesTable';
import { structuresTable } from './kinds/structuresTable';
import type { ExportTable, ImportTable } from './table';

export const EXPORT_TABLES: readonly ExportTable[] = [
  pointsTable,
  holesTable,
  surveyTable,
  runsExport,
  structuresTable,
  domainsTable,
  samplesTable,
];

/** A header is the first of these that it fits. */
export const IMPORT_TABLES: readonly ImportTable[] = [runsImport, structuresTable, holesTable, pointsTable];

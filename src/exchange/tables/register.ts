// The register of tables. To export another, append it to EXPORT_TABLES.
import { domainsTable } from './domainsTable';
import { holesTable, surveyTable } from './holesTable';
import { pointsTable } from './pointsTable';
import { runsExport, runsImport } from './runsTable';
import { samplesTable } from './samplesTable';
import { structuresTable } from './structuresTable';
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

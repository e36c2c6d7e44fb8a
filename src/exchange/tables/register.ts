// The register of tables. To export another, append it to EXPORT_TABLES.
import { holesTable, surveyTable } from './holesTable';
import { pointsTable } from './pointsTable';
import { runsExport, runsImport } from './runsTable';
import { structuresTable } from './structuresTable';
import type { ExportTable, ImportTable } from './table';

export const EXPORT_TABLES: readonly ExportTable[] = [
  pointsTable,
  holesTable,
  surveyTable,
  runsExport,
  structuresTable,
];

/** A header is the first of these that it fits. */
export const IMPORT_TABLES: readonly ImportTable[] = [runsImport, structuresTable, holesTable, pointsTable];

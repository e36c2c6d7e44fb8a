// Every code that the project offers, starter codes included, so that the other tables can be read without the app.
import { codesFor } from '@/geology/codes/codeLists';
import { CODE_FIELDS, type CodeFields } from '@/records/kinds/code';
import type { RecordSource } from '@/records/register';
import { compareNames } from '@/util/names';

import { type Cells, column } from '../columns';
import type { ExportTable } from '../table';

export function codeCells({ field, code, label }: CodeFields): Cells {
  return { field, code, meaning: label };
}

function rowsOf(records: RecordSource): Cells[] {
  const [{ replacedCodeLists }] = records.all('project');
  return CODE_FIELDS.flatMap((field) =>
    codesFor(field, records.all('code'), replacedCodeLists)
      .sort((a, b) => compareNames(a.code, b.code))
      .map(codeCells),
  );
}

export const codesTable: ExportTable = {
  name: 'codes',
  title: 'Codes',
  kind: 'code',
  columns: ['field', 'code', 'meaning'].map((name) => column(name, 'text')),
  // Hiding a point hides no code, so each row stands with the project.
  rowRecords: (records) => rowsOf(records).map(() => records.all('project')[0]),
  batches: ({ records }) => [() => rowsOf(records)],
};

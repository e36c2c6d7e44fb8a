// A company's code list. It adds to the starter codes, or takes their place.
import { findCode } from '@/geology/codes/codeLists';
import { CODE_FIELD_LABELS, CODE_FIELDS, type CodeField } from '@/records/kinds/code';

import { codeCells, codesTable } from '../kinds/codesTable';
import type { ImportTable, RecordReader } from '../reading/importTable';
import { meaning } from '../reading/meaning';
import type { Reading } from '../reading/reading';
import { byText } from '../reading/row';
import { someOf } from '../refusal';
import { says, wordsOf } from '../sheet/words';
import { codeKey } from './codeColumns';

const FIELD_TERMS: Record<CodeField, string> = {
  lithology: 'lithology rock',
  mineralization: 'mineralization mineralogy min',
  alteration: 'alteration alt',
  weathering: 'weathering',
  roughness: 'roughness',
  infill: 'infill',
};
const ANY_FIELD = Object.values(FIELD_TERMS).join(' ');

function fieldNamed(text: string): CodeField | undefined {
  const words = wordsOf(text);
  return CODE_FIELDS.find((field) => says({ words }, FIELD_TERMS[field]));
}

function askField(reading: Reading): CodeField {
  const [inHeading, inName] = [reading.columns.code!.heading, reading.sheet.name].map(fieldNamed);
  const source = inHeading ? 'the heading' : 'the file’s name';
  return (reading.ask('field', 'Which field are these codes for?', inHeading ?? inName, source) ??
    'lithology') as CodeField;
}

function codeReader(reading: Reading): RecordReader<'code'> {
  const { staging } = reading;
  const fieldOf = byText('field', (row) =>
    reading.has('field')
      ? (fieldNamed(row.requiredText('field')) ??
        row.refuse('field', `must be one of ${CODE_FIELDS.join(', ')}`))
      : askField(reading),
  );
  const text = 'Keep the starter codes of these fields beside this list?';
  const replacing = reading.ask('starter-codes', text, 'keep') === 'replace';
  return {
    kind: 'code',
    read: (row) => ({ field: fieldOf(row), code: row.requiredText('code'), label: row.text('meaning') }),
    settle(all) {
      if (replacing) staging.replaceCodeLists(all.map(({ field }) => field));
    },
    key: codeKey,
    isImplied({ field, code, label }) {
      const starter = findCode(field, code);
      return (
        !staging.replacedCodeLists.includes(field) && !!starter && (label === '' || starter.label === label)
      );
    },
    // As a log that came before its list leaves them.
    completes: (row, record) => record.label === '' && row.label !== '',
    label: ({ field, code }) => `${CODE_FIELD_LABELS[field]} ${code}`,
    cells: codeCells,
    columns: codesTable.columns,
    compares: (name) => name === 'meaning',
    finish(added) {
      const redefined = added.flatMap(({ field, code, label }) => {
        const starter = findCode(field, code);
        return starter && starter.label !== label ? `${code} (was ${starter.label})` : [];
      });
      if (redefined.length > 0)
        reading.note(
          `These starter codes take the file’s meaning, also where they are logged already: ${someOf(redefined)}.`,
        );
    },
  };
}

export const codeRows: ImportTable = {
  exported: codesTable,
  fileTerms: 'code',
  meanings: [
    meaning('field', 'Field', 'field, type!, class!', {
      beside: 'code name field',
      confirm: ({ values }) => values.firstFew.some(fieldNamed),
    }),
    meaning('code', 'Code', 'code, lithology!, alteration!', { beside: ANY_FIELD }),
    meaning('meaning', 'Meaning', 'meaning, description, name, lithology!, rock!, alteration!, mineralogy!', {
      beside: `${ANY_FIELD} code type`,
    }),
  ],
  needs: 'code and meaning',
  isComplete: (reading) =>
    reading.has('code') &&
    reading.has('meaning') &&
    !reading.unused.some((column) => says(column, 'hole from depth lat east x')),
  isLikely: () => true,
  readers: (reading) => [codeReader(reading)],
};

import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

/** The rows of a table in test/fixtures, with numbers as numbers and empty cells as null. */
export function fixtureTable(name: string): Record<string, any>[] {
  const text = readFileSync(path.join(__dirname, '../fixtures', name), 'utf8');
  return Papa.parse<Record<string, any>>(text, { header: true, skipEmptyLines: true, dynamicTyping: true })
    .data;
}

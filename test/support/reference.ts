// Real data that is not ours to commit. It lies in ../shared/reference beside the checkout, or in
// REFERENCE_DIR; tests that need it say that they were skipped where it is absent.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

const folder = path.resolve(process.env.REFERENCE_DIR ?? path.join(__dirname, '../../../shared/reference'));

export const hasReference = existsSync(folder);

/** For Playwright: `test.skip(!hasReference, NO_REFERENCE)`. */
export const NO_REFERENCE = 'skipped: no reference data, set REFERENCE_DIR';

export function referencePath(name: string): string {
  return path.join(folder, name);
}

export function referenceText(name: string): string {
  return readFileSync(referencePath(name), 'utf8');
}

/** The rows of a CSV file, keyed by its header. Cells stay text, so an empty one differs from 0. */
export function referenceRows(name: string): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(referenceText(name), { header: true, skipEmptyLines: true }).data;
}

function reportSkipped(title: string): void {
  // Jest only counts skipped tests, and its console is noisy.
  process.stderr.write(`${title} (${NO_REFERENCE})\n`);
  test.skip(`${title} (${NO_REFERENCE})`, () => {});
}

/** Jest's `describe`. The body does not run without the data, so it may read files at its top. */
export function describeWithReference(title: string, body: () => void): void {
  if (hasReference) describe(title, body);
  else reportSkipped(title);
}

export function testWithReference(title: string, body: () => void | Promise<void>): void {
  if (hasReference) test(title, async () => body());
  else reportSkipped(title);
}

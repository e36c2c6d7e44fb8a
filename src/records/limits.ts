// How much one import may bring. These limits never stop logging by hand, or opening what is stored.
import { countText } from '@/util/wording';

/** Rows of a table, or shapes of a KML. */
export const MOST_RECORDS_PER_FILE = 150_000;
/** Deleted records count too, as they stay in memory. */
export const MOST_RECORDS_PER_PROJECT = 400_000;

/** Why a file with this many is refused, or null. Ask while counting, before memory is spent on them. */
export function fileLimitProblem(count: number, items: 'rows' | 'shapes'): string | null {
  if (count <= MOST_RECORDS_PER_FILE) return null;
  return `This file has over ${countText(MOST_RECORDS_PER_FILE)} ${items}, the most that one import takes. Split it, and import each part.`;
}

/** Why a project that holds `heldCount` records cannot take in `addedCount` new ones, or null. */
export function projectLimitProblem(heldCount: number, addedCount: number): string | null {
  const total = heldCount + addedCount;
  if (addedCount === 0 || total <= MOST_RECORDS_PER_PROJECT) return null;
  return `This would bring the project to ${countText(total)} records, and imports stop at ${countText(MOST_RECORDS_PER_PROJECT)}. Import it into a new project.`;
}

import { toCheckIn } from '@/geology/recordChecks';
import { type StripContent, stripContent } from '@/geology/stripLog/stripContent';
import type { PlaneNotation } from '@/geology/structures/orientation';
import type { AnyRecord, Hole } from '@/records/register';
import type { OpenProject } from '@/storage/project/openProject';
import { groupBy } from '@/util/groupBy';
import type { LengthUnit } from '@/util/units';

/** What each part of a printed log is made from. */
export interface PrintedHole {
  project: OpenProject;
  hole: Hole;
  unit: LengthUnit;
  notation: PlaneNotation;
  content: StripContent;
  /** As on the hole's list to check. */
  flagsOf(record: AnyRecord): string[];
}

export function printedHole(
  project: OpenProject,
  hole: Hole,
  unit: LengthUnit,
  notation: PlaneNotation,
): PrintedHole {
  const toCheck = toCheckIn(hole, project, unit);
  const byRecord = groupBy(toCheck, ({ record }) => record);
  return {
    project,
    hole,
    unit,
    notation,
    content: stripContent(hole, project, toCheck, unit),
    flagsOf: (record) => byRecord.get(record)?.map(({ message }) => message) ?? [],
  };
}

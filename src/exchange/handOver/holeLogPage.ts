// A hole's printed log: the strip log's sheets, and then the records behind it.
import type { PlaneNotation } from '@/geology/structures/orientation';
import type { Hole, Kind } from '@/records/register';
import type { OpenProject } from '@/storage/project/openProject';
import type { LengthUnit } from '@/util/units';

import { codeKey } from './codeKey';
import { CONVENTIONS } from './conventions';
import { holeSummary } from './holeLog/holeFacts';
import { domainTable, runTable, sampleTable, structureTable, surveyTable } from './holeLog/logTables';
import { type PrintedHole, printedHole } from './holeLog/printedHole';
import { stripSheets } from './holeLog/stripSheets';
import { printedPage } from './printedPage';

/** Each is printed with its kind's table. */
const TABLE_NOTES: [Kind, string][] = [
  ['surveyStation', 'Survey offsets are from the collar, along true east and north, by minimum curvature.'],
  [
    'domain',
    'A domain’s fractures are counted by their angle to the core axis: 0 to <30° / 30 to <60° / 60 to 90°.',
  ],
  ['structure', 'Conf. is the confidence in the orientation line, and Rough. is a surface’s roughness.'],
];

/** Each kind's part of the log, in the order printed. Null for a kind that is not printed. */
const SECTIONS: Record<Kind, ((printed: PrintedHole) => string) | null> = {
  hole: holeSummary,
  surveyStation: surveyTable,
  domain: domainTable,
  run: runTable,
  structure: structureTable,
  sample: sampleTable,
  code: ({ project, hole }) =>
    codeKey(
      [...project.childrenOf('domain', hole.id), ...project.childrenOf('structure', hole.id)],
      project.all('code'),
      { colors: true },
    ),
  project: null,
  device: null,
  collection: null,
  specimen: null,
  point: null,
  layer: null,
  shape: null,
  coreBox: null,
  media: null,
  markerStyle: null,
  track: null,
};

export function holeLogPage(
  project: OpenProject,
  hole: Hole,
  unit: LengthUnit,
  notation: PlaneNotation = 'dipDirection',
): string {
  const printed = printedHole(project, hole, unit, notation);
  const conventions = CONVENTIONS.map((note) =>
    unit === 'ft' ? note.replace('in metres', 'in feet') : note,
  );
  return printedPage(project, {
    title: `Drillhole ${hole.name}`,
    sheets: stripSheets(printed),
    sections: Object.values(SECTIONS).flatMap((print) => print?.(printed) ?? []),
    notes: [
      ...conventions,
      ...TABLE_NOTES.flatMap(([kind, note]) => (project.childrenOf(kind, hole.id).length > 0 ? note : [])),
      'A column in which nothing was logged is left out.',
    ],
  });
}

import { accuracyLabel } from '@/coordinates/fix';
import { positionLabel } from '@/coordinates/positionLabel';
import { systemLabel } from '@/coordinates/system';
import { codesLine } from '@/geology/points/pointText';
import type { PlaneNotation } from '@/geology/structures/orientation';
import { inLogOrder, structureDetails, structureTitle } from '@/geology/structures/structureSummary';
import type { Point, Structure } from '@/records/register';
import type { OpenProject } from '@/storage/project/openProject';
import { inNameOrder } from '@/util/names';
import { type OnProgress, progressTicker } from '@/util/progress';
import { lengthLabel } from '@/util/units';
import { counted, countText } from '@/util/wording';

import { flagsCell } from '../tables/table';
import { codeKey } from './codeKey';
import { idCell, printedPage, row, section } from './printedPage';
import type { Includes } from './tablesZip';

const PLANES = { dipDirection: 'dip direction/dip', strike: 'strike/dip by the right-hand rule' };

export async function pointListPage(
  project: OpenProject,
  includes: Includes,
  notation: PlaneNotation = 'dipDirection',
  onProgress?: OnProgress,
): Promise<string> {
  const structureLine = (structure: Structure): string =>
    [structureTitle(structure, undefined, notation), structureDetails(structure, notation)]
      .filter(Boolean)
      .join(' · ');
  const all = inNameOrder(project.all('point'));
  const points = all.filter(includes);
  const tick = progressTicker(onProgress);
  const rows: string[] = [];
  const coded: (Point | Structure)[] = [];
  for (const point of points) {
    const structures = inLogOrder(project.childrenOf('structure', point.id));
    coded.push(point, ...structures);
    rows.push(
      row([
        idCell(point.name),
        positionLabel(point, project.settings).replaceAll(' ', '\u00a0').replaceAll(',\u00a0', '\n'),
        lengthLabel(point.elevM, 'm').replace(' ', '\u00a0'),
        point.accuracyM === null ? '' : accuracyLabel(point.accuracyM, 'm'),
        [
          codesLine(point, project.all('code')),
          point.description,
          ...structures.map(structureLine),
          flagsCell([], point.id, project),
        ]
          .filter(Boolean)
          .join('\n'),
      ]),
    );
    await tick(rows.length, points.length);
  }
  const title = `${points.length < all.length ? `${countText(points.length)} of ` : ''}${counted(all.length, 'point')}`;
  const headings = [
    'Point',
    systemLabel(project.settings),
    'Elevation',
    'Accuracy',
    'Geology and structures',
  ];
  const sections = [section(title, headings, rows), codeKey(coded, project.all('code'), { colors: false })];
  return printedPage(project, {
    title: 'Field points',
    sections,
    notes: [
      `Planes are ${PLANES[notation]}, and lines are trend/plunge, in degrees from true north.`,
      'A dash means not measured.',
    ],
  });
}

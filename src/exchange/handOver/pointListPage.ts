import { accuracyLabel } from '@/coordinates/fix';
import { positionLabel } from '@/coordinates/positionLabel';
import { systemLabel } from '@/coordinates/system';
import { codesLine } from '@/geology/points/pointText';
import { inLogOrder, structureTitle } from '@/geology/structures/structureSummary';
import type { OpenProject } from '@/storage/project/openProject';
import { inNameOrder } from '@/util/names';
import { type OnProgress, progressTicker } from '@/util/progress';
import { lengthLabel } from '@/util/units';
import { counted, countText } from '@/util/wording';

import { flagsCell } from '../tables/table';
import { idCell, printedPage, row, section } from './printedPage';
import type { Includes } from './tablesZip';

const NOTES = ['Structures are dip direction/dip, in degrees from true north. A dash means not measured.'];

export async function pointListPage(
  project: OpenProject,
  includes: Includes,
  onProgress?: OnProgress,
): Promise<string> {
  const all = inNameOrder(project.all('point'));
  const points = all.filter(includes);
  const tick = progressTicker(onProgress);
  const rows: string[] = [];
  for (const point of points) {
    const structures = inLogOrder(project.childrenOf('structure', point.id)).map((each) =>
      structureTitle(each, undefined),
    );
    rows.push(
      row([
        idCell(point.name),
        positionLabel(point, project.settings).replaceAll(' ', '\u00a0').replaceAll(',\u00a0', '\n'),
        lengthLabel(point.elevM, 'm').replace(' ', '\u00a0'),
        point.accuracyM === null ? '' : accuracyLabel(point.accuracyM, 'm'),
        [
          codesLine(point, project.all('code')),
          point.description,
          structures.join(' · '),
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
  return printedPage(project, 'Field points', [section(title, headings, rows)], NOTES);
}

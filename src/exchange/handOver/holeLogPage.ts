import { rqdColors } from '@/assets/theme';
import { positionLabel } from '@/coordinates/positionLabel';
import { systemLabel } from '@/coordinates/system';
import { collarLabel } from '@/geology/holeGeometry';
import { summariseHole } from '@/geology/holeSummary';
import { percentLabel, RQD_CLASS_LABELS, rqdClassOf, rqdLabel } from '@/geology/recovery';
import type { Hole } from '@/geology/records';
import { inLogOrder, structureDetails, structureTitle } from '@/geology/structureSummary';
import { lengthLabel, lengthText } from '@/geology/units';
import { capitalised } from '@/geology/wording';
import type { OpenProject } from '@/storage/openProject';

import { EXPORT_TABLES } from '../tables/register';
import { runsExport } from '../tables/runsTable';
import type { ExportTable } from '../tables/table';
import { CONVENTIONS } from './conventions';
import { printedPage, row, section } from './printedPage';
import { siteRows } from './siteRows';

const INTERVAL_TABLES = ['domains', 'samples'];
const PLACE_COLUMNS = ['hole_id', 'point_id', 'from_m', 'to_m'];

function header(project: OpenProject, hole: Hole): string {
  const { loggedM, tcrPct, scrPct, rqdPct } = summariseHole(project.childrenOf('run', hole.id), hole);
  const facts = [
    [`Collar (${systemLabel(project.settings)})`, positionLabel(hole, project.settings, 2)],
    [
      'Position from',
      hole.source === 'gps' ? `GPS, accuracy ${lengthLabel(hole.accuracyM, 'm')}` : 'Typed coordinates',
    ],
    ['Elevation', lengthLabel(hole.elevM, 'm')],
    ['Drilled', collarLabel(hole, 'm')],
    ['Orientation line', `${capitalised(hole.coreLine)} of hole`],
    ['Logged', lengthLabel(loggedM, 'm')],
    [
      'Means, weighted by length',
      `TCR ${percentLabel(tcrPct)} · SCR ${percentLabel(scrPct)} · ${rqdLabel(rqdPct)}`,
    ],
  ];
  return `<table>${facts.map(row).join('')}</table>`;
}

function runRow({ from_m, to_m, recovered_m, tcr, scr, rqd, flags }: Record<string, string>): string {
  const rqdPct = Math.min(Number(rqd), 100);
  const rqdClass = rqd === '' || rqdPct < 0 ? null : rqdClassOf(rqdPct);
  const bar = rqdClass
    ? `<div class="bar"><div style="width:${rqdPct}%;background:${rqdColors[rqdClass]}"></div></div>`
    : '';
  return row([
    from_m,
    to_m,
    recovered_m,
    tcr,
    scr,
    rqd,
    { html: bar },
    rqdClass ? RQD_CLASS_LABELS[rqdClass] : '',
    flags || ' ',
  ]);
}

/** These tables are too wide for a page, so what was filled in is listed beside the depths. */
function intervalSection(table: ExportTable, project: OpenProject, hole: Hole): string {
  const rows = siteRows(table, project, hole).map((cells) => {
    const filled = Object.entries(cells).filter(([name, text]) => text && !PLACE_COLUMNS.includes(name));
    const details = filled.map(([name, text]) => `${name.replaceAll('_', ' ')}: ${text}`);
    return row([cells.from_m ?? '', cells.to_m ?? '', details.join(' · ')]);
  });
  return section(table.title, ['From (m)', 'To (m)', 'Details'], rows);
}

export function holeLogPage(project: OpenProject, hole: Hole): string {
  const structures = inLogOrder(project.childrenOf('structure', hole.id)).map((structure) =>
    row([lengthText(structure.depthM, 'm'), structureTitle(structure, hole), structureDetails(structure)]),
  );
  const runHeadings = [
    'From (m)',
    'To (m)',
    'Recovered (m)',
    'TCR %',
    'SCR %',
    'RQD %',
    'RQD, 0 to 100',
    'Class',
    'Flags',
  ];
  const sections = [
    header(project, hole),
    section('Runs', runHeadings, siteRows(runsExport, project, hole).map(runRow)),
    section('Structures', ['Depth (m)', 'Type, dip direction/dip', 'Details'], structures),
    ...EXPORT_TABLES.filter(({ name }) => INTERVAL_TABLES.includes(name)).map((table) =>
      intervalSection(table, project, hole),
    ),
  ];
  return printedPage(project, `Drillhole ${hole.name}`, sections, CONVENTIONS);
}

import { rqdColors } from '@/assets/theme';
import { positionLabel } from '@/coordinates/positionLabel';
import { systemLabel } from '@/coordinates/system';
import { codeWithLabel } from '@/geology/codes/codeLists';
import { collarLabel } from '@/geology/holes/holeGeometry';
import { surveyed } from '@/geology/holes/holePath';
import { summariseHole } from '@/geology/holes/holeSummary';
import { percentLabel, RQD_CLASS_LABELS, rqdClassOf, rqdLabel } from '@/geology/intervals/runs/recovery';
import { structureFlags } from '@/geology/structures/structureChecks';
import { inLogOrder, structureDetails, structureTitle } from '@/geology/structures/structureSummary';
import type { CodeField, CodeFields } from '@/records/kinds/code';
import type { Hole, Kind, Structure } from '@/records/register';
import type { OpenProject } from '@/storage/project/openProject';
import { lengthLabel } from '@/util/units';
import { capitalised } from '@/util/wording';

import { domainsTable } from '../tables/kinds/domainsTable';
import { runsExport } from '../tables/kinds/runsTable';
import { samplesTable } from '../tables/kinds/samplesTable';
import { flagsCell } from '../tables/table';
import { CONVENTIONS } from './conventions';
import { idCell, printedPage, row, section } from './printedPage';
import { siteRows } from './siteRows';

type Texts = Record<string, string>;

const DEPTHS = ['From\u00a0(m)', 'To\u00a0(m)'];
const RUN_HEADINGS = [
  ...DEPTHS,
  'Recovered (m)',
  'TCR %',
  'SCR %',
  'RQD %',
  'RQD, 0 to 100',
  'Class',
  'Flags',
];
const DOMAIN_HEADINGS = [
  ...DEPTHS,
  'Lithology',
  'Strength',
  'Weathering',
  'RQD %',
  'Fractures',
  'Description',
];
const SAMPLE_HEADINGS = [...DEPTHS, 'Sample', 'Type', 'Weight (kg)', 'Status', 'Details'];
const NOTES = [
  ...CONVENTIONS,
  'A domain’s fractures are counted by their angle to the core axis: 0 to <30° / 30 to <60° / 60 to 90°.',
];

const lines = (...texts: string[]): string => texts.filter(Boolean).join('\n') || ' ';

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
  const flags = flagsCell([], hole.id, project);
  if (flags) facts.push(['Flags', flags]);
  return `<table>${facts.map(row).join('')}</table>`;
}

function runRow({ from_m, to_m, recovered_m, tcr, scr, rqd, flags }: Texts): string {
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

function domainRow(cells: Texts, custom: readonly CodeFields[]): string {
  const code = (field: CodeField): string => cells[field] && codeWithLabel(field, cells[field], custom);
  const fractures = [cells.fractures_0_30, cells.fractures_30_60, cells.fractures_60_90];
  return row([
    cells.from_m,
    cells.to_m,
    code('lithology'),
    cells.strength_class,
    code('weathering'),
    cells.rqd_source === 'typed' ? `${cells.rqd} (typed)` : cells.rqd,
    fractures.some(Boolean) ? fractures.map((count) => count || '–').join('\u00a0/\u00a0') : '',
    lines(cells.description, cells.joint_condition && `Joints: ${cells.joint_condition}`, cells.flags),
  ]);
}

function sampleRow(cells: Texts): string {
  const { bag_no, lab, dispatch_date } = cells;
  const handling = [bag_no && `Bag ${bag_no}`, lab, dispatch_date && `sent ${dispatch_date}`];
  return row([
    cells.from_m,
    cells.to_m,
    idCell(cells.sample_id),
    capitalised(cells.type),
    cells.weight_kg,
    capitalised(cells.status),
    lines(handling.filter(Boolean).join(' · '), cells.notes, cells.flags),
  ]);
}

function structureRow(structure: Structure, project: OpenProject, hole: Hole): string {
  return row([
    structure.depthM?.toFixed(3) ?? '',
    structureTitle(structure, surveyed(hole, project)),
    lines(
      structureDetails(structure),
      flagsCell(structureFlags(structure, hole, 'm'), structure.id, project),
    ),
  ]);
}

/** Each kind's part of the log, in the order printed. Null for a kind that is not printed. */
const SECTIONS: Record<Kind, ((project: OpenProject, hole: Hole) => string) | null> = {
  hole: header,
  run: (project, hole) => section('Runs', RUN_HEADINGS, siteRows(runsExport, project, hole).map(runRow)),
  structure: (project, hole) =>
    section(
      'Structures',
      ['Depth (m)', 'Type, dip direction/dip', 'Details'],
      inLogOrder(project.childrenOf('structure', hole.id)).map((each) => structureRow(each, project, hole)),
    ),
  domain: (project, hole) =>
    section(
      'Domains',
      DOMAIN_HEADINGS,
      siteRows(domainsTable, project, hole).map((cells) => domainRow(cells, project.all('code'))),
    ),
  sample: (project, hole) =>
    section('Samples', SAMPLE_HEADINGS, siteRows(samplesTable, project, hole).map(sampleRow)),
  surveyStation: null,
  project: null,
  device: null,
  collection: null,
  specimen: null,
  point: null,
  layer: null,
  shape: null,
  coreBox: null,
  media: null,
  code: null,
  markerStyle: null,
  track: null,
};

export function holeLogPage(project: OpenProject, hole: Hole): string {
  const sections = Object.values(SECTIONS).flatMap((print) => print?.(project, hole) ?? []);
  return printedPage(project, `Drillhole ${hole.name}`, sections, NOTES);
}

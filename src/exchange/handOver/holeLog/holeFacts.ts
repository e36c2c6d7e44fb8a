// A hole's collar and totals in words, for the title block of each sheet and for the summary.
import { format } from 'date-fns/format';

import { positionLabel } from '@/coordinates/positionLabel';
import { systemLabel } from '@/coordinates/system';
import { collarLabel, toeLabel } from '@/geology/holes/holeGeometry';
import { summariseHole } from '@/geology/holes/holeSummary';
import { frequencyLabel } from '@/geology/intervals/runs/fractures';
import { percentLabel, rqdLabel } from '@/geology/intervals/runs/recovery';
import { surveyCaveat } from '@/geology/stripLog/stripContent';
import type { AnyRecord } from '@/records/register';
import { lengthLabel } from '@/util/units';
import { capitalised, counted } from '@/util/wording';

import { flagsCell } from '../../tables/table';
import { row, titled } from '../printedPage';
import type { PrintedHole } from './printedHole';

export type Fact = [name: string, value: string];

const LOGGED_KINDS = ['run', 'domain', 'structure', 'sample'] as const;

/** The app knows its loggers by their devices' names, and its dates by when each record was entered. */
function logging({ project, hole }: PrintedHole): Fact[] {
  const logged = LOGGED_KINDS.flatMap((kind): readonly AnyRecord[] => project.childrenOf(kind, hole.id));
  const records = logged.length > 0 ? logged : [hole];
  const devices = [...new Set(records.map(({ createdBy }) => createdBy))];
  const times = records.map(({ createdAt }) => createdAt);
  const ends = [times.reduce((a, b) => (b < a ? b : a)), times.reduce((a, b) => (b > a ? b : a))];
  return [
    ['Logged by', devices.flatMap((id) => project.get('device', id)?.name ?? []).join(', ')],
    ['Dates entered', [...new Set(ends.map((time) => format(time, 'd MMM yyyy')))].join(' to ')],
  ];
}

function coordinateSystem({ project: { settings } }: PrintedHole): string {
  const datum = { WGS84: 'latitude and longitude', UTM: 'WGS 84', GK: 'Pulkovo 1942' }[settings.crs];
  return `${systemLabel(settings)}, ${datum}`;
}

export function collarFacts(printed: PrintedHole): Fact[] {
  const { project, hole, unit, content } = printed;
  const stations = project.childrenOf('surveyStation', hole.id).length;
  return [
    ['Collar', positionLabel(hole, project.settings, 2)],
    ['Coordinate system', coordinateSystem(printed)],
    ['Elevation', lengthLabel(hole.elevM, unit)],
    ['Total depth', lengthLabel(hole.totalDepthM, unit)],
    ...logging(printed),
    ['Azimuth and dip', collarLabel({ ...hole, totalDepthM: null }, unit)],
    ['Survey', content.hole.path.surveyed ? counted(stations, 'station') : 'None'],
  ];
}

export function holeSummary(printed: PrintedHole): string {
  const { project, hole, unit, content } = printed;
  const summary = summariseHole(project.childrenOf('run', hole.id), hole);
  const toe = hole.totalDepthM === null ? null : content.hole.path.at(hole.totalDepthM);
  const facts: Fact[] = [
    ...collarFacts(printed),
    [
      'Position from',
      hole.source === 'gps'
        ? `GPS, accuracy ${lengthLabel(hole.accuracyM, unit)}`
        : 'Typed or imported coordinates',
    ],
    ['End of hole, from the collar', toe ? toeLabel(toe, unit) : ''],
    ['Orientation line', `${capitalised(hole.coreLine)} of hole`],
    ['Length of runs', lengthLabel(summary.loggedM, unit)],
    [
      'Means, weighted by length',
      `TCR ${percentLabel(summary.tcrPct)} · SCR ${percentLabel(summary.scrPct)} · ${rqdLabel(summary.rqdPct)}`,
    ],
    ['Fracture frequency', frequencyLabel(summary.fracturesPerM, unit)],
  ];
  const remarks = flagsCell([surveyCaveat(content) ?? []].flat(), hole.id, project);
  if (remarks) facts.push(['Remarks', remarks]);
  return titled('Summary', `<table>${facts.map(row).join('')}</table>`);
}

// The records behind the strip log, as tables. A kind with no records is left out.
import { byDepth } from '@/geology/holes/survey/surveyFlags';
import { domainRqd } from '@/geology/intervals/domains/domainRqd';
import { frequencyText } from '@/geology/intervals/runs/fractures';
import { roundPct, RQD_CLASS_LABELS, rqdClassOf } from '@/geology/intervals/runs/recovery';
import { twinFlags } from '@/geology/samples/sampleChecks';
import { inSiteOrder } from '@/geology/samples/sampleText';
import { directionIn, lineLabel, lineOf, planeLabel, planeOf } from '@/geology/structures/orientation';
import { planeCaveat } from '@/geology/structures/structureChecks';
import { inLogOrder } from '@/geology/structures/structureSummary';
import type { CodeField } from '@/records/kinds/code';
import { FRACTURE_CLASSES } from '@/records/kinds/domain';
import { codesOf } from '@/records/kinds/rockCodes';
import { SAMPLE_TYPE_LABELS } from '@/records/kinds/sample';
import { STRUCTURE_TYPE_LABELS } from '@/records/kinds/structure';
import type { Domain, Structure } from '@/records/register';
import { numberText } from '@/util/typedNumber';
import { fromMetres, lengthText, type LengthUnit } from '@/util/units';
import { capitalised } from '@/util/wording';

import { type Cell, figureCell, idCell, row, section } from '../printedPage';
import type { PrintedHole } from './printedHole';

type Column<T> = [heading: string, cell: (item: T) => Cell];

/** A column that is blank in every row is left out, and so is a table with no rows. */
function table<T>(
  title: string,
  items: readonly T[],
  columns: Column<T>[],
  remarks: (item: T) => (string | false | null)[],
): string {
  if (items.length === 0) return '';
  const filled = columns.flatMap(([heading, cell]) => {
    const cells = items.map(cell);
    if (!cells.some(Boolean)) return [];
    const figures = cells.every(
      (each): each is string => typeof each === 'string' && !Number.isNaN(Number(each)),
    );
    return [figures ? [heading, ...cells].map(figureCell) : [heading, ...cells]];
  });
  // A space keeps the last cell from showing as "not measured".
  const rows = items.map((item, place) =>
    row([...filled.map((column) => column[place + 1]), remarks(item).filter(Boolean).join(' · ') || ' ']),
  );
  return section(title, [...filled.map(([heading]) => heading), 'Remarks'], rows);
}

const tenths = (value: number | null): string => value?.toFixed(1) ?? '';
const percent = (pct: number | null): string => tenths(pct && roundPct(pct));

/** Several figures in one cell, such as a dip whose direction is missing: "–/45". */
const asTyped = (...figures: (number | null)[]): string =>
  figures.every((figure) => figure === null)
    ? ''
    : figures.map((figure) => numberText(figure) || '–').join('/');

const depthColumns = (unit: LengthUnit): Column<{ fromM: number | null; toM: number | null }>[] => [
  [`From (${unit})`, ({ fromM }) => lengthText(fromM, unit)],
  [`To (${unit})`, ({ toM }) => lengthText(toM, unit)],
];

export function surveyTable({ project, hole, unit, content, flagsOf }: PrintedHole): string {
  const offset =
    (key: 'eastM' | 'northM' | 'upM') =>
    (station: { depthM: number }): string => {
      const place = content.hole.path.at(station.depthM);
      return place ? Number(fromMetres(place[key], unit).toFixed(2)).toFixed(2) : '';
    };
  return table(
    'Survey',
    byDepth(project.childrenOf('surveyStation', hole.id)),
    [
      [`Depth (${unit})`, ({ depthM }) => lengthText(depthM, unit)],
      ['Azimuth', ({ azimuthDeg }) => tenths(azimuthDeg)],
      ['Dip', ({ dipDeg }) => tenths(dipDeg)],
      [`East (${unit})`, offset('eastM')],
      [`North (${unit})`, offset('northM')],
      [`Up (${unit})`, offset('upM')],
    ],
    flagsOf,
  );
}

export function runTable({ unit, content, flagsOf }: PrintedHole): string {
  return table(
    'Runs',
    content.runs,
    [
      ...depthColumns(unit),
      [`Recovered (${unit})`, ({ record }) => lengthText(record.recoveredM, unit)],
      ['TCR\u00a0%', ({ tcrPct }) => percent(tcrPct)],
      ['SCR\u00a0%', ({ scrPct }) => percent(scrPct)],
      ['RQD\u00a0%', ({ rqdPct }) => percent(rqdPct)],
      ['Class', ({ rqdPct }) => (rqdPct === null ? '' : RQD_CLASS_LABELS[rqdClassOf(rqdPct)])],
      ['Fractures', ({ record }) => numberText(record.fractureCount)],
      [
        `Per\u00a0${unit}`,
        ({ fracturesPerM }) => (fracturesPerM === null ? '' : frequencyText(fracturesPerM, unit)),
      ],
    ],
    ({ record }) => flagsOf(record),
  );
}

export function structureTable({ project, hole, unit, notation, content, flagsOf }: PrintedHole): string {
  const structures = inLogOrder(project.childrenOf('structure', hole.id));
  function plane(structure: Structure): string {
    const derived = planeOf(structure, content.hole);
    return derived
      ? planeLabel(derived, notation).replace(' ', '\u00a0')
      : asTyped(directionIn(notation, structure.dipDirDeg), structure.dipDeg);
  }
  function line(structure: Structure): string {
    const whole = lineOf(structure);
    return whole ? lineLabel(whole) : asTyped(structure.trendDeg, structure.plungeDeg);
  }
  const measured = (value: number | null, after: string): string | false =>
    value !== null && numberText(value) + after;
  return table(
    'Structures',
    structures,
    [
      [`Depth (${unit})`, ({ depthM }) => lengthText(depthM, unit)],
      ['Type', ({ type }) => STRUCTURE_TYPE_LABELS[type].replace(' ', '\u00a0')],
      ['α', ({ alphaDeg }) => numberText(alphaDeg)],
      ['β', ({ betaDeg }) => numberText(betaDeg)],
      [notation === 'strike' ? 'Strike\u00a0(RHR)/ dip' : 'Dip\u00a0dir./ dip', plane],
      ['Conf.', ({ confidence }) => capitalised(confidence ?? '')],
      ['Trend/ plunge', line],
      ['Rough.', ({ roughness }) => roughness ?? ''],
      ['Infill', ({ infill }) => infill ?? ''],
      ['Width (mm)', ({ widthMm }) => numberText(widthMm)],
    ],
    (structure) => [
      measured(structure.veinThicknessCm, '\u00a0cm'),
      structure.veinMineralogy,
      measured(structure.veinDensityPerM, '\u00a0per\u00a0m'),
      structure.notes,
      planeCaveat(structure, content.hole),
      ...flagsOf(structure),
    ],
  );
}

export function domainTable({ project, hole, unit, content, flagsOf }: PrintedHole): string {
  const codes = (heading: string, field: CodeField): Column<Domain> => [
    heading,
    (domain) => codesOf(domain, field).join(', '),
  ];
  function rqd(domain: Domain): string {
    const { rqdPct, typed } = domainRqd(domain, project.childrenOf('run', hole.id));
    return percent(rqdPct) + (typed ? ' (typed)' : '');
  }
  return table(
    'Domains',
    content.domains.map(({ record }) => record),
    [
      ...depthColumns(unit),
      codes('Lithology', 'lithology'),
      codes('Alteration', 'alteration'),
      codes('Minerals', 'mineralization'),
      ['Grades', ({ weathering, strength }) => [weathering, strength].filter(Boolean).join(', ')],
      ['RQD\u00a0%', rqd],
      ['Fractures', (domain) => asTyped(...FRACTURE_CLASSES.map(({ key }) => domain[key]))],
    ],
    (domain) => [
      domain.description,
      domain.jointCondition && `Joints: ${domain.jointCondition}`,
      ...flagsOf(domain),
    ],
  );
}

export function sampleTable({ project, hole, unit, flagsOf }: PrintedHole): string {
  return table(
    'Samples',
    inSiteOrder(project.childrenOf('sample', hole.id)),
    [
      ...depthColumns(unit),
      ['Sample', ({ name }) => idCell(name)],
      ['Type', ({ type }) => SAMPLE_TYPE_LABELS[type]],
      ['Weight (kg)', ({ weightKg }) => numberText(weightKg)],
      ['Bag', ({ bagNumber }) => bagNumber && idCell(bagNumber)],
      ['Lab', ({ lab }) => lab && idCell(lab)],
      ['Status', ({ status }) => capitalised(status)],
      ['Dispatched', ({ dispatchedOn }) => (dispatchedOn && idCell(dispatchedOn)) || ''],
    ],
    (sample) => [sample.notes, ...twinFlags(sample, project), ...flagsOf(sample)],
  );
}

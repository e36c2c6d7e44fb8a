// What the tables of records down a hole share.
import { type Interval, intervalLabel } from '@/geology/intervals/intervals';
import type { HoleFields } from '@/records/kinds/hole';
import type { Fields } from '@/records/register';
import { groupBy } from '@/util/groupBy';
import type { ProgressTick } from '@/util/progress';
import { toMetres, wholeMm } from '@/util/units';

import type { Reading } from '../reading/reading';
import { byText, type Row } from '../reading/row';
import { Refusal } from '../refusal';
import { namesPlace } from './position/positionMeanings';

/** A table with coordinates is one of collars, until the project has its holes. */
export function isDownHoles(reading: Reading): boolean {
  const isKnown = (name: string): boolean => reading.staging.idsNamed('hole', name).length > 0;
  const { values } = reading.columns.hole_id!;
  return !namesPlace(reading) || (values.shareThat(isKnown) > 0.5 && !values.areDistinct);
}

/** The id of the point or hole that a row names. */
export function parentReader({ staging }: Reading, kind: 'point' | 'hole'): (row: Row) => string {
  return byText(`${kind}_id`, (row) => staging.parentId(kind, row.requiredText(`${kind}_id`)));
}

interface Site {
  pointId: string | null;
  holeId: string | null;
}
/** Null for a row that is to give no record. */
export type ReadSite = (row: Row) => Site | null;

/** For a table whose rows each name a point or a hole. */
export function siteReader(reading: Reading): (row: Row) => Site {
  const [pointOf, holeOf] = [parentReader(reading, 'point'), parentReader(reading, 'hole')];
  return (row) => {
    const point = row.text('point_id');
    const hole = row.text('hole_id');
    if (point && hole) throw new Refusal('The row names both a point and a hole. Keep one.');
    if (!point && !hole) throw new Refusal('The row names no point or hole. Fill in one.');
    return point ? { pointId: pointOf(row), holeId: null } : { pointId: null, holeId: holeOf(row) };
  };
}

export function readInterval(row: Row): Interval {
  const fromM = row.requiredNumber('from_m');
  const toM = row.reading.columns.thickness_m
    ? toMetres(fromM + row.requiredNumber('thickness_m', 0.001), 'm')
    : row.requiredNumber('to_m');
  if (wholeMm(toM) > wholeMm(fromM)) return { fromM, toM };
  throw new Refusal(`To (${row.text('to_m')}) must be deeper than From (${row.text('from_m')}).`);
}

type InHole = Interval & { holeId: string };

export const intervalKey = ({ holeId, fromM, toM }: InHole): string =>
  `${holeId} ${wholeMm(fromM)} ${wholeMm(toM)}`;

export const intervalName = ({ staging }: Reading, interval: InHole): string =>
  `${staging.get('hole', interval.holeId)?.name} ${intervalLabel(interval, 'm')}`;

/** Rule checks block forms only: a row that breaks one is imported, and the preview counts it. */
export function flagCounter<K extends 'run' | 'domain' | 'surveyStation' | 'structure' | 'sample'>(
  reading: Reading,
  kind: K,
  /** Given all of the kind that a hole will have. Records at points have no hole. */
  faultsIn: (all: Fields<K>[], hole: HoleFields | undefined) => (record: Fields<K>) => unknown,
): (added: readonly Fields<K>[], tick: ProgressTick) => Promise<void> {
  const { staging } = reading;
  return async (added, tick) => {
    const byHole = groupBy(added, ({ holeId }) => holeId);
    let [count, done] = [0, 0];
    for (const [holeId, records] of byHole) {
      await tick(done++, byHole.size);
      const held = (holeId ? staging.project.childrenOf(kind, holeId) : []) as unknown as Fields<K>[];
      count += records.filter(faultsIn(held.concat(records), staging.get('hole', holeId))).length;
    }
    if (count === 1) reading.note('1 row breaks a logging rule. It is kept as it is, and flagged.');
    if (count > 1)
      reading.note(`${count} rows break a logging rule. They are kept as they are, and flagged.`);
  };
}

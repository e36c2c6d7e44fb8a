import { domainRqd } from '@/geology/intervals/domains/domainRqd';
import { downTheHole } from '@/geology/intervals/intervals';
import { roundPct } from '@/geology/intervals/runs/recovery';
import { distinctName } from '@/geology/twins';
import type { DomainFields } from '@/records/kinds/domain';
import type { Hole, RecordSource, Run } from '@/records/register';

import { type Cells, column } from '../columns';
import { type ExportTable, flagsCellsIn } from '../table';
import { EXTRA_CODE_COLUMNS, rockCodeCells } from './rockCodeColumns';
import { cappedFlag } from './runsTable';

export function domainCells(domain: DomainFields, runs: readonly Run[]): Cells {
  const { rqdPct, typed } = domainRqd(domain, runs);
  return {
    from_m: domain.fromM,
    to_m: domain.toM,
    ...rockCodeCells(domain),
    strength_class: domain.strength,
    joint_condition: domain.jointCondition,
    fractures_0_30: domain.fractures0To30,
    fractures_30_60: domain.fractures30To60,
    fractures_60_90: domain.fractures60To90,
    rqd: rqdPct === null ? null : roundPct(Math.min(rqdPct, 100)),
    rqd_source: rqdPct === null ? null : typed ? 'typed' : 'runs',
    description: domain.description,
  };
}

function rowsOf(hole: Hole, records: RecordSource): Cells[] {
  const [name, flagsOf] = [distinctName(hole, records), flagsCellsIn('domain', hole, records)];
  const runs = records.childrenOf('run', hole.id);
  return downTheHole(records.childrenOf('domain', hole.id)).map((domain) => {
    const capped = cappedFlag('RQD', domain.typedRqdPct);
    return { hole_id: name, ...domainCells(domain, runs), flags: flagsOf(domain, [capped]) };
  });
}

export const domainsTable: ExportTable = {
  name: 'domains',
  title: 'Domains',
  kind: 'domain',
  columns: [
    column('hole_id', 'text'),
    column('from_m', 'length'),
    column('to_m', 'length'),
    ...['lithology', 'strength_class', 'weathering', 'joint_condition'].map((name) => column(name, 'text')),
    ...['fractures_0_30', 'fractures_30_60', 'fractures_60_90'].map((name) => column(name, 'number')),
    column('rqd', 'percent'),
    ...['rqd_source', 'description', 'flags', 'mineralization', 'alteration'].map((name) =>
      column(name, 'text'),
    ),
    ...EXTRA_CODE_COLUMNS,
  ],
  batches: ({ sites, records }) => sites('hole').map((hole) => () => rowsOf(hole, records)),
};

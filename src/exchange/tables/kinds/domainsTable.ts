import { domainRqd } from '@/geology/intervals/domains/domainRqd';
import { downTheHole, intervalFaultLabel, intervalFaults } from '@/geology/intervals/intervals';
import { roundPct } from '@/geology/intervals/runs/recovery';
import type { Hole, RecordSource } from '@/records/register';

import { type Cells, column } from '../columns';
import { type ExportTable, flagsCell } from '../table';
import { HOLE_ID } from './holesTable';

function rowsOf(hole: Hole, records: RecordSource): Cells[] {
  const domains = downTheHole(records.childrenOf('domain', hole.id));
  const faults = intervalFaults(domains, hole.totalDepthM);
  const runs = records.childrenOf('run', hole.id);
  return domains.map((domain) => {
    const { rqdPct, typed } = domainRqd(domain, runs);
    const flags = (faults.get(domain) ?? []).map((fault) => intervalFaultLabel(fault, 'm'));
    return {
      hole_id: hole.name,
      from_m: domain.fromM,
      to_m: domain.toM,
      lithology: domain.lithology,
      strength_class: domain.strength,
      weathering: domain.weathering,
      joint_condition: domain.jointCondition,
      fractures_0_30: domain.fractures0To30,
      fractures_30_60: domain.fractures30To60,
      fractures_60_90: domain.fractures60To90,
      rqd: rqdPct === null ? null : roundPct(rqdPct),
      rqd_source: rqdPct === null ? null : typed ? 'typed' : 'runs',
      description: domain.description,
      flags: flagsCell(flags, domain.id, records),
    };
  });
}

export const domainsTable: ExportTable = {
  name: 'domains',
  title: 'Domains',
  kind: 'domain',
  columns: [
    HOLE_ID,
    column('from_m', 'length'),
    column('to_m', 'length'),
    column('lithology', 'text'),
    column('strength_class', 'text'),
    column('weathering', 'text'),
    column('joint_condition', 'text'),
    column('fractures_0_30', 'number'),
    column('fractures_30_60', 'number'),
    column('fractures_60_90', 'number'),
    column('rqd', 'percent'),
    column('rqd_source', 'text'),
    column('description', 'text'),
    column('flags', 'text'),
  ],
  batches: ({ sites, records }) => sites('hole').map((hole) => () => rowsOf(hole, records)),
};

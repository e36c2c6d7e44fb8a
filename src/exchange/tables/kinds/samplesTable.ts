import { linkedInterval, sampleFlags } from '@/geology/samples/sampleChecks';
import { inSiteOrder } from '@/geology/samples/sampleText';
import { SAMPLE_TYPE_LABELS } from '@/records/kinds/sample';
import type { Hole, Point, RecordSource } from '@/records/register';

import { type Cells, column } from '../columns';
import { type ExportTable, flagsCell } from '../table';
import { HOLE_ID } from './holesTable';

function rowsOf(site: Point | Hole, records: RecordSource): Cells[] {
  return inSiteOrder(records.childrenOf('sample', site.id)).map((sample) => {
    const linked = linkedInterval(sample, records);
    return {
      sample_id: sample.name,
      [`${site.kind}_id`]: site.name,
      from_m: sample.fromM,
      to_m: sample.toM,
      type: SAMPLE_TYPE_LABELS[sample.type].toLowerCase(),
      linked_interval: linked?.kind ?? null,
      linked_from_m: linked?.fromM ?? null,
      linked_to_m: linked?.toM ?? null,
      weight_kg: sample.weightKg,
      bag_no: sample.bagNumber,
      lab: sample.lab,
      dispatch_date: sample.dispatchedOn,
      status: sample.status,
      notes: sample.notes,
      flags: flagsCell(sampleFlags(sample, records, 'm'), sample.id, records),
    };
  });
}

export const samplesTable: ExportTable = {
  name: 'samples',
  title: 'Samples',
  kind: 'sample',
  columns: [
    column('sample_id', 'text'),
    column('point_id', 'text'),
    HOLE_ID,
    column('from_m', 'length'),
    column('to_m', 'length'),
    column('type', 'text'),
    column('linked_interval', 'text'),
    column('linked_from_m', 'length'),
    column('linked_to_m', 'length'),
    column('weight_kg', 'number'),
    column('bag_no', 'text'),
    column('lab', 'text'),
    column('dispatch_date', 'text'),
    column('status', 'text'),
    column('notes', 'text'),
    column('flags', 'text'),
  ],
  batches: ({ sites, records }) =>
    [...sites('point'), ...sites('hole')].map((site) => () => rowsOf(site, records)),
};

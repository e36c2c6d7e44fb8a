import { linkedInterval } from '@/geology/samples/sampleChecks';
import { inSiteOrder } from '@/geology/samples/sampleText';
import { distinctName } from '@/geology/twins';
import { SAMPLE_TYPE_LABELS, type SampleFields } from '@/records/kinds/sample';
import type { Hole, Point, RecordSource } from '@/records/register';

import { type Cells, column } from '../columns';
import { type ExportTable, flagsCell, flagsCellsIn } from '../table';

function linkCells(sample: SampleFields, records: RecordSource): Cells {
  const linked = linkedInterval(sample, records);
  return linked ? { linked_interval: linked.kind, linked_from_m: linked.fromM, linked_to_m: linked.toM } : {};
}

export function sampleCells(sample: SampleFields): Cells {
  return {
    from_m: sample.fromM,
    to_m: sample.toM,
    type: SAMPLE_TYPE_LABELS[sample.type].toLowerCase(),
    weight_kg: sample.weightKg,
    bag_no: sample.bagNumber,
    lab: sample.lab,
    dispatch_date: sample.dispatchedOn,
    status: sample.status,
    notes: sample.notes,
  };
}

function rowsOf(site: Point | Hole, records: RecordSource): Cells[] {
  const flagsInHole = site.kind === 'hole' && flagsCellsIn('sample', site, records);
  return inSiteOrder(records.childrenOf('sample', site.id)).map((sample) => ({
    // Even a twin keeps its own name: it is the number on the bag.
    sample_id: sample.name,
    [`${site.kind}_id`]: distinctName(site, records),
    ...sampleCells(sample),
    ...linkCells(sample, records),
    flags: flagsInHole ? flagsInHole(sample) : flagsCell([], sample.id, records),
  }));
}

export const samplesTable: ExportTable = {
  name: 'samples',
  title: 'Samples',
  kind: 'sample',
  columns: [
    ...['sample_id', 'point_id', 'hole_id'].map((name) => column(name, 'text')),
    column('from_m', 'length'),
    column('to_m', 'length'),
    column('type', 'text'),
    column('linked_interval', 'text'),
    column('linked_from_m', 'length'),
    column('linked_to_m', 'length'),
    column('weight_kg', 'number'),
    ...['bag_no', 'lab', 'dispatch_date', 'status', 'notes', 'flags'].map((name) => column(name, 'text')),
  ],
  batches: ({ sites, records }) =>
    [...sites('point'), ...sites('hole')].map((site) => () => rowsOf(site, records)),
};

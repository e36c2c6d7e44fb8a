// All that a marker can be found by, folded for search once and not at every key.
import { codeWithLabel } from '@/geology/codes/codeLists';
import { pointSearchText } from '@/geology/points/pointText';
import {
  type CodeField,
  type CodeFields,
  ROCK_CODE_FIELDS,
  STRUCTURE_CODE_FIELDS,
} from '@/records/kinds/code';
import { codesOf } from '@/records/kinds/rockCodes';
import { STRUCTURE_TYPE_LABELS } from '@/records/kinds/structure';
import type { Domain, RecordSource, Sample, Structure } from '@/records/register';
import { groupBy } from '@/util/groupBy';
import { searchable } from '@/util/search';

import type { Marker } from '../view';

export type Described = Domain | Structure | Sample;

function codesText(
  record: Domain | Structure,
  fields: readonly CodeField[],
  custom: readonly CodeFields[],
): string {
  let text = '';
  fields.forEach((field) => {
    codesOf(record, field).forEach((code) => (text += ` ${codeWithLabel(field, code, custom)}`));
  });
  return text;
}

function textOf(record: Described, custom: readonly CodeFields[]): string {
  if (record.kind === 'sample') return record.notes;
  if (record.kind === 'domain')
    return `${record.description} ${record.jointCondition}${codesText(record, ROCK_CODE_FIELDS, custom)}`;
  const { type, veinMineralogy, notes } = record;
  return `${STRUCTURE_TYPE_LABELS[type]} ${veinMineralogy} ${notes}${codesText(record, STRUCTURE_CODE_FIELDS, custom)}`;
}

export class LogText {
  readonly own: string;
  /** Records that say the same share an entry. */
  readonly under: { text: string; records: Described[] }[] = [];

  constructor(
    marker: Marker,
    source: RecordSource,
    readonly custom: readonly CodeFields[],
  ) {
    this.own = searchable(marker.kind === 'point' ? pointSearchText(marker, custom) : marker.name);
    const described = ([] as Described[]).concat(
      source.childrenOf('domain', marker.id),
      source.childrenOf('structure', marker.id),
      source.childrenOf('sample', marker.id).filter((sample) => sample.notes),
    );
    if (described.length === 0) return;
    groupBy(described, (record) => textOf(record, custom)).forEach((records, text) =>
      this.under.push({ text: searchable(text), records }),
    );
  }
}

// "Extend the hole" changes nothing until the record that needs it is saved, and then in the same commit.
import { extensionFor, type HoleExtension } from '@/geology/holes/loggedDepth';
import { belowTotalDepthMessage } from '@/geology/intervals/intervals';
import { fieldsOf, type RecordSource } from '@/records/register';
import type { Change } from '@/storage/project/openProject';
import type { FormReading, Messages } from '@/util/formRules';
import type { LengthUnit } from '@/util/units';

export interface ExtensionOffer extends HoleExtension {
  accepted: boolean;
  accept(): void;
}

/** A form's errors, less the one that extending its hole would cure. */
export function errorsOnceExtended<V>(
  { fields, errors }: FormReading<object, V>,
  records: RecordSource,
  unit: LengthUnit,
): Messages<V> {
  const extension = extensionFor(fields, records);
  const cured = extension && belowTotalDepthMessage(extension.fromM, unit);
  return Object.fromEntries(Object.entries(errors).filter(([, error]) => error !== cured)) as Messages<V>;
}

export function extensionChanges(fields: object, records: RecordSource): Change[] {
  const extension = extensionFor(fields, records);
  if (!extension) return [];
  const { hole, toM } = extension;
  return [{ kind: 'hole', id: hole.id, fields: { ...fieldsOf(hole), totalDepthM: toM } }];
}

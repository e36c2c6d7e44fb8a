import type { ReactElement } from 'react';

import { TextField } from '@/components/form/TextField';
import { MarkerStyleField } from '@/components/records/MarkerStyleField';
import { PositionFields } from '@/components/records/PositionFields';
import type { PositionValues } from '@/coordinates/positionForm';
import type { RecordForm } from '@/hooks/form/useRecordForm';
import type { MarkerKind } from '@/visibility/view';

type SiteValues = { name: string; position: PositionValues; styleId: string };

const ID_LABELS = { point: 'Point ID', hole: 'Hole ID' };

interface Props {
  kind: MarkerKind;
  form: Pick<RecordForm<MarkerKind, SiteValues>, 'values' | 'errors' | 'field' | 'set' | 'adopt'>;
}

/** What a point and a collar share: an ID, a position and a marker style. */
export function SiteFields({ kind, form }: Props): ReactElement {
  return (
    <>
      <TextField label={ID_LABELS[kind]} autoCapitalize="characters" {...form.field('name')} />
      <PositionFields
        value={form.values.position}
        error={form.errors.position}
        onChange={(position) => form.set({ position })}
        onAdopt={(position) => form.adopt({ position })}
      />
      <MarkerStyleField
        kind={kind}
        value={form.values.styleId}
        onChange={(styleId) => form.set({ styleId })}
      />
    </>
  );
}

import type { ReactElement } from 'react';

import { TextField } from '@/components/form/TextField';
import { MarkerStyleField } from '@/components/records/MarkerStyleField';
import { PositionFields } from '@/components/records/PositionFields';
import type { PositionForm } from '@/components/records/PositionFields/useAutomaticFix';
import type { PositionValues } from '@/coordinates/positionForm';
import type { RecordForm } from '@/hooks/form/useRecordForm';
import type { MarkerKind } from '@/visibility/view';

type SiteValues = { name: string; position: PositionValues; styleId: string };

const ID_LABELS = { point: 'Point ID', hole: 'Hole ID' };

interface Props {
  kind: MarkerKind;
  form: Pick<RecordForm<MarkerKind, SiteValues>, keyof PositionForm | 'field'>;
}

/** What a point and a collar share: an ID, a position and a marker style. */
export function SiteFields({ kind, form }: Props): ReactElement {
  return (
    <>
      <TextField label={ID_LABELS[kind]} autoCapitalize="characters" {...form.field('name')} />
      <PositionFields form={form} />
      <MarkerStyleField
        kind={kind}
        value={form.values.styleId}
        onChange={(styleId) => form.set({ styleId })}
      />
    </>
  );
}

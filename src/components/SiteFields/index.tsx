import type { ReactElement } from 'react';

import { PositionFields } from '@/components/PositionFields';
import { TextField } from '@/components/TextField';
import type { PositionValues } from '@/coordinates/positionForm';
import type { RecordForm } from '@/hooks/useRecordForm';
import type { MarkerKind } from '@/visibility/view';

type SiteValues = { name: string; position: PositionValues };

interface Props {
  idLabel: string;
  form: Pick<RecordForm<MarkerKind, SiteValues>, 'values' | 'errors' | 'field' | 'set' | 'adopt'>;
}

/** What a point and a collar share: an ID and a position. */
export function SiteFields({ idLabel, form }: Props): ReactElement {
  return (
    <>
      <TextField label={idLabel} autoCapitalize="characters" {...form.field('name')} />
      <PositionFields
        value={form.values.position}
        error={form.errors.position}
        onChange={(position) => form.set({ position })}
        onAdopt={(position) => form.adopt({ position })}
      />
    </>
  );
}

import type { ReactElement } from 'react';

import { Banner } from '@/components/controls/Banner';
import { automaticFixDoubt } from '@/coordinates/automaticFix';
import { accuracyLabel } from '@/coordinates/fix';
import { withFix } from '@/coordinates/positionForm';
import { useSettings } from '@/hooks/useSettings';

import type { PositionForm } from './useAutomaticFix';

/** Says that a new record's fix may not be where it was begun, and offers the fix from there. */
export function FixDoubt({ form }: { form: PositionForm }): ReactElement | null {
  const { lengthUnit } = useSettings();
  const { position } = form.values;
  const { begunAt } = position;
  const doubt = !form.record && automaticFixDoubt(position, lengthUnit);
  if (!doubt) return null;
  return (
    <Banner
      kind="warning"
      message={doubt}
      action={
        begunAt && {
          label: `Use the first fix, ${accuracyLabel(begunAt.accuracyM, lengthUnit)}`,
          onPress: () => form.set({ position: withFix(position, begunAt, lengthUnit) }),
        }
      }
    />
  );
}

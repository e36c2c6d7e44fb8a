import { type ReactElement, useMemo } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { Banner } from '@/components/controls/Banner';
import type { LatLon } from '@/coordinates/position';
import { declinationLabel, MODEL_YEARS, modelField } from '@/geology/project/declination';

interface Props {
  place: LatLon;
  /** Such as "P-012" or "your position". */
  placeName: string;
  onUse: (declinationDeg: number) => void;
}

/** The World Magnetic Model's declination for a place, today. */
export function DeclinationOffer({ place, placeName, onUse }: Props): ReactElement {
  const model = useMemo(() => modelField(place, new Date()), [place]);
  const declinationDeg = Number(model.declinationDeg.toFixed(1));
  const label = declinationLabel(declinationDeg);
  return (
    <>
      <Banner message={`The World Magnetic Model gives ${label} at ${placeName} today.`} />
      {model.outOfDate && (
        <Banner
          kind="warning"
          message={`The model is out of date: it covers ${MODEL_YEARS}. Check this device’s date, or type a current value.`}
        />
      )}
      <ActionButton kind="secondary" label={`Use ${label}`} onPress={() => onUse(declinationDeg)} />
    </>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { Banner } from '@/components/controls/Banner';
import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { Icon } from '@/components/controls/Icon';
import { Screen } from '@/components/controls/Screen';
import { DeclinationOffer } from '@/components/records/DeclinationOffer';
import { declinationLabel, modelField } from '@/geology/project/declination';
import type { CompassReading } from '@/geology/structures/compass';
import { useDraft } from '@/hooks/form/useDraft';
import { useChangeProject } from '@/hooks/project/useChangeProject';
import { useProjectSettings, useRecord } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/routes';

import { Instrument } from './components/Instrument';

/** Further than this from the model, the declination may be another district's, or on the wrong side. */
const DECLINATION_DRIFT_DEG = 2;

export function CompassScreen({ navigation, route }: ScreenProps<'Compass'>): ReactElement {
  const { pointId, overForm } = route.params;
  // Nothing is typed here: the draft only brings the screen back after a kill.
  useDraft(pointId, {}, false);
  const changeProject = useChangeProject();
  const { declinationDeg } = useProjectSettings();
  const { planeNotation } = useSettings();
  const point = useRecord('point', pointId);
  const model = useMemo(() => point && modelField(point, new Date()), [point]);
  const drifted =
    model &&
    declinationDeg !== null &&
    Math.abs(model.declinationDeg - declinationDeg) > DECLINATION_DRIFT_DEG;

  function openForm(reading?: CompassReading): void {
    if (overForm) navigation.popTo('StructureEditor', { reading }, { merge: true });
    else navigation.replace('StructureEditor', { pointId, reading });
  }

  return (
    <Screen title="Compass" subtitle={point?.name} onBack={navigation.goBack}>
      <Instrument
        on={useIsFocused()}
        declinationDeg={declinationDeg}
        expectedMicrotesla={model?.strengthMicrotesla}
        planeNotation={planeNotation}
        onAccept={openForm}
        onType={() => openForm()}
      >
        {declinationDeg === null && (
          <Banner kind="warning" message="Set the declination to accept a reading." />
        )}
        {drifted && (
          <Banner kind="warning" message="The project’s declination differs from the model’s here." />
        )}
        {point && (declinationDeg === null || drifted) && (
          <DeclinationOffer
            place={point}
            placeName={point.name}
            onUse={(chosenDeg) => changeProject({ declinationDeg: chosenDeg })}
          />
        )}
        <ChoiceRow
          label="Declination"
          detail={declinationDeg === null ? 'Not set' : `${declinationLabel(declinationDeg)}, applied`}
          trailing={<Icon name="chevron-forward" size={20} tone="label" />}
          onPress={() => navigation.navigate('Declination')}
        />
      </Instrument>
    </Screen>
  );
}

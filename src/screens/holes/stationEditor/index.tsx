import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { Banner } from '@/components/controls/Banner';
import { FieldRow } from '@/components/controls/FieldRow';
import { IconAction } from '@/components/controls/IconAction';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { SaveAndNext } from '@/components/form/SaveAndNext';
import { DipFields } from '@/components/records/DipFields';
import { ExtendHole } from '@/components/records/ExtendHole';
import { BLANK_HOLE } from '@/geology/holes/holeForm';
import { nextStation, stationRules } from '@/geology/holes/survey/stationForm';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useChildren, useRecord } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/routes';
import type { SurveyStation } from '@/records/register';

export function StationEditorScreen({ route, navigation }: ScreenProps<'StationEditor'>): ReactElement {
  const { holeId, stationId } = route.params;
  const hole = useRecord('hole', holeId) ?? BLANK_HOLE;
  const stations = useChildren('surveyStation', holeId);
  const { lengthUnit: unit } = useSettings();
  const depthField = useRef<TextInput>(null);

  const form = useRecordForm({
    kind: 'surveyStation',
    recordId: stationId,
    blank: () => nextStation(holeId, stations, hole.totalDepthM),
    rules: (saved) =>
      stationRules({ holeId, hole, unit, others: stations.filter(({ id }) => id !== saved?.id) }),
  });

  async function saveAndNext(): Promise<SurveyStation | null> {
    const saved = await form.saveAndNext((last) =>
      nextStation(holeId, [...stations, last], hole.totalDepthM),
    );
    if (saved) depthField.current?.focus();
    return saved;
  }

  return (
    <FormScreen
      title={stationId ? 'Edit station' : 'New station'}
      subtitle={hole.name}
      onBack={navigation.goBack}
      actions={stationId && <IconAction icon="trash-outline" label="Delete station" onPress={form.remove} />}
      footer={
        <SaveAndNext form={form} editing={!!stationId} onNext={saveAndNext} onDone={navigation.goBack} />
      }
    >
      <FieldRow>
        <NumberField
          ref={depthField}
          label="Depth"
          unit={unit}
          autoFocus={!stationId}
          {...form.field('depth')}
        />
        <NumberField label="Azimuth" unit="°" hint="From true north" {...form.field('azimuth')} />
      </FieldRow>
      <DipFields form={form} />
      {!!form.warnings.turn && (
        <Banner kind="warning" message={`${form.warnings.turn}. Check the reading.`} />
      )}
      <ExtendHole form={form} />
    </FormScreen>
  );
}

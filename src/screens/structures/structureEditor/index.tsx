import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { FieldRow } from '@/components/controls/FieldRow';
import { IconAction } from '@/components/controls/IconAction';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { SaveAndNext } from '@/components/form/SaveAndNext';
import { TextField } from '@/components/form/TextField';
import { MediaStrip } from '@/components/media/MediaStrip';
import { ExtendHole } from '@/components/records/ExtendHole';
import {
  AngleFields,
  ConfidenceField,
  LineFields,
  ModeField,
  PlaneResult,
  SurfaceFields,
  TypeField,
  useStructureForm,
  VeinFields,
} from '@/components/records/StructureFields';
import type { CompassReading } from '@/geology/structures/compass';
import { readingValues } from '@/geology/structures/structureForm';
import { useProject, useRecord } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/routes';
import type { Structure } from '@/records/register';

export function StructureEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'StructureEditor'>): ReactElement {
  const project = useProject();
  const { lengthUnit, planeNotation } = useSettings();
  const [parent] = useState(() => {
    const { pointId = null, holeId = null } = project.get('structure', params.structureId) ?? params;
    return { pointId, holeId };
  });
  const hole = useRecord('hole', parent.holeId);
  const point = useRecord('point', parent.pointId);
  const form = useStructureForm(parent, { recordId: params.structureId });
  const firstField = useRef<TextInput>(null);

  // The reading is removed from the route params once used, or it would overwrite a restored draft.
  const take = useEffectEvent((reading: CompassReading): void => {
    form.set(readingValues(reading, planeNotation));
    navigation.setParams({ reading: undefined });
  });
  useEffect(() => params.reading && take(params.reading), [params.reading]);

  async function saveAndNext(): Promise<Structure | null> {
    const saved = await form.advance();
    if (saved) firstField.current?.focus();
    return saved;
  }

  return (
    <FormScreen
      title={form.record ? 'Edit structure' : 'New structure'}
      subtitle={(hole ?? point)?.name}
      onBack={navigation.goBack}
      actions={
        form.record && <IconAction icon="trash-outline" label="Delete structure" onPress={form.remove} />
      }
      footer={<SaveAndNext form={form} onNext={saveAndNext} onDone={navigation.goBack} />}
    >
      <FieldRow>
        <TypeField form={form} />
        {hole && (
          <NumberField
            ref={firstField}
            label="Depth"
            autoFocus={!params.structureId}
            unit={lengthUnit}
            {...form.field('depthM')}
          />
        )}
      </FieldRow>
      <ExtendHole form={form} />
      <ModeField form={form} />
      <AngleFields form={form} ref={hole ? undefined : firstField} />
      <PlaneResult form={form} />
      {point && (
        <ActionButton
          kind="secondary"
          icon="compass-outline"
          label="Measure with compass"
          onPress={() => navigation.navigate('Compass', { pointId: point.id, overForm: true })}
        />
      )}
      <LineFields form={form} />
      <VeinFields form={form} />
      <SurfaceFields form={form} />
      <ConfidenceField form={form} />
      <TextField label="Notes" multiline {...form.field('notes')} />
      <MediaStrip ownerId={form.recordId} form={form} />
    </FormScreen>
  );
}

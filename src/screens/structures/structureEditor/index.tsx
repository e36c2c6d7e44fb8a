import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { FieldRow } from '@/components/controls/FieldRow';
import { IconAction } from '@/components/controls/IconAction';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { PickerField } from '@/components/form/PickerField';
import { SaveAndNext } from '@/components/form/SaveAndNext';
import { TextField } from '@/components/form/TextField';
import { MediaStrip } from '@/components/media/MediaStrip';
import { ExtendHole } from '@/components/records/ExtendHole';
import type { CompassReading } from '@/geology/structures/compass';
import {
  blankStructure,
  readingValues,
  showsVeinFields,
  structureRules,
  usualEntry,
} from '@/geology/structures/structureForm';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useProject, useRecord } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/routes';
import { STRUCTURE_TYPE_LABELS, STRUCTURE_TYPES } from '@/records/kinds/structure';
import type { Structure } from '@/records/register';

import { AngleFields } from './components/AngleFields';

const TYPE_OPTIONS = STRUCTURE_TYPES.map((value) => ({ value, label: STRUCTURE_TYPE_LABELS[value] }));

export function StructureEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'StructureEditor'>): ReactElement {
  const project = useProject();
  const { lengthUnit } = useSettings();
  const [{ parent, usual }] = useState(() => {
    const { pointId = null, holeId = null } = project.get('structure', params.structureId) ?? params;
    const siblings = project.childrenOf('structure', holeId ?? pointId ?? '');
    return { parent: { pointId, holeId }, usual: usualEntry(siblings, holeId !== null) };
  });
  const hole = useRecord('hole', parent.holeId);
  const point = useRecord('point', parent.pointId);
  const form = useRecordForm({
    kind: 'structure',
    recordId: params.structureId,
    blank: () => blankStructure(parent, usual.type),
    rules: () => structureRules({ parent, hole, unit: lengthUnit, usualMode: usual.mode }),
  });
  const firstField = useRef<TextInput>(null);

  // The reading is removed from the route params once used, or it would overwrite a restored draft.
  const take = useEffectEvent((reading: CompassReading): void => {
    form.set(readingValues(reading));
    navigation.setParams({ reading: undefined });
  });
  useEffect(() => params.reading && take(params.reading), [params.reading]);

  async function saveAndNext(): Promise<Structure | null> {
    const { mode } = form.values;
    const saved = await form.saveAndNext(({ type }) => blankStructure(parent, type));
    if (!saved) return null;
    form.adopt({ mode });
    firstField.current?.focus();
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
        <PickerField
          label="Type"
          options={TYPE_OPTIONS}
          value={form.values.type}
          onChange={(type) => form.set({ type })}
        />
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
      <AngleFields form={form} hole={hole} ref={hole ? undefined : firstField} />
      {point && (
        <ActionButton
          kind="secondary"
          icon="compass-outline"
          label="Measure with compass"
          onPress={() => navigation.navigate('Compass', { pointId: point.id, overForm: true })}
        />
      )}
      {showsVeinFields(form.values) && (
        <>
          <FieldRow>
            <NumberField label="Thickness" unit="cm" {...form.field('veinThicknessCm')} />
            <NumberField label="Density" unit="per m" {...form.field('veinDensityPerM')} />
          </FieldRow>
          <TextField label="Mineralogy" placeholder="Quartz, pyrite" {...form.field('veinMineralogy')} />
        </>
      )}
      <TextField label="Notes" multiline {...form.field('notes')} />
      <MediaStrip ownerId={form.recordId} form={form} />
    </FormScreen>
  );
}

import type { ReactElement } from 'react';

import { FieldRow } from '@/components/controls/FieldRow';
import { IconAction } from '@/components/controls/IconAction';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { PickerField } from '@/components/form/PickerField';
import { SaveAndNext } from '@/components/form/SaveAndNext';
import { Segmented } from '@/components/form/Segmented';
import { TextField } from '@/components/form/TextField';
import { MediaStrip } from '@/components/media/MediaStrip';
import { sampleChange, sampleRules, type SampleValues } from '@/geology/samples/sampleForm';
import { blankSample, nextSampleName, sampleAfter, type SampleSite } from '@/geology/samples/sampleSeries';
import { siteName } from '@/geology/samples/sampleText';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useProject } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/routes';
import { SAMPLE_STATUSES, SAMPLE_TYPE_LABELS, SAMPLE_TYPES, takesDepths } from '@/records/kinds/sample';
import { capitalised } from '@/util/wording';

import { DepthFields } from './components/DepthFields';
import { SitePicker } from './components/SitePicker';

const TYPES = SAMPLE_TYPES.map((value) => ({ value, label: SAMPLE_TYPE_LABELS[value] }));
const STATUSES = SAMPLE_STATUSES.map((value) => ({ value, label: capitalised(value) }));

export function SampleEditorScreen({ route, navigation }: ScreenProps<'SampleEditor'>): ReactElement {
  const { sampleId, holeId = null, pointId = null } = route.params;
  const project = useProject();
  const { lengthUnit: unit, initials } = useSettings();
  const nextName = (): string =>
    nextSampleName(project.everLogged('sample'), project.author.deviceId, initials);
  const plainForm = useRecordForm({
    kind: 'sample',
    recordId: sampleId,
    blank: () => blankSample(nextName(), { holeId, pointId }, project),
    rules: (saved) => sampleRules({ records: project, saved, unit }),
  });
  const { values, record: saved } = plainForm;

  const set = (change: Partial<SampleValues>): void =>
    plainForm.set(sampleChange(values, change, { records: project, saved, unit }));
  const form: typeof plainForm = {
    ...plainForm,
    set,
    field: (key) => ({ ...plainForm.field(key), onChangeText: (text) => set({ [key]: text }) }),
  };

  function moveTo(site: SampleSite): void {
    // Only a sample that had no site yet takes the site's usual type.
    const unplaced = values.holeId === null && values.pointId === null && values.type === 'rock';
    set({ ...site, type: unplaced ? blankSample(values.name, site, project).type : values.type });
  }

  return (
    <FormScreen
      title={sampleId ? 'Edit sample' : 'New sample'}
      subtitle={siteName(form.fields, project)}
      step={form.recordId}
      onBack={navigation.goBack}
      actions={sampleId && <IconAction icon="trash-outline" label="Delete sample" onPress={form.remove} />}
      footer={
        <SaveAndNext
          form={form}
          editing={!!sampleId}
          onNext={() => form.saveAndNext((saved) => sampleAfter(saved, nextName(), project))}
          onDone={navigation.goBack}
        />
      }
    >
      <TextField label="Sample ID" autoCapitalize="characters" {...form.field('name')} />
      {holeId === null && pointId === null && (
        <SitePicker site={values} error={form.errors.holeId} onChange={moveTo} />
      )}
      <PickerField label="Type" options={TYPES} value={values.type} onChange={(type) => form.set({ type })} />
      {values.holeId !== null && takesDepths(values) && <DepthFields holeId={values.holeId} form={form} />}
      <FieldRow>
        <NumberField label="Weight" unit="kg" {...form.field('weight')} />
        <TextField label="Bag number" autoCapitalize="characters" {...form.field('bagNumber')} />
      </FieldRow>
      <FieldRow>
        <TextField label="Lab" {...form.field('lab')} />
        <DateField label="Dispatch date" {...form.field('dispatchedOn')} />
      </FieldRow>
      <Segmented
        label="Status"
        options={STATUSES}
        value={values.status}
        warning={form.warnings.status}
        onChange={(status) => form.set({ status })}
      />
      <TextField label="Notes" multiline {...form.field('notes')} />
      <MediaStrip ownerId={form.recordId} form={form} />
    </FormScreen>
  );
}

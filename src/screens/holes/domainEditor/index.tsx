import type { ReactElement } from 'react';

import { AppText } from '@/components/controls/AppText';
import { Detail } from '@/components/controls/Detail';
import { FieldRow } from '@/components/controls/FieldRow';
import { IconAction } from '@/components/controls/IconAction';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { PickerField } from '@/components/form/PickerField';
import { SaveAndNext } from '@/components/form/SaveAndNext';
import { TextField } from '@/components/form/TextField';
import { MediaStrip } from '@/components/media/MediaStrip';
import { CodePicker } from '@/components/records/CodePicker';
import { IntervalFields } from '@/components/records/IntervalFields';
import { domainAfter, domainRules, nextDomain } from '@/geology/intervals/domains/domainForm';
import { percentLabel, weightedPercentages } from '@/geology/intervals/runs/recovery';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useChildren, useRecord } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/routes';
import { ROCK_CODE_FIELDS } from '@/records/kinds/code';
import { FRACTURE_CLASSES, STRENGTH_GRADES, STRENGTHS } from '@/records/kinds/domain';

const STRENGTH_OPTIONS = STRENGTHS.map((value) => ({
  value,
  label: `${value} ${STRENGTH_GRADES[value].label}`,
  detail: `${STRENGTH_GRADES[value].rangeMpa} MPa`,
}));

export function DomainEditorScreen({ route, navigation }: ScreenProps<'DomainEditor'>): ReactElement {
  const { holeId, domainId } = route.params;
  const hole = useRecord('hole', holeId);
  const domains = useChildren('domain', holeId);
  const runs = useChildren('run', holeId);
  const { lengthUnit: unit } = useSettings();
  const form = useRecordForm({
    kind: 'domain',
    recordId: domainId,
    blank: () => nextDomain(holeId, domains, runs),
    rules: (saved) =>
      domainRules({
        holeId,
        unit,
        totalDepthM: hole?.totalDepthM ?? null,
        others: domains.filter(({ id }) => id !== saved?.id),
      }),
  });
  const { values, fields } = form;
  const overridden = fields.typedRqdPct !== null;

  return (
    <FormScreen
      title={domainId ? 'Edit domain' : 'New domain'}
      subtitle={hole?.name}
      step={form.recordId}
      onBack={navigation.goBack}
      actions={domainId && <IconAction icon="trash-outline" label="Delete domain" onPress={form.remove} />}
      footer={
        <SaveAndNext
          form={form}
          editing={!!domainId}
          onNext={() => form.saveAndNext(domainAfter)}
          onDone={navigation.goBack}
        />
      }
    >
      <IntervalFields form={form} />
      {ROCK_CODE_FIELDS.map((field) => (
        <CodePicker key={field} kind="domain" field={field} form={form} />
      ))}
      <PickerField
        label="Strength"
        options={STRENGTH_OPTIONS}
        value={values.strength}
        onChange={(strength) => form.set({ strength })}
        onClear={() => form.set({ strength: null })}
      />
      <TextField
        label="Joint condition"
        placeholder="Roughness, opening, infill"
        {...form.field('jointCondition')}
      />
      <AppText variant="strong">Fractures, by angle to the core axis</AppText>
      <FieldRow>
        {FRACTURE_CLASSES.map(({ key, label }) => (
          <NumberField key={key} label={label} keyboardType="number-pad" {...form.field(key)} />
        ))}
      </FieldRow>
      <FieldRow>
        <Detail
          large
          label="RQD from runs"
          tone={overridden ? 'hint' : undefined}
          value={percentLabel(weightedPercentages(runs, fields).rqdPct)}
        />
        <NumberField
          label="Typed RQD"
          unit="%"
          hint={overridden ? 'Used in place of the runs' : 'Blank uses the runs'}
          {...form.field('rqd')}
        />
      </FieldRow>
      <TextField label="Description" multiline {...form.field('description')} />
      <MediaStrip ownerId={form.recordId} form={form} />
    </FormScreen>
  );
}

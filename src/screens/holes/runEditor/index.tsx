import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Banner } from '@/components/controls/Banner';
import { Detail } from '@/components/controls/Detail';
import { FieldRow } from '@/components/controls/FieldRow';
import { IconAction } from '@/components/controls/IconAction';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { SaveAndNext } from '@/components/form/SaveAndNext';
import { MediaAction } from '@/components/media/MediaStrip/MediaAction';
import { IntervalFields } from '@/components/records/IntervalFields';
import { useStructureForm } from '@/components/records/StructureFields';
import { nextInterval } from '@/geology/intervals/nextInterval';
import { fracturesPerM, frequencyLabel } from '@/geology/intervals/runs/fractures';
import { piecesNote } from '@/geology/intervals/runs/pieces';
import { blankRun, runRules } from '@/geology/intervals/runs/runForm';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useChildren, useProject, useRecord } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/routes';
import type { Run } from '@/records/register';

import { LiveResults } from './components/LiveResults';
import { MeasureFields } from './components/MeasureFields';
import { RunStructures } from './components/RunStructures';

export function RunEditorScreen({ route, navigation }: ScreenProps<'RunEditor'>): ReactElement {
  const { holeId, runId, gap } = route.params;
  const project = useProject();
  const hole = useRecord('hole', holeId);
  const runs = useChildren('run', holeId);
  const { lengthUnit: unit } = useSettings();
  const totalDepthM = hole?.totalDepthM ?? null;
  const recovered = useRef<TextInput>(null);
  const structureDepth = useRef<TextInput>(null);

  const entry = useStructureForm({ holeId, pointId: null }, { part: 'structure' });
  const form = useRecordForm({
    kind: 'run',
    recordId: runId,
    inner: entry,
    blank: () => blankRun(holeId, gap ?? nextInterval(runs, totalDepthM)),
    rules: (saved) =>
      runRules({
        holeId,
        unit,
        totalDepthM,
        isNew: !saved,
        otherRuns: runs.filter(({ id }) => id !== saved?.id),
      }),
  });
  const [startsAtFrom] = useState(form.values.from === '');
  const { givenTcrPct = null, givenScrPct = null, givenRqdPct = null } = form.record ?? {};
  const perM = fracturesPerM(form.fields);

  async function saveAndNext(): Promise<Run | null> {
    const next = await form.saveAndNext((saved) =>
      blankRun(holeId, nextInterval(project.childrenOf('run', holeId), totalDepthM, saved)),
    );
    if (next) recovered.current?.focus();
    return next;
  }

  async function saveStructure(): Promise<void> {
    if (await entry.advance()) structureDepth.current?.focus();
  }

  return (
    <FormScreen
      title={runId ? 'Edit run' : 'New run'}
      subtitle={hole?.name}
      step={form.recordId}
      onBack={navigation.goBack}
      actions={
        <>
          <MediaAction form={form} />
          {runId && <IconAction icon="trash-outline" label="Delete run" onPress={form.remove} />}
        </>
      }
      pinned={<LiveResults run={form.fields} />}
      footer={
        <SaveAndNext
          form={form}
          editing={!!runId}
          onNext={saveAndNext}
          onDone={navigation.goBack}
          secondary={entry.unsaved ? { label: 'Save structure', onPress: saveStructure } : undefined}
        />
      }
    >
      <IntervalFields form={form} autoFocus={startsAtFrom} />
      <MeasureFields
        unit={unit}
        fields={[
          {
            label: 'Recovered',
            ref: recovered,
            autoFocus: !runId && !startsAtFrom,
            ...form.field('recovered'),
          },
          { label: 'Solid', ...form.field('solid') },
          {
            label: 'Pieces ≥10 cm',
            sums: true,
            hint: piecesNote(form.values.pieces, unit),
            ...form.field('pieces'),
          },
        ]}
      />
      <FieldRow>
        <NumberField label="Natural fractures" keyboardType="number-pad" {...form.field('fractures')} />
        <Detail
          large
          label="Frequency"
          tone={perM === null ? 'hint' : undefined}
          value={frequencyLabel(perM, unit)}
        />
      </FieldRow>
      {(givenTcrPct ?? givenScrPct ?? givenRqdPct) !== null && (
        <>
          <MeasureFields
            unit="%"
            fields={[
              { label: 'Imported TCR', ...form.field('givenTcr') },
              { label: 'Imported SCR', ...form.field('givenScr') },
              { label: 'Imported RQD', ...form.field('givenRqd') },
            ]}
          />
          <Banner message="This run was imported as percentages. Each counts until you type its length above." />
        </>
      )}
      <RunStructures holeId={holeId} run={form.fields} entry={entry} depthRef={structureDepth} />
    </FormScreen>
  );
}

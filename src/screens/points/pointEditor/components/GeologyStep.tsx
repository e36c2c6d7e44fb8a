import type { ReactElement } from 'react';

import { SectionTitle } from '@/components/controls/SectionTitle';
import { TextField } from '@/components/form/TextField';
import { MediaStrip } from '@/components/media/MediaStrip';
import { CodePicker } from '@/components/records/CodePicker';
import { PositionLine } from '@/components/records/PositionFields/PositionLine';
import { SampleCard } from '@/components/records/SampleList/SampleCard';
import { StructureCard } from '@/components/records/StructureList/StructureCard';
import { inSiteOrder } from '@/geology/samples/sampleText';
import { inLogOrder } from '@/geology/structures/structureSummary';
import { useChildren } from '@/hooks/project/useProject';
import { useAppNavigation } from '@/navigation/routes';
import { ROCK_CODE_FIELDS } from '@/records/kinds/code';

import type { PointForm } from '../usePointForm';

/** The whole station on one page: where it is, what the rock is, and what has been added to it. */
export function GeologyStep({ form, onPosition }: { form: PointForm; onPosition: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const structures = useChildren('structure', form.recordId);
  const samples = useChildren('sample', form.recordId);
  const hasMedia = useChildren('media', form.recordId).length > 0;
  return (
    <>
      <PositionLine form={form} onPress={onPosition} />
      {ROCK_CODE_FIELDS.map((field) => (
        <CodePicker key={field} kind="point" field={field} form={form} />
      ))}
      <TextField
        multiline
        label="Description"
        placeholder="Colour, grain size, texture, outcrop"
        {...form.field('description')}
      />
      {(structures.length > 0 || samples.length > 0 || hasMedia) && <SectionTitle title="At this point" />}
      {inLogOrder(structures).map((structure) => (
        <StructureCard
          key={structure.id}
          structure={structure}
          onPress={() => navigation.navigate('StructureEditor', { structureId: structure.id })}
        />
      ))}
      {inSiteOrder(samples).map((sample) => (
        <SampleCard key={sample.id} sample={sample} />
      ))}
      {hasMedia && <MediaStrip ownerId={form.recordId} types={[]} />}
    </>
  );
}

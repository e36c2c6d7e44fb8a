import type { ReactElement } from 'react';

import { IconAction } from '@/components/controls/IconAction';
import { SaveForm } from '@/components/form/SaveForm';
import { TextField } from '@/components/form/TextField';
import { MediaStrip } from '@/components/media/MediaStrip';
import { SPECIMEN_RULES } from '@/geology/media/specimens';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useRecord } from '@/hooks/project/useProject';
import type { ScreenProps } from '@/navigation/routes';
import { useReadAhead } from '../findSimilar/photoVectors';

export function SpecimenEditorScreen({ navigation, route }: ScreenProps<'SpecimenEditor'>): ReactElement {
  const { collectionId, specimenId } = route.params;
  const collection = useRecord('collection', collectionId);
  const form = useRecordForm({
    kind: 'specimen',
    recordId: specimenId,
    blank: () => ({ collectionId, rockName: '', description: '', notes: '' }),
    rules: () => SPECIMEN_RULES,
  });
  useReadAhead(form.recordId);
  return (
    <SaveForm
      title={form.record?.rockName ?? 'New specimen'}
      subtitle={collection?.name}
      onBack={navigation.goBack}
      actions={
        form.record && <IconAction icon="trash-outline" label="Delete specimen" onPress={form.remove} />
      }
      onSave={form.saveAndClose}
    >
      <TextField label="Rock name" autoFocus={!specimenId} {...form.field('rockName')} />
      <MediaStrip ownerId={form.recordId} form={form} types={['photo']} />
      <TextField
        multiline
        label="Description"
        placeholder="Colour, grain size, texture, minerals"
        {...form.field('description')}
      />
      <TextField
        multiline
        label="Notes"
        placeholder="Where it is from, how to tell it apart"
        {...form.field('notes')}
      />
    </SaveForm>
  );
}

import type { ReactElement } from 'react';

import { IconAction } from '@/components/controls/IconAction';
import { SaveForm } from '@/components/form/SaveForm';
import { TextField } from '@/components/form/TextField';
import { collectionRules } from '@/geology/media/specimens';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useProject } from '@/hooks/project/useProject';
import type { ScreenProps } from '@/navigation/routes';

export function CollectionEditorScreen({ navigation, route }: ScreenProps<'CollectionEditor'>): ReactElement {
  const project = useProject();
  const form = useRecordForm({
    kind: 'collection',
    recordId: route.params.collectionId,
    blank: () => ({ name: '' }),
    rules: (saved) => collectionRules(project, saved?.id),
  });
  return (
    <SaveForm
      title={form.record?.name ?? 'New collection'}
      onBack={navigation.goBack}
      actions={
        form.record && <IconAction icon="trash-outline" label="Delete collection" onPress={form.remove} />
      }
      onSave={form.saveAndClose}
    >
      <TextField label="Collection name" autoFocus={!form.record} {...form.field('name')} />
    </SaveForm>
  );
}

import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { ButtonRow } from '@/components/ButtonRow';
import { FormScreen } from '@/components/FormScreen';
import { IconAction } from '@/components/IconAction';
import { TextField } from '@/components/TextField';
import { collectionRules } from '@/geology/specimens';
import { useProject } from '@/hooks/useProject';
import { useRecordForm } from '@/hooks/useRecordForm';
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
    <FormScreen
      title={form.record?.name ?? 'New collection'}
      onBack={navigation.goBack}
      actions={
        form.record && <IconAction icon="trash-outline" label="Delete collection" onPress={form.remove} />
      }
      footer={
        <ButtonRow>
          <ActionButton kind="secondary" label="Cancel" onPress={navigation.goBack} />
          <ActionButton label="Save" onPress={form.saveAndClose} />
        </ButtonRow>
      }
    >
      <TextField label="Collection name" autoFocus={!form.record} {...form.field('name')} />
    </FormScreen>
  );
}

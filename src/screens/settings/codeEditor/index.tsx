import { type ReactElement, useState } from 'react';

import { IconAction } from '@/components/controls/IconAction';
import { SaveForm } from '@/components/form/SaveForm';
import { TextField } from '@/components/form/TextField';
import { codeRules, codeUses } from '@/geology/codes/codeForm';
import { codesFor } from '@/geology/codes/codeLists';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useProject } from '@/hooks/project/useProject';
import type { ScreenProps } from '@/navigation/routes';
import { kindsWithCodeField } from '@/records/definitions';
import { CODE_FIELD_LABELS } from '@/records/kinds/code';
import { ask } from '@/state/questions';
import { sameName } from '@/util/names';
import { counted } from '@/util/wording';

export function CodeEditorScreen({ navigation, route }: ScreenProps<'CodeEditor'>): ReactElement {
  const { field, code = '', codeId } = route.params;
  const project = useProject();
  const { replacedCodeLists } = project.settings;
  const builtIn = codesFor(field, [], replacedCodeLists).find((entry) => sameName(entry.code, code));
  const start = builtIn ?? { field, code, label: '' };
  const [uses] = useState(() =>
    code
      ? codeUses(
          start,
          kindsWithCodeField(field).flatMap((kind): readonly object[] => project.all(kind)),
        )
      : 0,
  );
  const form = useRecordForm({
    kind: 'code',
    recordId: codeId,
    blank: () => start,
    rules: (saved) =>
      codeRules(
        start,
        codesFor(
          field,
          project.all('code').filter(({ id }) => id !== saved?.id),
          replacedCodeLists,
        ),
        uses,
      ),
  });

  async function remove(): Promise<void> {
    const confirmed =
      uses === 0 ||
      (await ask({
        title: `Delete ${code}?`,
        message: `${counted(uses, 'record')} will keep the code, ${builtIn ? `which will mean ${builtIn.label} again` : 'without its meaning'}.`,
        icon: 'trash-outline',
        confirmLabel: 'Delete',
        destructive: true,
      }));
    if (confirmed) await form.remove();
  }

  return (
    <SaveForm
      title={code || 'New code'}
      subtitle={CODE_FIELD_LABELS[field]}
      actions={form.record && <IconAction icon="trash-outline" label="Delete code" onPress={remove} />}
      onBack={navigation.goBack}
      // An untouched built-in code gets no record.
      onSave={builtIn && !form.unsaved ? navigation.goBack : form.saveAndClose}
    >
      {!builtIn && (
        <TextField label="Code" autoCapitalize="characters" autoCorrect={false} {...form.field('code')} />
      )}
      <TextField
        label="Meaning"
        hint={builtIn && `Built in as ${builtIn.label}. A change holds for this project only.`}
        {...form.field('label')}
      />
    </SaveForm>
  );
}

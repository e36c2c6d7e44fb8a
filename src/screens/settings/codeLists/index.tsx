import { type ReactElement, useMemo, useState } from 'react';

import { AddButton } from '@/components/controls/AddButton';
import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { Icon } from '@/components/controls/Icon';
import { Screen } from '@/components/controls/Screen';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { PickerField } from '@/components/form/PickerField';
import { RecordList } from '@/components/records/RecordList';
import { codesFor, codeWithLabel } from '@/geology/codes/codeLists';
import { useChangeProject } from '@/hooks/project/useChangeProject';
import { useProjectSettings, useRecords } from '@/hooks/project/useProject';
import type { ScreenProps } from '@/navigation/routes';
import { CODE_FIELD_LABELS, CODE_FIELDS, type CodeField, type CodeFields } from '@/records/kinds/code';
import { sameName } from '@/util/names';

const LISTS = CODE_FIELDS.map((value) => ({ value, label: CODE_FIELD_LABELS[value] }));

export function CodeListsScreen({ navigation }: ScreenProps<'CodeLists'>): ReactElement {
  const [field, setField] = useState<CodeField>('lithology');
  const custom = useRecords('code');
  const { replacedCodeLists: replaced } = useProjectSettings();
  const changeProject = useChangeProject();
  const entries = useMemo((): (CodeFields & { id?: string })[] => {
    const own = custom.filter((entry) => entry.field === field).sort((a, b) => a.code.localeCompare(b.code));
    return [
      ...own,
      ...codesFor(field, [], replaced).filter(({ code }) => !own.some((entry) => sameName(entry.code, code))),
    ];
  }, [custom, field, replaced]);

  function offerBuiltIn(offered: boolean): void {
    const others = replaced.filter((each) => each !== field);
    changeProject({ replacedCodeLists: offered ? others : [...others, field] });
  }

  return (
    <Screen title="Code lists" subtitle="This project" onBack={navigation.goBack}>
      <RecordList
        items={entries}
        gap={0}
        keyOf={(entry) => entry.id ?? entry.code}
        header={
          <>
            <PickerField label="List" options={LISTS} value={field} onChange={setField} />
            <SwitchRow
              label="Offer the built-in codes"
              detail="Off leaves only the project’s own. No record changes."
              value={!replaced.includes(field)}
              onChange={offerBuiltIn}
            />
          </>
        }
        renderItem={(entry) => (
          <ChoiceRow
            label={codeWithLabel(entry.field, entry.code, [entry])}
            detail={entry.id ? 'Custom' : 'Built in'}
            trailing={<Icon name="chevron-forward" size={20} tone="label" />}
            onPress={() => navigation.navigate('CodeEditor', { field, code: entry.code, codeId: entry.id })}
          />
        )}
      />
      <AddButton label="New code" onPress={() => navigation.navigate('CodeEditor', { field })} />
    </Screen>
  );
}

import { type ComponentProps, type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/controls/Chip';
import { IconAction } from '@/components/controls/IconAction';
import { FieldFrame } from '@/components/form/FieldFrame';
import { PickerField } from '@/components/form/PickerField';
import { PickerSheet } from '@/components/form/PickerField/PickerSheet';
import { codesFor, codeWithLabel, findCode } from '@/geology/codes/codeLists';
import { newCodesFrom } from '@/geology/codes/newCode';
import { quickCodes } from '@/geology/codes/quickCodes';
import { useProject, useProjectSettings, useRecords } from '@/hooks/project/useProject';
import { CODE_FIELD_LABELS, type CodeField, type CodeFields } from '@/records/kinds/code';
import { asCodeFields, type Coded, codesOf, mostCodesIn } from '@/records/kinds/rockCodes';
import { notify } from '@/state/notify';
import { failureText } from '@/storage/files/failure';

interface Props {
  /** The kind of record that is being edited. Its recent codes are the chips. */
  kind: 'point' | 'domain' | 'structure';
  field: CodeField;
  form: { values: Coded; set(patch: Coded): void };
  /** Only the chips and a button for the whole list, where the room above a keypad is short. */
  compact?: boolean;
}

type Choices = Omit<
  ComponentProps<typeof PickerSheet<string>>,
  'visible' | 'title' | 'onClose' | 'onPick' | 'value'
>;

/**
 * A field's codes, from the starter list and the project's own, to which it can add. The field picks the main
 * code. Where the field takes several, its plus button and the chips add a second and a third.
 */
export function CodePicker({ kind, field, form, compact }: Props): ReactElement {
  const project = useProject();
  const { replacedCodeLists } = useProjectSettings();
  const custom = useRecords('code');
  const records = useRecords(kind);
  const [adding, setAdding] = useState(false);

  const named = (code: string): string => codeWithLabel(field, code, custom);
  const listed = useMemo(
    () => codesFor(field, custom, replacedCodeLists),
    [field, custom, replacedCodeLists],
  );
  const quick = useMemo(() => quickCodes(field, records, listed), [field, records, listed]);
  const options = useMemo(
    () => listed.map(({ code }) => ({ value: code, label: codeWithLabel(field, code, custom) })),
    [field, custom, listed],
  );

  const label = CODE_FIELD_LABELS[field];
  const most = mostCodesIn(field);
  const codes = codesOf(form.values, field).map((code) => findCode(field, code, custom)?.code ?? code);
  // Each of several codes has a chip, which takes it off again.
  const chips = [...new Set([...quick, ...(compact || codes.length > 1 ? codes : [])])];

  const set = (chosen: string[]): void => form.set(asCodeFields(field, [...new Set(chosen)]));
  /** A second or third code changes places with the main one. */
  const setMain = (code: string): void =>
    set([code, ...codes.slice(1).map((held) => (held === code ? codes[0] : held))]);

  function add(code: string): void {
    if (most === 1) set([code]);
    else if (codes.length < most) set([...codes, code]);
    else notify.info(`${label} takes up to ${most} codes. Tap one to take it off`);
  }

  function addToList(entry: CodeFields): void {
    project
      .save('code', project.newId(), entry)
      .catch((cause) => notify.failed(`${entry.code} was not added to the list. ${failureText(cause)}`));
  }

  const choices = (take: (code: string) => void): Choices => ({
    options,
    recent: quick,
    offersFor: (typed) =>
      newCodesFrom(field, typed, listed).map((entry) => ({
        label: `Add the code “${entry.code}”`,
        detail: entry.label ? `Meaning: ${entry.label}` : 'With no meaning',
        onPress: () => {
          take(entry.code);
          addToList(entry);
        },
      })),
  });

  const another = `another ${label.toLowerCase()}`;
  const valueText = codes.map(named).join(' + ');
  const codeChips = chips.map((code) => (
    <Chip
      key={code}
      label={code}
      accessibleName={named(code)}
      selected={codes.includes(code)}
      onPress={() => (codes.includes(code) ? set(codes.filter((held) => held !== code)) : add(code))}
    />
  ));
  const sheet = (title: string): ReactElement => (
    <PickerSheet
      {...choices(add)}
      visible={adding}
      title={title}
      value={null}
      onPick={add}
      onClose={() => setAdding(false)}
    />
  );

  if (compact) {
    return (
      <FieldFrame label={valueText ? `${label}: ${valueText}` : label}>
        <View style={styles.line}>
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.picker}
          >
            {codeChips}
          </ScrollView>
          <IconAction
            filled
            icon="ellipsis-horizontal"
            label={`All ${label.toLowerCase()} codes`}
            onPress={() => setAdding(true)}
          />
        </View>
        {sheet(label)}
      </FieldFrame>
    );
  }
  return (
    <View style={styles.picker}>
      <PickerField
        {...choices(setMain)}
        label={label}
        value={codes[0] ?? null}
        valueText={valueText}
        onChange={setMain}
        onClear={() => set([])}
        action={
          codes.length > 0 &&
          codes.length < most && (
            <IconAction icon="add" tone="accent" label={`Add ${another}`} onPress={() => setAdding(true)} />
          )
        }
      />
      {chips.length > 0 && <ChipRow>{codeChips}</ChipRow>}
      {most > 1 && sheet(`Add ${another}`)}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: 8 }, line: { flexDirection: 'row', gap: 4 } });

import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/controls/Chip';
import type { FieldNotes } from '@/components/form/FieldFrame';
import { PickerField } from '@/components/form/PickerField';
import { codesFor, codeWithLabel, findCode, newCodeFrom, recentCodes } from '@/geology/codes/codeLists';
import { useProject, useRecords } from '@/hooks/project/useProject';
import { CODE_FIELD_LABELS, type RockCodeField, type CodeFields } from '@/records/kinds/code';
import { notify } from '@/state/notify';
import { failureText } from '@/storage/files/failure';

const MOST_RECENT = 4;

interface Props extends FieldNotes {
  field: RockCodeField;
  value: string | null;
  onChange: (code: string | null) => void;
  /** Also puts the recent codes under the field, one tap away. */
  shortcuts?: boolean;
}

/** Picks from the starter codes and the project's own, and adds one that is missing. */
export function CodePicker({ field, value, onChange, shortcuts, ...notes }: Props): ReactElement {
  const project = useProject();
  const custom = useRecords('code');
  const points = useRecords('point');
  const recent = useMemo(() => recentCodes(field, points, MOST_RECENT), [field, points]);
  const options = useMemo(
    () =>
      codesFor(field, custom).map(({ code }) => ({ value: code, label: codeWithLabel(field, code, custom) })),
    [field, custom],
  );

  function add(entry: CodeFields): void {
    onChange(entry.code);
    project
      .save('code', project.newId(), entry)
      .catch((cause) => notify.failed(`${entry.code} was not added to the list. ${failureText(cause)}`));
  }

  return (
    <View style={styles.picker}>
      <PickerField
        {...notes}
        label={CODE_FIELD_LABELS[field]}
        options={options}
        value={value && (findCode(field, value, custom)?.code ?? value)}
        recent={recent}
        onChange={onChange}
        onClear={() => onChange(null)}
        offerFor={(typed) => {
          const entry = newCodeFrom(field, typed, custom);
          return entry && { label: `Add “${typed}” as a new code`, onPress: () => add(entry) };
        }}
      />
      {shortcuts && recent.length > 0 && (
        <ChipRow>
          {recent.map((code) => (
            <Chip
              key={code}
              label={code}
              accessibleName={codeWithLabel(field, code, custom)}
              selected={code === value}
              onPress={() => onChange(code === value ? null : code)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: 8 } });

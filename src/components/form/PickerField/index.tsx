import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { IconAction } from '@/components/controls/IconAction';
import { Tappable } from '@/components/controls/Tappable';
import { borderColorOf, FieldFrame, type FieldNotes, fieldStyles } from '@/components/form/FieldFrame';

import type { PickerListProps, PickerOption } from './PickerList';
import { PickerSheet } from './PickerSheet';

export type { PickerOption };

interface Props<T> extends FieldNotes, Omit<PickerListProps<T>, 'onPick'> {
  label: string;
  placeholder?: string;
  onChange: (value: T) => void;
  /** Makes the field clearable. */
  onClear?: () => void;
  /** In place of the chosen option's label, on up to two lines. */
  valueText?: string;
  /** A further button in the field. */
  action?: ReactNode;
}

export function PickerField<T>(props: Props<T>): ReactElement {
  const {
    label,
    placeholder = 'Choose',
    options,
    value,
    recent,
    offersFor,
    valueText,
    action,
    onChange,
    onClear,
    ...notes
  } = props;
  const [open, setOpen] = useState(false);
  const shown =
    valueText ??
    options.find((option) => option.value === value)?.label ??
    (value === null ? '' : String(value));
  const clearable = onClear && shown !== '';

  return (
    <FieldFrame label={label} {...notes}>
      <View style={[fieldStyles.box, { borderColor: borderColorOf(notes) }]}>
        <Tappable
          role="combobox"
          aria-label={label}
          aria-expanded={open}
          aria-valuetext={shown}
          onPress={() => setOpen(true)}
          style={styles.opener}
        >
          <AppText
            variant={shown ? 'cardTitle' : 'body'}
            tone={shown ? 'text' : 'hint'}
            numberOfLines={valueText ? 2 : 1}
            style={styles.value}
          >
            {shown || placeholder}
          </AppText>
          {!clearable && <Icon name="chevron-down" size={20} tone="label" />}
        </Tappable>
        {action}
        {clearable && (
          <IconAction icon="close" tone="label" label={`Clear ${label.toLowerCase()}`} onPress={onClear} />
        )}
      </View>
      <PickerSheet
        visible={open}
        title={label}
        options={options}
        value={value}
        recent={recent}
        offersFor={offersFor}
        onPick={onChange}
        onClose={() => setOpen(false)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: size.gap + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  value: { flex: 1 },
});

import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { IconAction } from '@/components/controls/IconAction';
import { Sheet } from '@/components/controls/Sheet';
import { Tappable } from '@/components/controls/Tappable';
import { borderColorOf, FieldFrame, type FieldNotes, fieldStyles } from '@/components/form/FieldFrame';

import { OptionRow, PickerList, type PickerListProps, type PickerOption } from './PickerList';

export type { PickerOption };

interface Props<T> extends FieldNotes, Omit<PickerListProps<T>, 'onPick'> {
  label: string;
  placeholder?: string;
  onChange: (value: T) => void;
  /** Makes the field clearable. */
  onClear?: () => void;
}

const MOST_WITHOUT_SEARCH = 8;

export function PickerField<T>(props: Props<T>): ReactElement {
  const {
    label,
    placeholder = 'Choose',
    options,
    value,
    recent,
    offerFor,
    onChange,
    onClear,
    ...notes
  } = props;
  const [open, setOpen] = useState(false);
  const searchable = options.length > MOST_WITHOUT_SEARCH || !!offerFor;
  const shown =
    options.find((option) => option.value === value)?.label ?? (value === null ? '' : String(value));
  const clearable = onClear && shown !== '';

  function close(): void {
    Keyboard.dismiss();
    setOpen(false);
  }

  function pick(picked: T): void {
    close();
    onChange(picked);
  }

  const closingOfferFor: Props<T>['offerFor'] = (typed) => {
    const offer = offerFor?.(typed);
    if (!offer) return null;
    return {
      label: offer.label,
      onPress: () => {
        close();
        offer.onPress();
      },
    };
  };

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
            numberOfLines={1}
            style={styles.value}
          >
            {shown || placeholder}
          </AppText>
          {!clearable && <Icon name="chevron-down" size={20} tone="label" />}
        </Tappable>
        {clearable && (
          <IconAction icon="close" tone="label" label={`Clear ${label.toLowerCase()}`} onPress={onClear} />
        )}
      </View>
      <Sheet visible={open} title={label} onClose={close} scroll={!searchable}>
        {searchable ? (
          <PickerList
            options={options}
            value={value}
            recent={recent}
            offerFor={closingOfferFor}
            onPick={pick}
          />
        ) : (
          <View>
            {options.map((option) => (
              <OptionRow key={String(option.value)} option={option} value={value} onPick={pick} />
            ))}
          </View>
        )}
      </Sheet>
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

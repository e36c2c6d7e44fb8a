import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { palette, typeScale } from '@/assets/theme';
import { Icon } from '@/components/controls/Icon';
import { IconAction } from '@/components/controls/IconAction';
import { borderColorOf, fieldStyles } from '@/components/form/FieldFrame';

interface Props {
  /** Both its name and its placeholder, such as "Search points". */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
}

export function SearchField({ label, value, onChangeText, onSubmit }: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, styles.box, { borderColor: borderColorOf({}, focused) }]}>
      <Icon name="search" size={20} tone="hint" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.6}
        returnKeyType="search"
        placeholderTextColor={palette.hint}
        selectionColor={palette.secondAccent}
        style={[fieldStyles.input, typeScale.body]}
      />
      {value !== '' && (
        <IconAction icon="close-circle" label="Clear" tone="hint" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingLeft: 16, paddingRight: 4, gap: 10 } });

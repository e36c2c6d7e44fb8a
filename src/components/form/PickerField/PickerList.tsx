import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Chip, ChipRow } from '@/components/controls/Chip';
import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { Icon } from '@/components/controls/Icon';
import { SearchField } from '@/components/form/SearchField';

export interface PickerOption<T> {
  value: T;
  label: string;
  detail?: string;
}

export interface PickerListProps<T> {
  options: readonly PickerOption<T>[];
  value: T | null;
  recent?: readonly T[];
  /** The last rows, which add what was typed. */
  offersFor?: (typed: string) => { label: string; detail?: string; onPress: () => void }[];
  onPick: (value: T) => void;
}

/** Labels that start with the text come first, then those with a word that does, then the rest. */
function matching<T>(options: readonly PickerOption<T>[], typed: string): PickerOption<T>[] {
  const query = typed.toLowerCase();
  const ranks: PickerOption<T>[][] = [[], [], []];
  for (const option of options) {
    const text = `${option.label} ${option.detail ?? ''}`.toLowerCase();
    if (text.includes(query))
      ranks[text.startsWith(query) ? 0 : text.includes(` ${query}`) ? 1 : 2].push(option);
  }
  return ranks.flat();
}

export function OptionRow<T>({
  option,
  value,
  onPick,
}: { option: PickerOption<T> } & Pick<PickerListProps<T>, 'value' | 'onPick'>): ReactElement {
  const chosen = option.value === value;
  return (
    <ChoiceRow
      role="radio"
      label={option.label}
      detail={option.detail}
      checked={chosen}
      onPress={() => onPick(option.value)}
      trailing={chosen && <Icon name="checkmark" tone="accent" />}
    />
  );
}

export function PickerList<T>({
  options,
  value,
  recent = [],
  offersFor,
  onPick,
}: PickerListProps<T>): ReactElement {
  const [text, setText] = useState('');
  const typed = text.trim();
  const offers = (typed && offersFor?.(typed)) || [];
  const recentOptions = typed
    ? []
    : recent.flatMap((used) => options.filter((option) => option.value === used));

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search" value={text} onChangeText={setText} />
      </View>
      <FlatList
        data={matching(options, typed)}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => <OptionRow option={item} value={value} onPick={onPick} />}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          recentOptions.length > 0 ? (
            <View style={styles.note}>
              <AppText variant="label" tone="label">
                Recent
              </AppText>
              <ChipRow>
                {recentOptions.map((option) => (
                  <Chip
                    key={String(option.value)}
                    label={option.label}
                    onPress={() => onPick(option.value)}
                  />
                ))}
              </ChipRow>
            </View>
          ) : null
        }
        ListEmptyComponent={
          <AppText tone="label" style={styles.note}>
            {typed ? `Nothing matches “${typed}”.` : 'Nothing to choose from yet.'}
          </AppText>
        }
        ListFooterComponent={
          <>
            {offers.map((offer) => (
              <ChoiceRow key={offer.label} {...offer} leading={<Icon name="add-circle" tone="accent" />} />
            ))}
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: size.gutter, paddingBottom: 4 },
  list: { paddingHorizontal: size.gutter, paddingBottom: size.gap },
  note: { paddingVertical: 8, gap: 8 },
});

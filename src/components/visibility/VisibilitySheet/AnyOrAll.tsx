import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { Segmented } from '@/components/form/Segmented';
import { useChangeVisibility } from '@/hooks/visibility/useShownSet';
import { choiceText } from '@/visibility/groupChoice';
import type { Group } from '@/visibility/groups';
import type { ShownSet } from '@/visibility/shownSet';

/** Appears once a group keeps to two values or more. It lies under the rows, so that they do not move. */
export function AnyOrAll({ shownSet, group }: { shownSet: ShownSet; group: Group }): ReactElement | null {
  const change = useChangeVisibility();
  const { kind, choices, reach } = shownSet;
  const choice = choices.groups[group.key];
  if (!choice || choice.mode === 'except' || choice.values.length < 2 || group.singleFor?.includes(kind))
    return null;

  const { length } = choice.values;
  const named = (mode: 'any' | 'all'): string =>
    length === 2 ? `: ${choiceText(group, { ...choice, mode }, reach.source)}` : ` of the ${length}`;
  const where = kind === 'hole' && group.assemblage ? '\nin one domain' : '';
  return (
    <View style={styles.strip}>
      <Segmented<'any' | 'all'>
        label="A record must have"
        hideLabel
        options={[
          { value: 'any', label: `Any${named('any')}` },
          { value: 'all', label: `All${named('all')}${where}` },
        ]}
        value={choice.mode}
        onChange={(mode) => change({ type: 'match', kind, group, mode })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: size.gap - 4, backgroundColor: palette.card },
});

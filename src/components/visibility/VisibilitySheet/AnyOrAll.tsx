import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { Segmented } from '@/components/form/Segmented';
import { useChangeVisibility } from '@/hooks/visibility/useShownSet';
import { choiceText, keepsToValues } from '@/visibility/groupChoice';
import type { Group } from '@/visibility/groups';
import type { ShownSet } from '@/visibility/shownSet';
import type { GroupChoice } from '@/visibility/view';

interface Props {
  shownSet: ShownSet;
  group: Group;
}

type Mode = GroupChoice['mode'];

/** None where both would give the same answer. */
function optionsFor({ shownSet, group }: Props, choice: GroupChoice): { value: Mode; label: string }[] {
  const { length } = choice.values;
  const names = (mode: Mode): string => choiceText(group, { ...choice, mode }, shownSet.reach.source);
  if (!keepsToValues(choice)) {
    const offYetShown = shownSet.rowsOf(group).some((row) => !row.on && row.shownCount > 0);
    if (choice.mode === 'except' && !offYetShown) return [];
    return [
      { value: 'except', label: `Hide if only ${length === 1 ? names('except') : 'these'}` },
      { value: 'without', label: `Hide if any ${length === 1 ? names('without') : 'of these'}` },
    ];
  }
  if (length < 2) return [];
  const named = (mode: Mode): string => (length === 2 ? `: ${names(mode)}` : ` of the ${length}`);
  const where = shownSet.kind === 'hole' && group.assemblage ? '\nin one domain' : '';
  return [
    { value: 'any', label: `Any${named('any')}` },
    { value: 'all', label: `All${named('all')}${where}` },
  ];
}

/** How a record with several values is judged. It lies under the rows, so that they do not move as it appears. */
export function AnyOrAll({ shownSet, group }: Props): ReactElement | null {
  const change = useChangeVisibility();
  const { kind, choices } = shownSet;
  const choice = choices.groups[group.key];
  const options = choice && !group.singleFor?.includes(kind) ? optionsFor({ shownSet, group }, choice) : [];
  if (options.length === 0) return null;
  return (
    <View style={styles.strip}>
      <Segmented<Mode>
        label="For a record with several values"
        hideLabel
        options={options}
        value={choice.mode}
        onChange={(mode) => change({ type: 'match', kind, group, mode })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: size.gap - 4, backgroundColor: palette.card },
});

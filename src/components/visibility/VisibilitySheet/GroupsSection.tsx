import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText, MaxTextScale } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { type Group, GROUPS } from '@/visibility/groups';
import type { ShownSet } from '@/visibility/shownSet';
import { groupSummary, singledOutText } from '@/visibility/wording';

/** The collapsed panels, in two columns so that all fit on screen. */
export function GroupsSection({
  shownSet,
  onOpen,
}: {
  shownSet: ShownSet;
  onOpen: (group: Group) => void;
}): ReactElement {
  const singledOut = singledOutText(shownSet);
  return (
    <MaxTextScale value={1.2}>
      <ScrollView contentContainerStyle={styles.grid}>
        {GROUPS[shownSet.kind].map((group) => {
          const summary = groupSummary(shownSet, group);
          return (
            <View key={group.key} style={styles.cell}>
              <Tappable
                aria-label={summary ? `${group.title}, ${summary}` : group.title}
                aria-expanded={false}
                onPress={() => onOpen(group)}
                style={[styles.panel, !!summary && styles.hiding]}
              >
                <View style={styles.titles}>
                  <AppText numberOfLines={1}>{group.title}</AppText>
                  {summary && (
                    <AppText variant="meta" tone="warning" numberOfLines={1}>
                      {summary}
                    </AppText>
                  )}
                </View>
                <Icon name="chevron-down" size={16} tone="label" />
              </Tappable>
            </View>
          );
        })}
        {!!singledOut && (
          <View style={[styles.cell, styles.note]}>
            <AppText variant="meta" tone="warning">
              {singledOut}
            </AppText>
          </View>
        )}
      </ScrollView>
    </MaxTextScale>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: size.gap - 2, paddingVertical: 4, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%', padding: 2 },
  panel: {
    flexGrow: 1,
    minHeight: size.smallControl,
    paddingLeft: size.gap,
    paddingRight: 8,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: size.radius,
    borderWidth: 1,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  hiding: { borderColor: palette.warning },
  titles: { flex: 1 },
  note: { paddingHorizontal: size.gap + 2, justifyContent: 'center' },
});

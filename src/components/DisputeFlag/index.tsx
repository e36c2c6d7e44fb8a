import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { DISPUTE_LABELS } from '@/geology/dispute';
import { useFromProject } from '@/hooks/useProject';

/** What a merge left unsettled about a record, or about something that belongs to it. */
export function useDisputeText(id: string): string | null {
  return useFromProject(({ index }) => {
    const dispute = index.disputeOf(id);
    if (dispute) return DISPUTE_LABELS[dispute];
    return index.holdsDispute(id) ? 'Holds a merge conflict' : null;
  });
}

export function DisputeFlag({ id }: { id: string }): ReactElement | null {
  const text = useDisputeText(id);
  if (!text) return null;
  return (
    <View style={styles.row}>
      <Icon name="git-compare-outline" size={14} tone="warning" />
      <AppText variant="label" tone="warning" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});

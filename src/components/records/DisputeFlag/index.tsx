import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { useDisputeText } from '@/hooks/project/useDispute';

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

import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { Banner } from '@/components/controls/Banner';
import { useProject } from '@/hooks/project/useProject';
import { notify } from '@/state/notify';
import { ask } from '@/state/questions';
import { failureText } from '@/storage/files/failure';
import { damageText } from '@/storage/journal/damageReport';

export function DamageBanner(): ReactElement | null {
  const { damage } = useProject();
  const found = useSyncExternalStore(damage.subscribe, damage.current);
  if (!found) return null;

  async function dismiss(): Promise<void> {
    const confirmed =
      found === 'mended' ||
      (await ask({
        title: 'Is all your work there?',
        message: 'This warning will not come back. To fill a gap first, merge an archive in Export/Merge.',
        icon: 'alert-circle-outline',
        confirmLabel: 'It is',
        cancelLabel: 'Not yet',
      }));
    if (confirmed) await damage.dismiss().catch((cause) => notify.failed(failureText(cause)));
  }

  return (
    <View style={styles.frame}>
      <Banner
        kind={found === 'mended' ? 'info' : 'error'}
        message={damageText(found)}
        action={{ label: 'Dismiss', onPress: dismiss }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { paddingHorizontal: size.gutter, paddingBottom: size.gap } });

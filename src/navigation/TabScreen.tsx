import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { Banner } from '@/components/controls/Banner';
import { Screen } from '@/components/controls/Screen';
import { useProject, useProjectSettings } from '@/hooks/project/useProject';
import { useWorkspace } from '@/hooks/project/useWorkspace';

import { useAppNavigation } from './routes';

/** The frame of every project tab: the project's name, the way back to the list, and the menu. */
export function TabScreen({ actions, children }: { actions?: ReactNode; children: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const { damagedFiles } = useProject();
  const { name, synthetic } = useProjectSettings();
  return (
    <Screen
      aboveTabs
      title={name}
      subtitle={synthetic ? 'Synthetic data' : undefined}
      actions={actions}
      onBack={() => workspace.leave()}
      onMenu={() => navigation.navigate('Menu')}
    >
      {damagedFiles.length > 0 && (
        <View style={styles.damage}>
          <Banner
            kind="error"
            message={`Part of ${damagedFiles.join(', ')} cannot be read, so records may be missing. The file is left as it is, and new work is saved apart from it. Export an archive soon.`}
          />
        </View>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ damage: { paddingHorizontal: size.gutter, paddingBottom: size.gap } });

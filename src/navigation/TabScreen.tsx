import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/controls/Screen';
import { useProjectSettings } from '@/hooks/project/useProject';
import { useWorkspace } from '@/hooks/project/useWorkspace';

import { DamageBanner } from './DamageBanner';
import { useAppNavigation } from './routes';

/** The frame of every project tab: the project's name, the way back to the list, and the menu. */
export function TabScreen({ actions, children }: { actions?: ReactNode; children: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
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
      <DamageBanner />
      {children}
    </Screen>
  );
}

import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { palette } from '@/assets/theme';
import { AppTheme } from '@/components/controls/AppTheme';
import { DoubleTapShield } from '@/components/controls/DoubleTapShield';
import { NoticeHost } from '@/components/controls/NoticeHost';
import { ProgressDialog } from '@/components/controls/ProgressDialog';
import { QuestionHost } from '@/components/controls/QuestionHost';
import { UnderHeaderContext } from '@/components/controls/Screen';
import { KeepScreenOn } from '@/components/controls/ScreenStaysOn';
import { RecordingStrip } from '@/components/records/RecordingStrip';
import { KeyboardProvider } from '@/device/screen/keyboard';
import { useImageryDownloads } from '@/hooks/map/useImagery';
import { ProjectContext } from '@/hooks/project/useProject';
import { WorkspaceContext } from '@/hooks/project/useWorkspace';
import { ProjectListStack } from '@/navigation/ProjectListStack';
import { ProjectStack } from '@/navigation/ProjectStack';
import { CrashBoundary } from '@/screens/projects/startup/CrashBoundary';
import { StartupMessage } from '@/screens/projects/startup/StartupMessage';
import { notify } from '@/state/notify';
import { store } from '@/state/store';
import { Workspace } from '@/state/workspace';
import { failureText } from '@/storage/files/failure';

void SplashScreen.preventAutoHideAsync();

export function App(): ReactElement {
  const [workspace, setWorkspace] = useState<Workspace | null>(null);
  const [obstacle, setObstacle] = useState<string | null>(null);
  const [openedShare, setOpenedShare] = useState<number | null>(null);

  useEffect(() => {
    Workspace.start(
      () => setObstacle('The app is open in another tab. Close that one to carry on here.'),
      (cause) => notify.failed(`Drafts and view settings are not being kept. ${failureText(cause)}`),
      (share) => {
        setObstacle(null);
        setOpenedShare(share);
        SplashScreen.hide();
      },
    )
      .then(setWorkspace, (cause) => setObstacle(`The app cannot reach its storage. ${failureText(cause)}`))
      .finally(SplashScreen.hide);
  }, []);

  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Provider store={store}>
            {workspace ? (
              <RunningApp workspace={workspace} />
            ) : (
              <AppTheme>
                {obstacle && <StartupMessage message={obstacle} />}
                {openedShare !== null && (
                  <ProgressDialog visible title="Opening the project" progress={openedShare} />
                )}
              </AppTheme>
            )}
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RunningApp({ workspace }: { workspace: Workspace }): ReactElement {
  const project = useSyncExternalStore(workspace.subscribe, () => workspace.project);
  const downloading = useImageryDownloads();
  return (
    <WorkspaceContext value={workspace}>
      <ProjectContext value={project}>
        {/* The key clears any sheet of the last project along with its screens. */}
        <AppTheme key={project?.id}>
          <UnderHeaderContext value={<RecordingStrip />}>
            <CrashBoundary workspace={workspace}>
              {project ? <ProjectStack /> : <ProjectListStack />}
            </CrashBoundary>
          </UnderHeaderContext>
          <QuestionHost />
        </AppTheme>
        {downloading && <KeepScreenOn />}
        <NoticeHost />
        <DoubleTapShield />
      </ProjectContext>
    </WorkspaceContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: palette.screen } });

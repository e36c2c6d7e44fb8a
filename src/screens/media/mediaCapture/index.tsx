import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { Banner } from '@/components/controls/Banner';
import { EmptyState } from '@/components/controls/EmptyState';
import { Screen } from '@/components/controls/Screen';
import { ScreenStaysOn } from '@/components/controls/ScreenStaysOn';
import { useOwnerTitle } from '@/hooks/project/useOwnerTitle';
import { useRecord } from '@/hooks/project/useProject';
import type { ScreenProps } from '@/navigation/routes';

import { AudioCapture } from './components/AudioCapture';
import { CameraCapture } from './components/CameraCapture';
import { useCaptureSaving } from './useCaptureSaving';

export function MediaCaptureScreen({ route, navigation }: ScreenProps<'MediaCapture'>): ReactElement {
  const { ownerId, type } = route.params;
  const box = useRecord('coreBox', ownerId);
  const saving = useCaptureSaving(ownerId, type, (mediaId) => {
    if (box) navigation.navigate('TrayEditor', { mediaId });
  });

  function content(): ReactElement {
    if (!saving.held)
      return type === 'audio' ? (
        <AudioCapture saving={saving} />
      ) : (
        <CameraCapture type={type} saving={saving} />
      );
    if (!saving.failure)
      return (
        <>
          <EmptyState
            icon="save-outline"
            message={`Saving the ${type}: ${Math.round(saving.progress * 100)} %`}
          />
          <ScreenStaysOn />
        </>
      );
    return <ActionButton label="Try again" onPress={saving.retry} />;
  }

  return (
    <Screen title={`New ${type}`} subtitle={useOwnerTitle(ownerId)} onBack={navigation.goBack}>
      <View style={styles.content}>
        {!!saving.failure && <Banner kind="error" message={saving.failure} />}
        {box && !saving.held && (
          <Banner message="Get the whole tray in, from straight above. You then lay the depth ticks on it." />
        )}
        {content()}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: size.gap, paddingHorizontal: size.gutter, paddingBottom: size.gap },
});

import { CameraView } from 'expo-camera';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { Banner } from '@/components/controls/Banner';
import { EmptyState } from '@/components/controls/EmptyState';
import { askForCamera, askForMicrophone, pickMedia, RECORDS_VIDEO } from '@/device/media/capture';
import { useNow } from '@/hooks/useNow';
import { clockText } from '@/records/kinds/media';

import { useAccess } from '../useAccess';
import type { CaptureSaving } from '../useCaptureSaving';
import { StopRecording } from './StopRecording';

/** Width over height. iOS crops a photo to its preview, so the preview has the sensor's shape. */
const PHOTO_ASPECT = 3 / 4;
/** About 19 MB a minute. A long video is hashed in JavaScript, at about 2 MB a second. */
const VIDEO_LIMITS = { videoQuality: '720p', videoBitrate: 2_500_000 } as const;

function Filming({ onStop }: { onStop: () => void }): ReactElement {
  const nowMs = useNow();
  const [startMs] = useState(nowMs);
  const seconds = (nowMs - startMs) / 1000;
  return (
    <>
      <AppText variant="figure" tone="error" style={styles.clock}>
        Recording {clockText(seconds)}
      </AppText>
      <StopRecording seconds={seconds} onStop={onStop} />
    </>
  );
}

export function CameraCapture({
  type,
  saving,
}: {
  type: 'photo' | 'video';
  saving: CaptureSaving;
}): ReactElement {
  const camera = useRef<CameraView>(null);
  const video = type === 'video';
  const supported = !video || RECORDS_VIDEO;
  const allowed = useAccess(supported ? askForCamera : null);
  const sound = useAccess(video && allowed ? askForMicrophone : null);
  const [state, setState] = useState<'starting' | 'ready' | 'recording' | 'broken'>('starting');

  const [stage, setStage] = useState({ width: 0, height: 0 });
  const photoWidth = Math.min(stage.width, stage.height * PHOTO_ASPECT);

  const obstacle =
    (!supported && 'A browser cannot record video here. Import one from your files.') ||
    (allowed === false &&
      `The camera is not allowed. Allow it in the device's settings, or import a ${type} from your files.`) ||
    (state === 'broken' && `The camera did not start. Import a ${type} from your files.`);

  function shoot(): void {
    void saving.take(async () => {
      if (video) {
        setState('recording');
        // H.264, since an iPhone's usual HEVC would not play on every device that the project reaches.
        return camera.current?.recordAsync({ codec: 'avc1' }).finally(() => setState('ready'));
      }
      const photo = await camera.current?.takePictureAsync({ quality: 0.9, imageType: 'jpg' });
      return photo && { uri: photo.uri, width: photo.width, height: photo.height };
    });
  }

  return (
    <>
      {sound === false && <Banner message="The microphone is not allowed, so the video will be silent." />}
      <View
        testID="viewfinder"
        style={styles.stage}
        onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
      >
        {obstacle ? (
          <EmptyState icon="videocam-off-outline" message={obstacle} />
        ) : (
          allowed &&
          (!video || sound !== null) && (
            <CameraView
              ref={camera}
              style={[
                styles.finder,
                video ? styles.fill : { width: photoWidth, height: photoWidth / PHOTO_ASPECT },
              ]}
              facing="back"
              mode={video ? 'video' : 'picture'}
              mute={!sound}
              {...VIDEO_LIMITS}
              // Android otherwise crops the preview, and it would not show what the photo takes in.
              ratio={video ? undefined : '4:3'}
              responsiveOrientationWhenOrientationLocked
              onCameraReady={() => setState('ready')}
              onMountError={() => setState('broken')}
            />
          )
        )}
      </View>
      {state === 'recording' ? (
        <Filming onStop={() => camera.current?.stopRecording()} />
      ) : (
        <>
          {!obstacle && (
            <ActionButton
              icon={video ? 'videocam' : 'camera'}
              label={video ? 'Start recording' : 'Take photo'}
              disabled={state === 'starting'}
              onPress={shoot}
            />
          )}
          <ActionButton
            kind={obstacle ? 'primary' : 'secondary'}
            label="Import from files"
            onPress={() => saving.take(() => pickMedia(type))}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center' },
  fill: { flex: 1, alignSelf: 'stretch' },
  finder: { alignSelf: 'center', borderRadius: size.radius, overflow: 'hidden' },
  clock: { minHeight: size.control, textAlign: 'center' },
});

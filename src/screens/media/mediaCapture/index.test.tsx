// The phone's own capture paths, which no browser runs. The camera and the recorder are stand-ins.
import { createHash } from 'node:crypto';

import {
  createNavigatorFactory,
  NavigationContainer,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState, StyleSheet } from 'react-native';
import { Provider } from 'react-redux';

import { ProjectContext } from '@/hooks/project/useProject';
import { WorkspaceContext } from '@/hooks/project/useWorkspace';
import { store } from '@/state/store';
import { pointFields } from '@test/support/fields';
import { memoryProject } from '@test/support/projects';

import { MediaCaptureScreen } from '.';

const mockCamera = {
  props: null,
  takePictureAsync: jest.fn(),
  recordAsync: jest.fn(),
  stopRecording: jest.fn(),
};
const mockRecorder = { uri: null, prepareToRecordAsync: jest.fn(), record: jest.fn(), stop: jest.fn() };

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
  CameraView: ({ ref, ...props }) => {
    ref.current = Object.assign(mockCamera, { props });
    return null;
  },
}));
jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: () => mockRecorder,
  useAudioRecorderState: () => ({ durationMillis: 2000, isRecording: true }),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => require('node:crypto').subtle.digest(algorithm, Buffer.from(bytes)),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('@/components/controls/Icon', () => ({ Icon: () => null }));

const BYTES = Uint8Array.of(1, 2, 3);
const HASH = createHash('sha256').update(BYTES).digest('hex');
/** The real stack's cards take long to load, and only its top screen matters here. */
function TopScreen(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return <NavigationContent>{descriptors[state.routes[state.index].key].render()}</NavigationContent>;
}
const Stack = createNavigatorFactory(TopScreen)();
const Home = () => null;
const button = (name) => screen.getByRole('button', { name });

function cached(name) {
  const file = new File(Paths.cache, name);
  file.write(BYTES);
  return file;
}

async function openCapture(type, { microphone = true } = {}) {
  mockCamera.props = null;
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: microphone });
  const project = await memoryProject();
  await project.save('point', 'point', pointFields());
  const routes = [{ name: 'Home' }, { name: 'MediaCapture', params: { ownerId: 'point', type } }];
  render(
    <Provider store={store}>
      <WorkspaceContext value={{ flush: async () => {} }}>
        <ProjectContext value={project}>
          <NavigationContainer initialState={{ routes }}>
            <Stack.Navigator>
              <Stack.Screen name="Home" component={Home} />
              <Stack.Screen name="MediaCapture" component={MediaCaptureScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </ProjectContext>
      </WorkspaceContext>
    </Provider>,
  );
  if (type !== 'audio') {
    await waitFor(() => expect(mockCamera.props).not.toBeNull());
    act(mockCamera.props.onCameraReady);
  }
  await waitFor(() => expect(button(type === 'photo' ? 'Take photo' : 'Start recording')).toBeEnabled());
  return project;
}

function filmsInto({ uri }) {
  mockCamera.recordAsync.mockImplementation(
    () => new Promise((resolve) => mockCamera.stopRecording.mockImplementation(() => resolve({ uri }))),
  );
}

async function expectSaved(project, type, source, extension) {
  await waitFor(() => expect(source.exists).toBe(false));
  const file = `media/${HASH}.${extension}`;
  expect(project.childrenOf('media', 'point')).toMatchObject([{ type, file }]);
  expect([...(await project.files.readBytes(`${project.folder}/${file}`))]).toEqual([...BYTES]);
}

const leaveApp = () => act(async () => AppState.addEventListener.mock.calls.at(-1)[1]('background'));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllMocks());

test('a photo has the sensor’s shape whatever room there is, and is stored upright when the phone is turned', async () => {
  const photo = cached('tray.jpg');
  // Both platforms turn the picture, and report its upright size, unless processing is skipped.
  mockCamera.takePictureAsync.mockImplementation(async ({ skipProcessing }) =>
    skipProcessing
      ? { uri: photo.uri, width: 3024, height: 4032 }
      : { uri: photo.uri, width: 4032, height: 3024 },
  );
  const project = await openCapture('photo');
  for (const [room, preview] of [
    [
      { width: 320, height: 600 },
      { width: 320, height: 320 / 0.75 },
    ],
    [
      { width: 320, height: 300 },
      { width: 225, height: 300 },
    ],
  ]) {
    fireEvent(screen.getByTestId('viewfinder'), 'layout', { nativeEvent: { layout: room } });
    expect(StyleSheet.flatten(mockCamera.props.style)).toMatchObject(preview);
  }
  expect(mockCamera.props.responsiveOrientationWhenOrientationLocked).toBe(true);
  fireEvent.press(button('Take photo'));
  await expectSaved(project, 'photo', photo, 'jpg');
  expect(project.all('media')).toMatchObject([{ widthPx: 4032, heightPx: 3024 }]);
});

test('a video is filmed with the screen on, survives a double tap, and is stored by its hash', async () => {
  const clip = cached('clip.mov');
  filmsInto(clip);
  const project = await openCapture('video');
  expect(mockCamera.props).toMatchObject({ mode: 'video', mute: false, videoQuality: '720p' });
  fireEvent.press(button('Start recording'));
  expect(button('Stop and save')).toBeDisabled();
  expect(useKeepAwake).toHaveBeenCalled();
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.getByText('Recording 0:03')).toBeVisible();
  fireEvent.press(button('Stop and save'));
  await expectSaved(project, 'video', clip, 'mov');
});

test('with no microphone a video is silent, and leaving the app saves it', async () => {
  const clip = cached('clip.mp4');
  filmsInto(clip);
  const project = await openCapture('video', { microphone: false });
  expect(mockCamera.props.mute).toBe(true);
  expect(screen.getByText(/will be silent/)).toBeVisible();
  fireEvent.press(button('Start recording'));
  await leaveApp();
  await expectSaved(project, 'video', clip, 'mp4');
});

test('a recording that fails says so, stores nothing, and can be started again', async () => {
  mockCamera.recordAsync.mockRejectedValue(new Error('Video recording failed.'));
  const project = await openCapture('video');
  fireEvent.press(button('Start recording'));
  await screen.findByText('Not saved. Video recording failed.');
  expect(button('Start recording')).toBeEnabled();
  expect(project.all('media')).toEqual([]);
});

test('leaving the app saves an audio note', async () => {
  const note = cached('note.m4a');
  mockRecorder.stop.mockImplementation(async () => (mockRecorder.uri = note.uri));
  const project = await openCapture('audio');
  fireEvent.press(button('Start recording'));
  await waitFor(() => expect(mockRecorder.record).toHaveBeenCalled());
  await leaveApp();
  await expectSaved(project, 'audio', note, 'm4a');
});

// From the phone's two feeds of fixes to the saved track. The location libraries are stand-ins.
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { DeviceEventEmitter, Platform } from 'react-native';

import { BLANK_PROJECT } from '@/records/kinds/project';
import { unpackVertices } from '@/records/packedVertices';
import { ask } from '@/state/questions';
import { location, receiver, resetLocation } from '@test/support/phone/location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('@/state/questions', () => ({ ...jest.requireActual('@/state/questions'), ask: jest.fn() }));
jest.mock('../files/randomId', () => ({ randomId: () => require('node:crypto').randomUUID() }));

const { startTrack, stopTrack, trackRecorder } = require('@/state/trackRecording');
const { Workspace } = require('@/state/workspace');

const [[taskName, runTask]] = defineTask.mock.calls;
const START_MS = 1.8e12;
const settle = () => new Promise((resolve) => setTimeout(resolve));
const atSecond = (second) => jest.spyOn(Date, 'now').mockReturnValue(START_MS + second * 1000);
// In satellite time, which this phone's clock is an hour behind.
const reading = (second, accuracy) => ({
  coords: { latitude: -30.75 + second / 1e5, longitude: 121.47, accuracy, altitude: 380 },
  timestamp: START_MS + 3.6e6 + second * 1000,
});
const vertices = () =>
  unpackVertices(trackRecorder.current().track.vertices).map(({ timeMs, accuracyM }) => [
    (timeMs - START_MS) / 1000,
    accuracyM,
  ]);
let workspace;

beforeEach(async () => {
  Platform.OS = 'android';
  resetLocation();
  atSecond(0);
  workspace ??= await Workspace.start(jest.fn(), jest.fn());
  await workspace.switchTo((await workspace.library.create({ ...BLANK_PROJECT, name: 'Ridge' })).id);
  jest.clearAllMocks();
  await startTrack(workspace.project);
  await settle();
  DeviceEventEmitter.emit('geolocationDidChange', reading(0, 3));
  await settle();
});
afterEach(() => stopTrack());

test('the service starts once, and never pauses by itself', () => {
  DeviceEventEmitter.emit('geolocationDidChange', reading(1, 3));
  const options = { pausesUpdatesAutomatically: false, foregroundService: expect.any(Object) };
  expect(Location.startLocationUpdatesAsync.mock.calls).toEqual([
    [taskName, expect.objectContaining(options)],
  ]);
});

test('the service starts before any fix, so a phone that is pocketed at once still records', async () => {
  await stopTrack();
  jest.clearAllMocks();
  await startTrack(workspace.project);
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  atSecond(40);
  await runTask({ data: { locations: [reading(40, 4)] } });
  expect(vertices()).toEqual([[40, 4]]);
});

test('with location denied, no track is begun', async () => {
  await stopTrack();
  location.permission = location.answer = 'denied';
  await startTrack(workspace.project);
  expect([trackRecorder.current(), workspace.project.all('track').length]).toEqual([null, 1]);
});

test('its fixes count only while the receiver is silent, each at its own time', async () => {
  atSecond(2);
  await runTask({ data: { locations: [{ ...reading(20, 9), timestamp: START_MS }] } });
  atSecond(20);
  await runTask({ data: { locations: [reading(10, 4), reading(15, null), reading(20, 5)] } });
  await runTask({ data: null, error: { message: 'No fix' } });
  expect(vertices()).toEqual([
    [0, 3],
    [10, 4],
    [20, 5],
  ]);
});

test('a task that the system restores with no track stops itself', async () => {
  await stopTrack();
  Location.stopLocationUpdatesAsync.mockClear();
  await runTask({ data: { locations: [reading(10, 4)] } });
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});

test('leaving the project asks first, and then saves the track and stops both feeds', async () => {
  const { id } = workspace.project;
  ask.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  await workspace.leave();
  expect([workspace.project.id, vertices()]).toEqual([id, [[0, 3]]]);

  await workspace.leave();
  expect([workspace.project, trackRecorder.current()]).toEqual([null, null]);
  expect(receiver.stopObserving).toHaveBeenCalled();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
  await workspace.switchTo(id);
  expect(workspace.project.all('track')).toMatchObject([
    { endedAt: expect.any(String), vertices: { count: 1, last: { accuracyM: 3 } } },
  ]);
  expect(ask).toHaveBeenCalledTimes(2);
});

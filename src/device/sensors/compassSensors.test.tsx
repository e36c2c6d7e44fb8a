import { act, fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Platform } from 'react-native';

import {
  averageDoubts,
  fieldDoubts,
  magneticPlane,
  readingOf,
  trueAzimuthDeg,
} from '@/geology/structures/compass';
import { Instrument } from '@/screens/structures/compass/components/Instrument';
import { lyingOn } from '@test/support/compass';

import { watchCompass } from './compassSensors';
import { vibrateDone } from './vibration';

const mockListeners = {};
jest.mock('expo-sensors', () => {
  const sensor = (name) => ({
    setUpdateInterval() {},
    isAvailableAsync: async () => true,
    addListener(listener) {
      mockListeners[name] = listener;
      return { remove: () => delete mockListeners[name] };
    },
  });
  return { Accelerometer: sensor('gravity'), Magnetometer: sensor('field') };
});
jest.mock('./vibration');
jest.mock('@/components/controls/Icon', () => ({ Icon: () => null }));

function send({ up, fieldMicrotesla }) {
  const sign = Platform.OS === 'ios' ? -1 : 1;
  mockListeners.gravity?.({ x: sign * up.x, y: sign * up.y, z: sign * up.z });
  mockListeners.field?.(fieldMicrotesla);
}

function sensed(...poses) {
  const samples = [];
  const stop = watchCompass((sample) => samples.push(sample), jest.fn());
  poses.forEach(send);
  stop();
  return samples;
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => void (Platform.OS = platform));
  const read = (declinationDeg, ...poses) => readingOf(magneticPlane(sensed(...poses)), declinationDeg);

  test.each([0, 37, 180, 270])('120/45 reads the same at a spin of %d, and under an overhang', (spin) => {
    for (const under of [false, true])
      expect(read(0, lyingOn(120, 45, { spin, under }))).toMatchObject({ dipDirDeg: 120, dipDeg: 45 });
  });

  test('any plane at any spin reads within 0.1 degree', () => {
    const angle = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
    const pose = fc.record({ spin: angle(0, 360), under: fc.boolean(), inclination: angle(-85, 85) });
    fc.assert(
      fc.property(angle(0, 360), angle(1, 89), pose, (dipDir, dip, how) => {
        const { dipDirDeg, dipDeg } = read(0, lyingOn(dipDir, dip, how));
        expect(Math.abs(((dipDirDeg - dipDir + 540) % 360) - 180)).toBeLessThan(0.1);
        expect(Math.abs(dipDeg - dip)).toBeLessThan(0.1);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('normals are averaged as axes', () => {
    expect(read(0, lyingOn(359, 45), lyingOn(1, 45))).toMatchObject({ dipDirDeg: 0, dipDeg: 45 });
    expect(read(0, lyingOn(0, 88), lyingOn(180, 88)).dipDeg).toBe(90);
  });

  test('declination is east-positive, and kept with the raw value', () => {
    expect(read(10, lyingOn(355, 30))).toEqual({
      dipDirDeg: 5,
      dipDeg: 30,
      compass: { magneticDipDirDeg: 355, declinationDeg: 10 },
    });
    expect(read(-10, lyingOn(5, 30)).dipDirDeg).toBe(355);
  });

  test.each([0, 40, 90, 110])('the azimuth holds with the phone raised by %d', (raised) => {
    expect(trueAzimuthDeg(sensed(lyingOn(70, -raised)), 10)).toBe(80);
  });

  test('doubts name their cause', () => {
    const at = (...strengths) => sensed(...strengths.map((strength) => lyingOn(120, 45, { strength })));
    expect(fieldDoubts(at(55, 56))).toEqual([]);
    expect(fieldDoubts(at(90))).toEqual(['interference']);
    expect(fieldDoubts(at(55), 30)).toEqual(['interference']);
    expect(fieldDoubts(at(40, 55))).toEqual(['calibration']);
    expect(magneticPlane(at(0))).toBeNull();
    expect(averageDoubts(sensed(lyingOn(110, 45), lyingOn(130, 45)))).toEqual(['unsteady']);
  });
});

test('readings redraw only the instrument, and an average is held until accepted', () => {
  jest.useFakeTimers();
  const [drawn, onAccept] = [jest.fn(), jest.fn()];
  function Neighbour() {
    drawn();
    return null;
  }
  render(
    <Instrument on declinationDeg={10} planeNotation="dipDirection" onAccept={onAccept} onType={jest.fn()}>
      <Neighbour />
    </Instrument>,
  );
  const hold = (pose, ticks) => {
    for (let tick = 0; tick < ticks; tick++) {
      send(pose);
      act(() => jest.advanceTimersByTime(100));
    }
  };
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  hold(lyingOn(200, 20), 5);
  expect(screen.getByText('210/20')).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Average 3 s' }));
  hold(lyingOn(120, 45), 34);
  hold(lyingOn(0, 10), 5);
  fireEvent.press(screen.getByRole('button', { name: 'Accept' }));
  expect(onAccept).toHaveBeenCalledWith(expect.objectContaining({ dipDirDeg: 130, dipDeg: 45 }));
  expect(vibrateDone).toHaveBeenCalledTimes(1);
  expect(drawn).toHaveBeenCalledTimes(1);
});

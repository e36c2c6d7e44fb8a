import { act, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { watchCompass } from '@/device/sensors/compassSensors';
import { lyingOn } from '@test/support/compass';

import { AzimuthReadout } from './AzimuthReadout';

jest.mock('@/device/sensors/compassSensors', () => ({ watchCompass: jest.fn(() => () => {}) }));
jest.mock('@/components/controls/Icon', () => ({ Icon: () => null }));

function face(magneticDeg) {
  for (let tick = 0; tick < 10; tick++) {
    watchCompass.mock.calls[0][0](lyingOn(magneticDeg, 10));
    act(() => jest.advanceTimersByTime(100));
  }
}
const needle = () => getAnimatedStyle(screen.getByTestId('north needle')).transform[0].rotate;

test('the map and the needle follow the true azimuth the short way, but not while drawing', () => {
  jest.useFakeTimers();
  const onTurn = jest.fn();
  const plate = (still) => (
    <AzimuthReadout declinationDeg={10} still={still} onTurn={onTurn} onRelease={jest.fn()} />
  );
  render(plate(false));
  face(345);
  expect([onTurn.mock.lastCall, needle()]).toEqual([[355], '5deg']);

  screen.rerender(plate(true));
  onTurn.mockClear();
  face(80);
  expect(screen.getByText('090° true')).toBeTruthy();
  expect([onTurn.mock.calls, needle()]).toEqual([[], '5deg']);
});

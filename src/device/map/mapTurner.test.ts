import { MapTurner } from './mapTurner';

const camera = (bearingDeg, lon = 121.47) => ({ centre: { lat: -30.75, lon }, zoom: 16, bearingDeg });
let turner, turn;

beforeEach(() => {
  jest.useFakeTimers();
  [turner, turn] = [new MapTurner(), jest.fn()];
  turner.drive(turn);
  turner.onCamera(camera(0));
});
afterEach(() => jest.useRealTimers());

test('a map at rest turns at once, and is left alone when it is there', () => {
  turner.turnTo(350);
  turner.onCamera(camera(-10));
  turner.turnTo(350);
  jest.runAllTimers();
  expect(turn.mock.calls).toEqual([[350]]);
});

test('a turn waits for a glide to end', () => {
  for (let frame = 1; frame <= 30; frame++) {
    turner.onCamera(camera(0, 121.47 + frame / 1e5));
    turner.turnTo(frame);
    jest.advanceTimersByTime(16);
  }
  expect(turn).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(turn.mock.calls).toEqual([[30]]);
});

test('a turn that a finger cut short is finished when it lifts', () => {
  turner.turnTo(90);
  turner.onTouch(true);
  turner.onCamera(camera(40));
  jest.runAllTimers();
  expect(turn).toHaveBeenCalledTimes(1);
  turner.onTouch(false);
  jest.runAllTimers();
  expect(turn.mock.calls).toEqual([[90], [90]]);
});

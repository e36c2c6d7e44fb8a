import { holdBackgroundWork, IN_BACKGROUND } from './background';

test('background work waits while the user taps, and then goes on', () => {
  jest.useFakeTimers();
  const resume = jest.fn();
  IN_BACKGROUND.later(resume);
  for (let tap = 0; tap < 5; tap++) {
    holdBackgroundWork();
    jest.advanceTimersByTime(400);
  }
  expect(resume).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1000);
  expect(resume).toHaveBeenCalledTimes(1);
});

import { act, renderHook } from '@testing-library/react-native';

import { useSlicedWork } from './useSlicedWork';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the last result stands while work goes on, and work that is overtaken stops', async () => {
  const taken = [];
  const workOf = (name) =>
    function* () {
      for (let step = 0; step < 3; step++) {
        taken.push(name);
        yield jest.setSystemTime(Date.now() + 100);
      }
      return name;
    };
  const { result, rerender } = renderHook((work) => useSlicedWork(work, 'none'), {
    initialProps: workOf('old'),
  });
  expect(taken).toEqual([]);
  await act(async () => jest.runOnlyPendingTimers());
  expect([result.current, taken]).toEqual(['none', ['old']]);

  rerender(workOf('new'));
  await act(() => jest.runAllTimersAsync());
  expect([result.current, taken]).toEqual(['new', ['old', 'new', 'new', 'new']]);
});

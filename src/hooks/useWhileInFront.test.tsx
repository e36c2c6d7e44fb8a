import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { useWhileInFront } from './useWhileInFront';

test('a covered screen keeps what it had, and catches up at the front', () => {
  let [value, focused, changed, cameToFront] = [1, true, null, null];
  const subscribe = (listener) => ((changed = listener), () => undefined);
  const screen = {
    isFocused: () => focused,
    addListener: (_event, listener) => ((cameToFront = listener), () => undefined),
  };
  const { result } = renderHook(() => useWhileInFront(subscribe, () => value), {
    wrapper: ({ children }) => <NavigationContext value={screen}>{children}</NavigationContext>,
  });

  act(() => ((value = 2), changed()));
  expect(result.current).toBe(2);
  act(() => ((focused = false), (value = 3), changed()));
  expect(result.current).toBe(2);
  act(() => ((focused = true), cameToFront()));
  expect(result.current).toBe(3);
});

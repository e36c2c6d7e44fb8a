import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

type Subscribe = (listener: () => void) => () => void;

/**
 * Reads a value that changes outside React. A covered screen is not redrawn for it, and catches up when it
 * comes to the front, so "Save & next" never waits for the lists beneath. Keep `subscribe` stable.
 */
export function useWhileInFront<T>(subscribe: Subscribe, read: () => T): T {
  // Absent outside any screen, as in a dialog.
  const screen = useContext(NavigationContext);
  const subscribeInFront = useCallback<Subscribe>(
    (listener) => {
      if (!screen) return subscribe(listener);
      const stops = [
        subscribe(() => screen.isFocused() && listener()),
        screen.addListener('focus', listener),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [screen, subscribe],
  );
  return useSyncExternalStore(subscribeInFront, read);
}

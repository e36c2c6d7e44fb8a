import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

/**
 * A value that is frozen while another screen covers the map or the app is in the background, and updates
 * when it is seen again. Both functions must keep their identity.
 */
export function useWhileMapVisible<T>(
  subscribe: (onChange: () => void) => () => void,
  read: (last?: T) => T,
): T {
  const [value, setValue] = useState(() => read());
  useFocusEffect(
    useCallback(() => {
      const update = (): void => {
        if (AppState.currentState !== 'background') setValue(read);
      };
      const stop = subscribe(update);
      const appState = AppState.addEventListener('change', update);
      update();
      return () => {
        stop();
        appState.remove();
      };
    }, [subscribe, read]),
  );
  return value;
}

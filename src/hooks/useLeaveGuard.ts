import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { ask } from '@/state/questions';

/** Asks before a screen with unsaved work is left. Returns a way to leave, once, without the question. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const leaving = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      leaving.current ||
      (await ask({
        title: 'Discard changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    if (leaving.current) return;
    leaving.current = true;
    navigation.goBack();
  };
}

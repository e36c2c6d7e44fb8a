import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { ask, type Question, withdraw } from '@/state/questions';

const DISCARD: Question = {
  title: 'Discard changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/**
 * Asks before a screen with unsaved work is left. Returns a function that leaves once without asking.
 * `writing` is a save that is under way: leaving waits for it, and is called off if it fails.
 */
export function useLeaveGuard(unsaved: boolean, writing?: Promise<boolean>): () => void {
  const navigation = useNavigation();
  const leaving = useRef(false);

  usePreventRemove(unsaved || !!writing, async ({ data }) => {
    if (writing && !(await writing)) return;
    if (leaving.current || !unsaved || (await ask(DISCARD))) navigation.dispatch(data.action);
  });

  // Close the dialog once nothing is unsaved, as when a save finishes while it is open.
  useEffect(() => {
    if (unsaved) return () => withdraw(DISCARD);
  }, [unsaved]);

  return () => {
    // Back may have been pressed during the save. Going back again would close the screen beneath.
    if (leaving.current || !navigation.isFocused()) return;
    leaving.current = true;
    navigation.goBack();
  };
}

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

/** Asks before a screen with unsaved work is left. Returns a way to leave, once, without the question. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const leaving = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (leaving.current || (await ask(DISCARD))) navigation.dispatch(data.action);
  });

  // The question must not outlive the work, as when a save ends beneath it.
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

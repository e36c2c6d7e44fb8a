import { type ReactElement, useSyncExternalStore } from 'react';

import { ConfirmDialog } from '@/components/controls/ConfirmDialog';
import { questions } from '@/state/questions';

/** Shows the confirmation dialog for each call to `ask`. */
export function QuestionHost(): ReactElement | null {
  const question = useSyncExternalStore(questions.subscribe, questions.current);
  return (
    question && (
      <ConfirmDialog
        {...question}
        visible
        onConfirm={() => question.answer(true)}
        onCancel={() => question.answer(false)}
      />
    )
  );
}

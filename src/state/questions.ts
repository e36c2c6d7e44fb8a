import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { Listeners } from '@/util/listeners';

export interface Question {
  title: string;
  message: string;
  icon?: ComponentProps<typeof Ionicons>['name'];
  confirmLabel: string;
  /** Null where there is nothing to decline. */
  cancelLabel?: string | null;
  destructive?: boolean;
}

interface OpenQuestion extends Question {
  answer(confirmed: boolean): void;
}

let open: OpenQuestion | null = null;
const listeners = new Listeners();

function show(question: OpenQuestion | null): void {
  open = question;
  listeners.tell();
}

/** Asks in a dialog. False if it is dismissed, or gives way to another question. */
export function ask(question: Question): Promise<boolean> {
  open?.answer(false);
  return new Promise((resolve) =>
    show({
      ...question,
      answer(confirmed) {
        show(null);
        resolve(confirmed);
      },
    }),
  );
}

/** For what is too long or too important for a notice. Resolves once it has been read. */
export async function tell(title: string, message: string): Promise<void> {
  await ask({ title, message, icon: 'warning-outline', confirmLabel: 'OK', cancelLabel: null });
}

/** Dismisses the question, if it is still open. */
export function withdraw({ title }: Question): void {
  if (open?.title === title) open.answer(false);
}

/** For the dialog that shows the questions. */
export const questions = {
  current: (): OpenQuestion | null => open,
  subscribe: listeners.subscribe,
};

import { useEffect, useRef, useState } from 'react';

import { notify } from '@/state/notify';
import { failureText } from '@/storage/files/failure';

/** The part of an editor's form that media needs. */
export interface OwnerForm {
  record: object | undefined;
  save(): Promise<object | null>;
  keepDraft(): Promise<void>;
}

/** Runs an action once the record is saved and its draft is on disk, in case the system kills the app. */
export function useOwnerReady(form?: OwnerForm): (action: () => void) => Promise<void> {
  const waiting = useRef<(() => void) | null>(null);
  const [requests, setRequests] = useState(0);

  useEffect(() => {
    const action = waiting.current;
    if (!action) return;
    waiting.current = null;
    // A form that was just saved deletes its draft in an effect of this render, so write the draft after that.
    void Promise.resolve()
      .then(form?.keepDraft)
      .catch((cause) => notify.failed(`The form's draft was not kept. ${failureText(cause)}`))
      .then(action);
  }, [requests, form]);

  return async (action) => {
    if (form && !form.record && !(await form.save())) return;
    waiting.current = action;
    setRequests((count) => count + 1);
  };
}

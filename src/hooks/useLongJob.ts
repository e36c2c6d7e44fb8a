import { useRef, useState } from 'react';

import { failureText } from '@/storage/files/failure';
import type { OnProgress } from '@/util/progress';

export interface LongJob {
  /** The props of a ProgressDialog. It shows once the work has taken long enough to report progress. */
  dialog: { visible: boolean; title: string; progress: number; onCancel?: () => void };
  busy: boolean;
  /** Why the last job failed. */
  failure: string | null;
  /** Does nothing while another job runs, so a double tap is harmless. */
  run(
    title: string,
    work: (onProgress: OnProgress) => Promise<void>,
    options?: { cancellable?: boolean },
  ): Promise<void>;
}

class Cancelled extends Error {}

export function useLongJob(): LongJob {
  const current = useRef<{ cancelled: boolean } | null>(null);
  const [dialog, setDialog] = useState<LongJob['dialog'] | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  const run: LongJob['run'] = async (title, work, { cancellable = true } = {}) => {
    if (current.current) return;
    const job = (current.current = { cancelled: false as boolean });
    const onCancel = cancellable ? (): void => void (job.cancelled = true) : undefined;
    setFailure(null);
    setDialog({ visible: false, title, progress: 0 });
    try {
      await work((progress) => {
        if (job.cancelled) throw new Cancelled();
        setDialog({ visible: true, title, progress, onCancel });
      });
    } catch (cause) {
      if (!(cause instanceof Cancelled)) setFailure(failureText(cause));
    }
    current.current = null;
    setDialog(null);
  };

  return {
    dialog: dialog ?? { visible: false, title: '', progress: 0 },
    busy: dialog !== null,
    failure,
    run,
  };
}

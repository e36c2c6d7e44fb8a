import { useEffect, useState } from 'react';

import { type ProgressTick, progressTicker } from '@/util/progress';

interface WorkedOut<T> {
  /** The last that was finished. */
  result?: T;
  /** The share done, while work goes on that has taken long enough to report it. */
  progress?: number;
  failure?: { cause: unknown };
}

/** What a screen shows, worked out in slices so that it never freezes. A new `work` stops the last. */
export function useWorkedOut<T>(work: (tick: ProgressTick) => Promise<T>): Omit<WorkedOut<T>, 'failure'> {
  const [state, setState] = useState<WorkedOut<T>>({});
  useEffect(() => {
    let wanted = true;
    const tick = progressTicker((progress) => {
      if (!wanted) throw new Error('No longer wanted');
      setState(({ result }) => ({ result, progress }));
    });
    work(tick).then(
      (result) => wanted && setState({ result }),
      (cause) => wanted && setState({ failure: { cause } }),
    );
    return () => void (wanted = false);
  }, [work]);
  // As if it had been worked out while drawing.
  if (state.failure) throw state.failure.cause;
  return state;
}

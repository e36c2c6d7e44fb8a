import { useEffect, useState } from 'react';

import { progressTicker } from '@/util/progress';

/**
 * The result of work that is done between frames, pausing where it yields. New work drops what is unfinished,
 * and the last result stands until the next is ready. `work` must keep its identity.
 */
export function useSlicedWork<T>(work: () => Generator<void, T>, first: T): T {
  const [result, setResult] = useState(first);
  useEffect(() => {
    let wanted = true;
    const timer = setTimeout(async () => {
      const [steps, pace] = [work(), progressTicker()];
      while (wanted) {
        const step = steps.next();
        if (step.done) return setResult(step.value);
        await pace(0, 1);
      }
    });
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [work]);
  return result;
}

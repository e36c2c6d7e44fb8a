import { renderHook, waitFor } from '@testing-library/react-native';

import { useWorkedOut } from './useWorkedOut';

test('long work shows its progress beside the last result, and stops when newer work comes', async () => {
  let stopped = false;
  async function endless(tick) {
    try {
      for (;;) await tick(1, 4);
    } finally {
      stopped = true;
    }
  }
  const { result, rerender } = renderHook(({ work }) => useWorkedOut(work), {
    initialProps: { work: async () => 'first' },
  });
  await waitFor(() => expect(result.current).toEqual({ result: 'first' }));
  rerender({ work: endless });
  await waitFor(() => expect(result.current).toEqual({ result: 'first', progress: 0.25 }));
  rerender({ work: async () => 'last' });
  await waitFor(() => expect([result.current, stopped]).toEqual([{ result: 'last' }, true]));
});

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import type { Selection } from './MarkerCard';

/** The selected rows. They are kept when the search changes, and cleared on leaving the tab. */
export function useSelection(): Selection & { select: (ids: readonly string[]) => void; clear: () => void } {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const clear = useCallback(() => setIds(null), []);
  useFocusEffect(useCallback(() => clear, [clear]));

  return useMemo(
    () => ({
      ids,
      clear,
      select: (added) => setIds((now) => new Set([...(now ?? []), ...added])),
      toggle: (id) =>
        setIds((now) => {
          const next = new Set(now);
          if (!next.delete(id)) next.add(id);
          return next.size > 0 ? next : null;
        }),
    }),
    [ids, clear],
  );
}

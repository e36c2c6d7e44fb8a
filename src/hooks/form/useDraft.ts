import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { type Draft, draftDropped, draftKept } from '@/state/drafts';
import { store } from '@/state/store';

import { useWorkspace } from '../project/useWorkspace';

type DraftContent<V> = { recordId: string; values: V };

/** The draft left for this screen when the app was killed, if any. */
export function useInterruptedDraft<V>(): DraftContent<V> | undefined {
  const { key } = useRoute();
  return useState(() => store.getState().drafts[key] as DraftContent<V> | undefined)[0];
}

/** Both resolve once the disk has the change. */
interface DraftControls {
  /** Keeps the values even if they are unchanged. */
  keepDraft(): Promise<void>;
  dropDraft(): Promise<void>;
}

/** Keeps a screen's unsaved values on disk. */
export function useDraft<V extends object>(recordId: string, values: V, unsaved: boolean): DraftControls {
  const { key } = useRoute();
  const navigation = useNavigation();
  const workspace = useWorkspace();

  const keep = useCallback(() => {
    const stack = navigation.getState()?.routes ?? [];
    const routes = stack
      .slice(0, stack.findIndex((route) => route.key === key) + 1)
      .map((route) => ({ key: route.key, name: route.name, params: route.params }));
    const unit = store.getState().settings.lengthUnit;
    store.dispatch(draftKept({ key, draft: { recordId, values, unit, routes } as Draft }));
  }, [key, navigation, recordId, values]);

  useEffect(() => {
    if (unsaved) keep();
    else store.dispatch(draftDropped(key));
  }, [keep, key, unsaved]);

  useEffect(
    () => () => {
      // A screen that crashes unmounts too, but stays in the stack, and keeps its draft.
      if (!navigation.getState()?.routes.some((route) => route.key === key))
        store.dispatch(draftDropped(key));
    },
    [key, navigation],
  );

  return {
    keepDraft() {
      keep();
      return workspace.flush();
    },
    dropDraft() {
      store.dispatch(draftDropped(key));
      return workspace.flush();
    },
  };
}

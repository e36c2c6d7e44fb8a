import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { type Draft, draftDropped, draftKept } from '@/state/drafts';
import { store } from '@/state/store';

import { useWorkspace } from '../project/useWorkspace';
import { useAppState } from '../useAppState';

type DraftContent<V> = { recordId: string; values: V };

const NO_VALUES = {};

function routesUpTo(
  stack: readonly { key: string; name: string; params?: object }[] = [],
  key: string,
): Draft['routes'] {
  return stack
    .slice(0, stack.findIndex((route) => route.key === key) + 1)
    .map((route) => ({ key: route.key, name: route.name, params: route.params as Record<string, unknown> }));
}

/** `part` names a form inside another, which has a draft of its own. */
const draftKey = (routeKey: string, part?: string): string => (part ? `${routeKey} ${part}` : routeKey);

/** The draft left for this screen when the app was killed, if any. */
export function useInterruptedDraft<V>(part?: string): DraftContent<V> | undefined {
  const { key } = useRoute();
  return useState(() => store.getState().drafts[draftKey(key, part)] as DraftContent<V> | undefined)[0];
}

/** Both resolve once the disk has the change. */
interface DraftControls {
  /** Keeps the values even if they are unchanged. */
  keepDraft(): Promise<void>;
  dropDraft(): Promise<void>;
}

/**
 * Keeps a screen's unsaved values on disk. An unchanged form in a stack of forms keeps a draft with no
 * values, so that after a kill it comes back in its place, and on its own record.
 */
export function useDraft<V extends object>(
  recordId: string,
  values: V,
  unsaved: boolean,
  part?: string,
): DraftControls {
  const { key: routeKey, params } = useRoute();
  const key = draftKey(routeKey, part);
  const navigation = useNavigation();
  const workspace = useWorkspace();

  const covered = !useIsFocused();
  const overAnother = useAppState(({ drafts }) => {
    const beneath = routesUpTo(navigation.getState()?.routes, routeKey).slice(0, -1);
    return beneath.some((route) => route.key in drafts);
  });
  const stacked = covered || overAnother;

  const keep = useCallback(
    (kept: object) => {
      const routes = routesUpTo(navigation.getState()?.routes, routeKey);
      const unit = store.getState().settings.lengthUnit;
      // A screen that is sliding away has left the stack already.
      if (routes.length > 0)
        store.dispatch(draftKept({ key, draft: { recordId, values: kept, unit, routes } as Draft }));
    },
    [key, routeKey, navigation, recordId],
  );

  const kept = unsaved ? values : stacked ? NO_VALUES : null;
  useEffect(() => {
    if (kept) keep(kept);
    else store.dispatch(draftDropped(key));
  }, [keep, key, kept, params]);

  useEffect(
    () => () => {
      // A screen that crashes unmounts too, but stays in the stack, and keeps its draft.
      if (!navigation.getState()?.routes.some((route) => route.key === routeKey))
        store.dispatch(draftDropped(key));
    },
    [key, routeKey, navigation],
  );

  return {
    keepDraft() {
      keep(values);
      return workspace.flush();
    },
    dropDraft() {
      store.dispatch(draftDropped(key));
      return workspace.flush();
    },
  };
}

import { useCallback } from 'react';

import { gpsState, type GpsState, watchGps } from '@/device/sensors/location';
import { useProject } from '@/hooks/project/useProject';
import { currentShownSets, watchShownSets } from '@/state/shownSets';
import { store } from '@/state/store';
import type { OpenProject } from '@/storage/project/openProject';
import type { ShownSets } from '@/visibility/shownSet';
import type { View } from '@/visibility/view';

import { useWhileMapVisible } from './useWhileMapVisible';

export interface Scene {
  shownSets: ShownSets;
  drawing: View['drawing'];
}

function sceneOf(project: OpenProject, last?: Scene): Scene {
  const shownSets = currentShownSets(project);
  const { drawing } = store.getState().visibility.present.view;
  const same =
    last?.drawing === drawing &&
    last.shownSets.point === shownSets.point &&
    last.shownSets.hole === shownSets.hole;
  return same ? last : { shownSets, drawing };
}

export function useScene(): Scene {
  const project = useProject();
  return useWhileMapVisible(
    useCallback((onChange: () => void) => watchShownSets(project, onChange), [project]),
    useCallback((last?: Scene) => sceneOf(project, last), [project]),
  );
}

export function useGpsInFront(): GpsState {
  return useWhileMapVisible(watchGps, gpsState);
}

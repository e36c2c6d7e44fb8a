import { useCallback } from 'react';

import { gpsState, type GpsState, watchGps } from '@/device/location';
import { useProject } from '@/hooks/useProject';
import { currentSights, watchSights } from '@/state/sights';
import { store } from '@/state/store';
import type { OpenProject } from '@/storage/openProject';
import type { Sights } from '@/visibility/sight';
import type { View } from '@/visibility/view';

import { useWhileSeen } from './useWhileSeen';

export interface Scene {
  sights: Sights;
  drawing: View['drawing'];
}

function sceneOf(project: OpenProject, last?: Scene): Scene {
  const sights = currentSights(project);
  const { drawing } = store.getState().visibility.present.view;
  const same =
    last?.drawing === drawing && last.sights.point === sights.point && last.sights.hole === sights.hole;
  return same ? last : { sights, drawing };
}

export function useScene(): Scene {
  const project = useProject();
  return useWhileSeen(
    useCallback((onChange: () => void) => watchSights(project, onChange), [project]),
    useCallback((last?: Scene) => sceneOf(project, last), [project]),
  );
}

export function useGpsInFront(): GpsState {
  return useWhileSeen(watchGps, gpsState);
}

// A map that is not in front hears of no save, switch or fix. It catches up when it comes back.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { gpsState, type GpsState, watchGps } from '@/device/location';
import { useProject } from '@/hooks/useProject';
import { currentSights, watchSights } from '@/state/sights';
import { store } from '@/state/store';
import type { OpenProject } from '@/storage/openProject';
import type { Sights } from '@/visibility/sight';
import type { View } from '@/visibility/view';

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
  const [scene, setScene] = useState(() => sceneOf(project));
  useFocusEffect(
    useCallback(() => {
      const update = (): void => setScene((last) => sceneOf(project, last));
      update();
      return watchSights(project, update);
    }, [project]),
  );
  return scene;
}

export function useGpsInFront(): GpsState {
  const [gps, setGps] = useState(gpsState);
  useFocusEffect(
    useCallback(() => {
      const stop = watchGps(setGps);
      setGps(gpsState());
      return stop;
    }, []),
  );
  return gps;
}

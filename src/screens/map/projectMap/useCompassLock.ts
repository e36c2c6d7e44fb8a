import { type RefObject, useEffect, useState } from 'react';

import type { MapHandle } from '@/device/map/mapViewProps';
import { useProjectSettings } from '@/hooks/project/useProject';
import { useAppNavigation } from '@/navigation/routes';
import { notify } from '@/state/notify';

export interface CompassLock {
  /** Null while the map is north-up. */
  declinationDeg: number | null;
  toggle: () => void;
  release: () => void;
}

export function useCompassLock(view: RefObject<MapHandle | null>): CompassLock {
  const navigation = useAppNavigation();
  const { declinationDeg } = useProjectSettings();
  const [wanted, setWanted] = useState(false);
  useEffect(() => {
    if (!wanted) view.current?.turnTo(0);
  }, [view, wanted]);
  return {
    declinationDeg: wanted ? declinationDeg : null,
    release: () => setWanted(false),
    toggle() {
      setWanted(declinationDeg === null || !wanted);
      if (declinationDeg !== null) return;
      notify.info('The map needs the declination to find true north.');
      navigation.navigate('Declination');
    },
  };
}

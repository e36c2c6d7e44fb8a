import { useEffect, useMemo, useState } from 'react';

import { watchNetwork } from '@/device/map/network';
import type { MapboxAccess } from '@/mapping/overlays';

import { useSettings } from '../useSettings';

/** The token from Settings, else the build's. It is empty where there is neither. */
export function useMapboxAccess(): MapboxAccess {
  const { mapboxToken, mapboxAddress: address } = useSettings();
  const token = mapboxToken || (process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? '');
  return useMemo(() => ({ address, token }), [address, token]);
}

export function useIsOnline(): boolean {
  const [online, setOnline] = useState(false);
  useEffect(() => watchNetwork(setOnline), []);
  return online;
}

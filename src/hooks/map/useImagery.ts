import { useEffect, useSyncExternalStore } from 'react';

import type { LiveRegion } from '@/mapping/imagery/downloader';
import { gapsNote, type Region } from '@/mapping/imagery/region';
import { imagery } from '@/state/imagery';
import { notify } from '@/state/notify';
import { ask } from '@/state/questions';
import { failureText } from '@/storage/files/failure';

import { useWhileInFront } from '../useWhileInFront';
import { useIsOnline, useMapboxAccess } from './useMapbox';

export function reportFailure(cause: unknown): void {
  notify.failed(failureText(cause));
}

export function useRegions(): readonly LiveRegion[] {
  return useWhileInFront(imagery.subscribe, imagery.regions);
}

/** Tells whether a region's tiles are coming in now. */
export function useIsArriving(): (region: LiveRegion) => boolean {
  const { token } = useMapboxAccess();
  const connected = useIsOnline() && !!token;
  return ({ status, waiting }) => connected && status === 'downloading' && !waiting;
}

function announceIfStopped(region: Region): void {
  const { name, status, problem } = region;
  const gaps = gapsNote(region);
  if (gaps) notify.failed(`${name} has gaps. ${gaps}`);
  else if (problem) notify.failed(`${name} is paused. ${problem}`);
  else if (status === 'complete') notify.saved(`${name} is downloaded`);
}

/** Runs the downloads for as long as the app does, and says when one stops, on whatever screen. True while one runs. */
export function useImageryDownloads(): boolean {
  const access = useMapboxAccess();
  const online = useIsOnline();
  useEffect(() => {
    imagery.load().catch(reportFailure);
    let before = imagery.regions();
    return imagery.subscribe(() => {
      for (const region of imagery.regions()) {
        if (before.find(({ id }) => id === region.id)?.status === 'downloading') announceIfStopped(region);
      }
      before = imagery.regions();
    });
  }, []);
  useEffect(() => imagery.connect(online && access.token ? access : null), [online, access]);
  const isArriving = useIsArriving();
  return useSyncExternalStore(imagery.subscribe, () => imagery.regions().some(isArriving));
}

export async function askToDeleteRegion({ id, name }: Region): Promise<void> {
  const confirmed = await ask({
    title: `Delete ${name}?`,
    message: 'Its imagery leaves every project on this device. Getting it back needs a network.',
    icon: 'trash-outline',
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (confirmed) await imagery.remove(id).catch(reportFailure);
}

import { useMemo, useSyncExternalStore } from 'react';

import type { Recording } from '@/mapping/tracks/trackRecorder';
import type { Stored } from '@/records/register';
import { stopTrack, trackRecorder } from '@/state/trackRecording';

import { useRecords } from '../project/useProject';
import { useRemoveRecord } from '../project/useRemoveRecord';

type Track = Stored<'track'>;

export function useRecording(): Recording | null {
  return useSyncExternalStore(trackRecorder.subscribe, trackRecorder.current);
}

/** Oldest first. The one being recorded has its vertices so far. */
export function useTracks(): Track[] {
  return useTracksWith(useRecording());
}

export function useTracksWith(recording: Recording | null): Track[] {
  const stored = useRecords('track');
  return useMemo(
    () =>
      stored
        .map((track) =>
          track.id === recording?.id ? { ...track, ...recording.track, name: track.name } : track,
        )
        .sort((a, b) => a.startedAt.localeCompare(b.startedAt)),
    [stored, recording],
  );
}

/** A track being recorded is saved first, so that Undo brings all of it back. */
export function useRemoveTrack(): (track: Track) => Promise<boolean> {
  const remove = useRemoveRecord();
  return async (track) => {
    if (trackRecorder.current()?.id === track.id) await stopTrack();
    return remove(track);
  };
}

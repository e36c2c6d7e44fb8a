import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { type Capture, interruptedPick } from '@/device/media/capture';
import { openCaptured } from '@/device/media/capturedFile';
import { useDraft, useInterruptedDraft } from '@/hooks/form/useDraft';
import { useLeaveGuard } from '@/hooks/form/useLeaveGuard';
import { useProject } from '@/hooks/project/useProject';
import { blankMedia, type MediaType } from '@/records/kinds/media';
import { notify } from '@/state/notify';
import { failureText } from '@/storage/files/failure';
import { saveMedia } from '@/storage/media/mediaFiles';

type Held = Capture & { capturedAt: string };

export interface CaptureSaving {
  /** Taken, and not yet in the project. */
  held: Held | null;
  taking: boolean;
  progress: number;
  failure: string | null;
  /** Saves what `source` gives, and closes the screen. A second call meanwhile does nothing. */
  take(source: () => Promise<Capture | null | undefined>): Promise<void>;
  retry(): void;
}

/** A capture cannot be taken twice, so it is held, in a draft too, until it is saved or given up. */
export function useCaptureSaving(
  ownerId: string,
  type: MediaType,
  onSaved: (mediaId: string) => void,
): CaptureSaving {
  const project = useProject();
  const draft = useInterruptedDraft<{ held: Held | null }>();
  const [mediaId] = useState(() => draft?.recordId ?? project.newId());
  const [held, setHeld] = useState(draft?.values.held ?? null);
  const [taking, setTaking] = useState(false);
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<string | null>(null);
  const busy = useRef(false);
  const { dropDraft } = useDraft(
    mediaId,
    useMemo(() => ({ held }), [held]),
    true,
  );
  const leave = useLeaveGuard(held !== null || taking);

  async function save(capture: Held): Promise<void> {
    setHeld(capture);
    const file = await openCaptured(capture.uri);
    const fields = {
      ...blankMedia(ownerId, type, capture.capturedAt),
      widthPx: capture.width || null,
      heightPx: capture.height || null,
    };
    await saveMedia(project, mediaId, fields, file, setProgress);
    await dropDraft();
    notify.saved(`Saved ${type}`);
    leave();
    onSaved(mediaId);
    file.release();
  }

  const open = useRef(true);
  async function take(source: () => Promise<Capture | null | undefined>): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    setTaking(true);
    setFailure(null);
    try {
      const capture = await source();
      if (capture && open.current) await save({ capturedAt: new Date().toISOString(), ...capture });
    } catch (cause) {
      setFailure(`Not saved. ${failureText(cause)}`);
    } finally {
      busy.current = false;
      setTaking(false);
    }
  }

  const resume = useEffectEvent((picked: Capture | null) => {
    const interrupted = held ?? picked;
    if (interrupted) void take(async () => interrupted);
  });
  useEffect(() => {
    open.current = true;
    if (draft) void interruptedPick().then((picked) => resume(picked));
    return () => {
      open.current = false;
    };
  }, [draft]);

  return { held, taking, progress, failure, take, retry: () => void take(async () => held) };
}

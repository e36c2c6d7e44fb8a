import { useMemo } from 'react';

import type { MapTouch } from '@/device/map/mapViewProps';
import { useRecord } from '@/hooks/project/useProject';
import { useAppDispatch, useAppState } from '@/hooks/useAppState';
import { type MapDescription, NOTHING } from '@/mapping/description';
import type { ShapeDraft } from '@/mapping/layers/shapeDraft';
import { afterTap, draftMap, draftOf } from '@/mapping/layers/shapeEditing';
import { fieldsOf } from '@/records/register';
import { drawingKept } from '@/state/drawing';

import type { MapCamera } from '../projectMap/useMapCamera';
import type { ShownShapes } from './useShownShapes';

interface Drawing {
  draft: ShapeDraft | null;
  description: MapDescription;
  /** Edits the current shape, or starts editing the one that is tapped. */
  onTap: (touch: MapTouch) => void;
}

export function useDrawing(shapes: ShownShapes, camera: MapCamera): Drawing {
  const dispatch = useAppDispatch();
  const draft = useAppState((state) => state.drawing);
  const isNew = !useRecord('shape', draft?.shapeId);
  return {
    draft,
    description: useMemo(() => (draft ? draftMap(draft, isNew) : NOTHING), [draft, isNew]),
    onTap({ at }) {
      if (draft) {
        dispatch(drawingKept(afterTap(draft, isNew, camera.viewportNow(), at)));
        return;
      }
      const shape = shapes.under(at);
      if (shape) dispatch(drawingKept(draftOf(shape.id, fieldsOf(shape))));
    },
  };
}

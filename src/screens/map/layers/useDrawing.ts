import { useMemo } from 'react';

import type { MapTouch } from '@/device/map/mapViewProps';
import { useProject } from '@/hooks/project/useProject';
import { useAppDispatch, useAppState } from '@/hooks/useAppState';
import { type MapDescription, NOTHING } from '@/mapping/description';
import { inDrawingOrder } from '@/mapping/layers/layerDrawing';
import type { ShapeDraft } from '@/mapping/layers/shapeDraft';
import { afterTap, draftMap, draftOf, shapeAt } from '@/mapping/layers/shapeEditing';
import { fieldsOf } from '@/records/register';
import { drawingKept } from '@/state/drawing';

import type { MapCamera } from '../projectMap/useMapCamera';
import type { StackedLayer } from './useLayerStack';

interface Drawing {
  draft: ShapeDraft | null;
  description: MapDescription;
  /** Edits the current shape, or starts editing the one that is tapped. */
  onTap: (touch: MapTouch) => void;
}

export function useDrawing(stack: readonly StackedLayer[], camera: MapCamera): Drawing {
  const project = useProject();
  const dispatch = useAppDispatch();
  const draft = useAppState((state) => state.drawing);
  return {
    draft,
    description: useMemo(() => (draft ? draftMap(draft) : NOTHING), [draft]),
    onTap({ at }) {
      const viewport = camera.viewportNow();
      if (draft) {
        dispatch(drawingKept(afterTap(draft, !project.get('shape', draft.shapeId), viewport, at)));
        return;
      }
      const shapes = stack.flatMap(({ id, visible }) =>
        visible ? inDrawingOrder(project.childrenOf('shape', id)).reverse() : [],
      );
      const shape = shapeAt(shapes, viewport, at);
      if (shape) dispatch(drawingKept(draftOf(shape.id, fieldsOf(shape))));
    },
  };
}

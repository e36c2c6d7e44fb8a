import { useProject } from '@/hooks/project/useProject';
import { inDrawingOrder } from '@/mapping/layers/layerDrawing';
import { shapeAt } from '@/mapping/layers/shapePicking';
import type { XY } from '@/mapping/viewport';
import type { Stored } from '@/records/register';

import type { MapCamera } from '../projectMap/useMapCamera';
import type { StackedLayer } from './useLayerStack';

export interface ShownShapes {
  any: boolean;
  under: (at: XY) => Stored<'shape'> | undefined;
}

export function useShownShapes(stack: readonly StackedLayer[], camera: MapCamera): ShownShapes {
  const project = useProject();
  const byLayer = stack
    .filter(({ visible, opacity }) => visible && opacity > 0)
    .map(({ id }) => project.childrenOf('shape', id));
  return {
    any: byLayer.some((shapes) => shapes.length > 0),
    under(at) {
      const topmostFirst = byLayer.flatMap((shapes) => inDrawingOrder(shapes).reverse());
      return shapeAt(topmostFirst, camera.viewportNow(), at);
    },
  };
}

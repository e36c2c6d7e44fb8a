import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Sheet } from '@/components/controls/Sheet';
import { PickerField } from '@/components/form/PickerField';
import { useProject, useRecords } from '@/hooks/project/useProject';
import { useAppDispatch } from '@/hooks/useAppState';
import { PLAIN_STYLE } from '@/mapping/layers/shapes';
import type { Part } from '@/records/kinds/layer';
import { drawingKept } from '@/state/drawing';

export const PART_LABELS = { Point: 'Point', LineString: 'Line', Polygon: 'Polygon' } as const;
const NEW_LAYER = 'new';

export function DrawChooser({ onClose }: { onClose: () => void }): ReactElement {
  const project = useProject();
  const dispatch = useAppDispatch();
  const layers = useRecords('layer').filter(({ type }) => type !== 'spectral');
  const [chosen, choose] = useState(() => {
    const drawn = project.all('shape').filter(({ id, layerId }) => !id.startsWith(layerId));
    return drawn.sort((a, b) => b.createdAt.localeCompare(a.createdAt))[0]?.layerId ?? NEW_LAYER;
  });

  function begin(type: Part['type']): void {
    const layerId = chosen === NEW_LAYER ? project.newId() : chosen;
    const sequence = project
      .childrenOf('shape', layerId)
      .reduce((next, shape) => Math.max(next, shape.sequence + 1), 0);
    const fields = { ...PLAIN_STYLE, layerId, sequence, name: '', description: '', attributes: {} };
    dispatch(drawingKept({ shapeId: project.newId(), fields, parts: [{ type, paths: [[]] }], held: null }));
  }

  return (
    <Sheet visible modal={false} title="Draw" onClose={onClose}>
      <AppText variant="label" tone="label">
        Start a shape, or tap one on the map to edit it.
      </AppText>
      <PickerField
        label="Draw in"
        value={chosen}
        options={[
          { value: NEW_LAYER, label: 'A new layer' },
          ...layers.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        onChange={choose}
      />
      <ButtonRow>
        {(['Point', 'LineString', 'Polygon'] as const).map((type) => (
          <ActionButton key={type} label={PART_LABELS[type]} onPress={() => begin(type)} />
        ))}
      </ButtonRow>
    </Sheet>
  );
}

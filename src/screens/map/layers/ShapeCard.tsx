import { type ReactElement, useMemo } from 'react';

import { AppText } from '@/components/controls/AppText';
import { Detail } from '@/components/controls/Detail';
import { Sheet } from '@/components/controls/Sheet';
import { useRecord } from '@/hooks/project/useProject';
import { plainText } from '@/mapping/layers/plainText';
import type { ShapeFields } from '@/records/kinds/layer';

import { PART_LABELS } from './DrawChooser';

export function ShapeCard({ shape, onClose }: { shape: ShapeFields; onClose: () => void }): ReactElement {
  const layer = useRecord('layer', shape.layerId);
  const description = useMemo(() => plainText(shape.description), [shape]);
  const attributes = Object.entries(shape.attributes).filter(([, value]) => value !== '');
  return (
    <Sheet visible modal={false} title={shape.name || PART_LABELS[shape.parts[0].type]} onClose={onClose}>
      <AppText variant="label" tone="label">
        In {layer?.name}
      </AppText>
      {description !== '' && <AppText>{description}</AppText>}
      {attributes.map(([name, value]) => (
        <Detail key={name} label={name} value={value} />
      ))}
    </Sheet>
  );
}

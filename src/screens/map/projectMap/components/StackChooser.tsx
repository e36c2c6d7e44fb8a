import { type ReactElement, useMemo } from 'react';

import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { Sheet } from '@/components/controls/Sheet';
import { MarkerSymbol } from '@/components/records/MarkerSymbol';
import { RecordList } from '@/components/records/RecordList';
import { distinctName } from '@/geology/twins';
import { useProject } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import { inNameOrder } from '@/util/names';
import { counted } from '@/util/wording';
import type { Marker } from '@/visibility/view';

import { markerLine } from '../markerLine';

interface Props {
  markers: readonly Marker[];
  onChoose: (marker: Marker) => void;
  onClose: () => void;
}

export function StackChooser({ markers, onChoose, onClose }: Props): ReactElement {
  const project = useProject();
  const { lengthUnit } = useSettings();
  const rows = useMemo(() => inNameOrder(markers), [markers]);
  return (
    <Sheet
      visible
      modal={false}
      scroll={false}
      title={`${counted(rows.length, 'marker')} here`}
      onClose={onClose}
    >
      <RecordList
        items={rows}
        gap={0}
        keyOf={({ id }) => id}
        renderItem={(marker) => (
          <ChoiceRow
            label={distinctName(marker, project)}
            detail={markerLine(project, marker, lengthUnit)}
            leading={<MarkerSymbol styleId={marker.styleId} kind={marker.kind} />}
            onPress={() => onChoose(marker)}
          />
        )}
      />
    </Sheet>
  );
}

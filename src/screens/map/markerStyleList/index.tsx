import { type ReactElement, useMemo } from 'react';

import { AddButton } from '@/components/controls/AddButton';
import { Screen } from '@/components/controls/Screen';
import { StyleSymbol } from '@/components/records/MarkerSymbol';
import { RecordCard } from '@/components/records/RecordCard';
import { RecordList } from '@/components/records/RecordList';
import { styleUses } from '@/geology/markers/markerStyleForm';
import { useMarkerStyles } from '@/hooks/project/useMarkerStyles';
import { useProject, useRecords } from '@/hooks/project/useProject';
import type { ScreenProps } from '@/navigation/routes';
import { counted } from '@/util/wording';

export function MarkerStylesScreen({ navigation }: ScreenProps<'MarkerStyles'>): ReactElement {
  const project = useProject();
  const markerStyles = useMarkerStyles();
  const points = useRecords('point');
  const holes = useRecords('hole');
  const uses = useMemo(() => ({ points: styleUses(points), holes: styleUses(holes) }), [points, holes]);
  const edit = (styleId: string): void => navigation.navigate('MarkerStyleEditor', { styleId });

  return (
    <Screen title="Marker styles" onBack={navigation.goBack}>
      <RecordList
        items={markerStyles}
        keyOf={(style) => style.id}
        extraData={uses}
        renderItem={(style) => (
          <RecordCard
            title={style.name}
            leading={<StyleSymbol look={style} box={32} />}
            facts={[
              { icon: 'location-outline', text: counted(uses.points.get(style.id) ?? 0, 'point') },
              { icon: 'layers-outline', text: counted(uses.holes.get(style.id) ?? 0, 'drillhole') },
            ]}
            onPress={() => edit(style.id)}
          />
        )}
      />
      <AddButton label="New style" onPress={() => edit(project.newId())} />
    </Screen>
  );
}

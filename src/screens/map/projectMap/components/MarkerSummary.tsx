import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { StyleSymbol } from '@/components/records/MarkerSymbol';
import { useMarkerStyles } from '@/hooks/project/useMarkerStyles';
import { useProject } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import { useShownSet, useVisibility } from '@/hooks/visibility/useShownSet';
import { styleOrDefault } from '@/records/kinds/markerStyle';
import { valueColor } from '@/visibility/colouring/valueColor';
import { groupWithKey, valueLabel } from '@/visibility/groups';
import type { Marker } from '@/visibility/view';

import { markerLine } from '../markerLine';

/** A marker's colour on the map and what it stands for. Null while its style colours it. */
function useColoring({ id, kind }: Marker): { color: string; meaning: string } | null {
  const shownSet = useShownSet(kind);
  const group = groupWithKey(kind, useVisibility().view.drawing[kind].colorBy);
  const value =
    group && shownSet.mainValuesOf(group)[shownSet.markers.findIndex((marker) => marker.id === id)];
  if (!group || value === undefined) return null;
  const { source } = shownSet.reach;
  return {
    color: valueColor(group, value, source),
    meaning: `${group.title} on the map: ${valueLabel(group, value, source)}`,
  };
}

export function MarkerSummary({ marker }: { marker: Marker }): ReactElement {
  const project = useProject();
  const { lengthUnit } = useSettings();
  const style = styleOrDefault(useMarkerStyles(), marker.styleId, marker.kind);
  const coloring = useColoring(marker);
  return (
    <View style={styles.summary}>
      <StyleSymbol look={{ ...style, color: coloring?.color ?? style.color }} />
      <View style={styles.lines}>
        <AppText numberOfLines={3}>{markerLine(project, marker, lengthUnit)}</AppText>
        {coloring && (
          <AppText variant="label" tone="label">
            {coloring.meaning}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  lines: { flex: 1 },
});

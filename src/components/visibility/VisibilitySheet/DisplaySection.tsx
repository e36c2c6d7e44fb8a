import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { size } from '@/assets/theme';
import { Chip } from '@/components/controls/Chip';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Segmented } from '@/components/form/Segmented';
import { useChangeVisibility, useVisibility } from '@/hooks/visibility/useShownSet';
import { GROUPS } from '@/visibility/groups';
import { type Drawing, LABEL_CHOICES, type MarkerKind, TRACE_COLORINGS } from '@/visibility/view';

const LABEL_NAMES: Record<Drawing['label'], string> = {
  off: 'Off',
  id: 'ID',
  lithology: 'Lithology',
  depth: 'Depth',
  rqd: 'RQD',
};

const TRACE_COLORING_NAMES: Record<Drawing['traceColorBy'], string> = {
  style: 'Marker',
  lithology: 'Lithology',
  rqdClass: 'RQD class',
};

const ORIENTATION_NAMES: Record<MarkerKind, string> = {
  point: 'Strike and dip symbols',
  hole: 'Hole traces',
};

export function DisplaySection({ kind }: { kind: MarkerKind }): ReactElement {
  const drawing = useVisibility().view.drawing[kind];
  const change = useChangeVisibility();
  const set = (patch: Partial<Drawing>): void => change({ type: 'drawing', kind, patch });
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <FieldFrame label="Colour by">
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
          {[null, ...GROUPS[kind].filter(({ key }) => key !== 'style')].map((group) => (
            <Chip
              key={group?.key ?? ''}
              label={group?.title ?? 'Marker style'}
              accessibleName={`Colour by ${group?.title ?? 'Marker style'}`}
              selected={drawing.colorBy === (group?.key ?? null)}
              onPress={() => change({ type: 'colorBy', kind, group })}
            />
          ))}
        </ScrollView>
      </FieldFrame>
      {kind === 'hole' && (
        <Segmented<Drawing['traceColorBy']>
          label="Colour traces by"
          options={TRACE_COLORINGS.map((value) => ({ value, label: TRACE_COLORING_NAMES[value] }))}
          value={drawing.traceColorBy}
          onChange={(traceColorBy) => set({ traceColorBy })}
        />
      )}
      <Segmented<Drawing['label']>
        label="Labels"
        options={LABEL_CHOICES[kind].map((value) => ({ value, label: LABEL_NAMES[value] }))}
        value={drawing.label}
        onChange={(label) => set({ label })}
      />
      <SwitchRow
        label={ORIENTATION_NAMES[kind]}
        value={drawing.orientation}
        onChange={(orientation) => set({ orientation })}
      />
      <SwitchRow
        label="Ghosts"
        detail="Draw hidden records faintly"
        value={drawing.ghosts}
        onChange={(ghosts) => set({ ghosts })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: size.gap, paddingVertical: 8, gap: 8 },
  chips: { gap: 6 },
});

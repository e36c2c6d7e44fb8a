import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { size } from '@/assets/theme';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { Segmented } from '@/components/form/Segmented';
import { useChangeVisibility, useVisibility } from '@/hooks/visibility/useShownSet';
import { type Drawing, LABEL_CHOICES, type MarkerKind } from '@/visibility/view';

const LABEL_NAMES: Record<Drawing['label'], string> = {
  off: 'Off',
  id: 'ID',
  lithology: 'Lithology',
  depth: 'Depth',
  rqd: 'RQD',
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

const styles = StyleSheet.create({ content: { paddingHorizontal: size.gap, paddingVertical: 8, gap: 4 } });

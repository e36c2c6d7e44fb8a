import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { Icon, type IconName } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { type Interval, intervalLengthM, isDeeper } from '@/geology/intervals/intervals';
import { SHORTEST_VIEW_M, type ViewMove } from '@/geology/stripLog/stripView';

const ZOOM_STEP = 2.5;
/** Of the view, so that a step keeps a little of the last one in sight. */
const PAGE_STEP = 0.8;

interface Props {
  view: Interval;
  endM: number;
  onMove: (move: ViewMove) => void;
  onLegend: () => void;
}

/** All that dragging and pinching do, for hands in gloves. */
export function StripControls({ view, endM, onMove, onLegend }: Props): ReactElement {
  const lengthM = intervalLengthM(view);
  const [above, below] = [isDeeper(view.fromM, 0), isDeeper(endM, view.toM)];
  const steps: [icon: IconName, label: string, possible: boolean, move: ViewMove][] = [
    ['scan-outline', 'Whole hole', above || below, { zoom: 0 }],
    ['chevron-up', 'Up the hole', above, { shift: -PAGE_STEP }],
    ['chevron-down', 'Down the hole', below, { shift: PAGE_STEP }],
    ['remove', 'Zoom out', above || below, { zoom: 1 / ZOOM_STEP }],
    ['add', 'Zoom in', isDeeper(lengthM, SHORTEST_VIEW_M), { zoom: ZOOM_STEP }],
  ];
  return (
    <View style={styles.row}>
      <Tappable aria-label="Legend" onPress={onLegend} style={styles.button}>
        <Icon name="information-circle-outline" size={26} />
      </Tappable>
      {steps.map(([icon, label, possible, move]) => (
        <Tappable
          key={label}
          repeatable
          aria-label={label}
          disabled={!possible}
          onPress={() => onMove(move)}
          style={styles.button}
        >
          <Icon name={icon} size={26} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 4, paddingBottom: 8, flexDirection: 'row', gap: 4 },
  button: {
    flex: 1,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.radius,
    backgroundColor: palette.sheet,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { inkOn } from '@/assets/inks';
import { fonts, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { useChangeVisibility } from '@/hooks/visibility/useShownSet';
import type { Legend, LegendEntry } from '@/visibility/colouring/legend';

const KIND_NAMES = { point: 'Points', hole: 'Holes' };

interface HeadingProps {
  legend: Legend;
  onOpen: (legend: Legend) => void;
}

export function LegendHeading({ legend, onOpen }: HeadingProps): ReactElement {
  const { group, kinds } = legend;
  return (
    <Tappable
      aria-label={`${group.title} of ${kinds.map((kind) => `${kind}s`).join(' and ')}`}
      onPress={() => onOpen(legend)}
      style={styles.cell}
    >
      <AppText variant="meta" tone="accent" numberOfLines={kinds.length} style={styles.strong}>
        {group.title}
      </AppText>
      {kinds.length === 1 && (
        <AppText variant="meta" tone="label" numberOfLines={1}>
          {KIND_NAMES[kinds[0]]}
        </AppText>
      )}
    </Tappable>
  );
}

/** As on a geological map: a box of the colour that bears the code, over the name. It is as wide off as on. */
export function LegendKey({ legend, entry }: { legend: Legend; entry: LegendEntry }): ReactElement {
  const change = useChangeVisibility();
  const { group, kinds } = legend;
  const { value, color, label, shortLabel, on } = entry;
  const meaning = label.slice(shortLabel.length).trim();
  const kind = kinds.length === 1 ? kinds[0] : undefined;
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => change({ type: 'value', kind, group, value, on: !on })}
      style={[styles.cell, !!meaning && styles.coded]}
    >
      <View testID="swatch" style={[styles.box, { borderColor: color }, on && { backgroundColor: color }]}>
        {!!meaning && (
          <AppText
            variant="meta"
            numberOfLines={1}
            style={[styles.strong, { color: inkOn(color), opacity: on ? 1 : 0 }]}
          >
            {shortLabel}
          </AppText>
        )}
        {!on && (
          <View style={styles.eye}>
            <Icon name="eye-off" size={14} tone="warning" />
          </View>
        )}
      </View>
      <AppText variant="meta" tone={on ? 'sheetText' : 'hint'} numberOfLines={1} style={!on && styles.off}>
        {meaning || shortLabel}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minWidth: size.smallControl,
    maxWidth: 104,
    height: size.smallControl,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Its code tells a key apart, so a long name may be cut.
  coded: { maxWidth: 72 },
  box: {
    alignSelf: 'stretch',
    minHeight: 20,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    borderWidth: 1.5,
  },
  eye: { position: 'absolute' },
  strong: { fontFamily: fonts.semibold },
  off: { textDecorationLine: 'line-through' },
});

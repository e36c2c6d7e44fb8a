import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { fonts, mapColors, palette, size } from '@/assets/theme';
import { AppText, MaxTextScale } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { useChangeVisibility } from '@/hooks/visibility/useShownSet';
import type { Legend, LegendEntry } from '@/visibility/colouring/legend';

import { BUTTONS_HEIGHT } from './MapButtons';

/** On a small phone a part of the next column shows, which tells that the legend scrolls. */
const CELL_WIDTH = 78;
const MOST_CELLS_IN_ONE_ROW = 4;
const LEAST_MAP_FOR_TWO_ROWS = 480;
const ABOVE_BUTTONS = 8;
const SWATCH = 14;
const KIND_NAMES = { point: 'Points', hole: 'Holes' };

/** A legend's heading is a cell with no entry. */
interface Cell {
  legend: Legend;
  entry?: LegendEntry;
}

export function legendRows(legends: readonly Legend[], mapHeight: number): number {
  if (legends.length === 0) return 0;
  const cells = legends.reduce((sum, { entries }) => sum + 1 + entries.length, 0);
  return cells > MOST_CELLS_IN_ONE_ROW && mapHeight >= LEAST_MAP_FOR_TWO_ROWS ? 2 : 1;
}

/** How much of the map's foot the buttons and the legend take. */
export function footHeight(rows: number): number {
  return BUTTONS_HEIGHT + (rows && ABOVE_BUTTONS + rows * size.smallControl);
}

function columnsOf(legend: Legend, rows: number): Cell[][] {
  const cells: Cell[] = [{ legend }, ...legend.entries.map((entry) => ({ legend, entry }))];
  return Array.from({ length: Math.ceil(cells.length / rows) }, (_, column) =>
    cells.slice(column * rows, (column + 1) * rows),
  );
}

interface Props {
  legends: readonly Legend[];
  rows: number;
  onOpen: (legend: Legend) => void;
}

/** A tap on a value hides or shows it. A tap on the heading opens the group's full rows. */
export function MapLegend({ legends, rows, onOpen }: Props): ReactElement {
  // A second legend starts a row of its own, so that it is not scrolled out of sight.
  const strips = rows > 1 && legends.length > 1 ? [legends.slice(0, 1), legends.slice(1)] : [legends];
  const columnsByStrip = strips.map((some) =>
    some.flatMap((legend) => columnsOf(legend, rows / strips.length)),
  );
  const width = Math.max(...columnsByStrip.map(({ length }) => length)) * CELL_WIDTH + 6;
  const drawColumn = ({ item }: { item: Cell[] }): ReactElement => (
    <View>
      {item.map(({ legend, entry }) =>
        entry ? (
          <Entry key={`=${entry.value}`} legend={legend} entry={entry} />
        ) : (
          <Heading key="" legend={legend} onOpen={onOpen} />
        ),
      )}
    </View>
  );
  return (
    <MaxTextScale value={1.15}>
      <View style={styles.place}>
        <View role="group" aria-label="Legend" style={[styles.plate, { width }]}>
          {columnsByStrip.map((columns, strip) => (
            <FlatList
              key={strip}
              horizontal
              showsHorizontalScrollIndicator={false}
              data={columns}
              keyExtractor={([{ legend, entry }]) => `${legend.group.key} ${entry?.value}`}
              renderItem={drawColumn}
            />
          ))}
        </View>
      </View>
    </MaxTextScale>
  );
}

function Heading({ legend, onOpen }: Pick<Props, 'onOpen'> & { legend: Legend }): ReactElement {
  const { group, kinds } = legend;
  return (
    <Tappable
      aria-label={`${group.title} of ${kinds.map((kind) => `${kind}s`).join(' and ')}`}
      onPress={() => onOpen(legend)}
      style={styles.cell}
    >
      <View style={styles.words}>
        <AppText variant="meta" tone="accent" numberOfLines={1} style={styles.strong}>
          {group.title}
        </AppText>
        <AppText variant="meta" tone="label" numberOfLines={1}>
          {kinds.length > 1 ? 'All markers' : KIND_NAMES[kinds[0]]}
        </AppText>
      </View>
    </Tappable>
  );
}

function Entry({ legend: { group, kinds }, entry }: Required<Cell>): ReactElement {
  const change = useChangeVisibility();
  const { value, color, label, shortLabel, on } = entry;
  const meaning = label.slice(shortLabel.length).trim();
  const kind = kinds.length === 1 ? kinds[0] : undefined;
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => change({ type: 'value', kind, group, value, on: !on })}
      style={styles.cell}
    >
      <View style={styles.words}>
        <View style={styles.line}>
          {on ? (
            <View testID="swatch" style={[styles.swatch, { backgroundColor: color }]} />
          ) : (
            <Icon name="eye-off" size={SWATCH} tone="warning" />
          )}
          <AppText
            variant="meta"
            tone={on ? 'text' : 'label'}
            numberOfLines={meaning ? 1 : 2}
            style={[styles.strong, styles.words, !on && styles.off]}
          >
            {shortLabel}
          </AppText>
        </View>
        {!!meaning && (
          <AppText variant="meta" tone="label" numberOfLines={1}>
            {meaning}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: size.gap,
    right: size.gap,
    bottom: BUTTONS_HEIGHT + ABOVE_BUTTONS,
    pointerEvents: 'box-none',
  },
  plate: {
    maxWidth: '100%',
    paddingLeft: 4,
    overflow: 'hidden',
    borderRadius: size.radius,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: mapColors.casing,
  },
  cell: {
    width: CELL_WIDTH,
    height: size.smallControl,
    paddingLeft: 6,
    flexDirection: 'row',
    alignItems: 'center',
  },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: SWATCH, height: SWATCH, borderRadius: 4 },
  strong: { fontFamily: fonts.semibold },
  off: { textDecorationLine: 'line-through' },
});

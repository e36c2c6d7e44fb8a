import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { mapColors, palette, size } from '@/assets/theme';
import { MaxTextScale } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import type { Legend, LegendEntry } from '@/visibility/colouring/legend';

import { LegendHeading, LegendKey } from './LegendKey';
import { BUTTONS_HEIGHT } from './MapButtons';

/** A heading and the five RQD classes. */
const MOST_CELLS_IN_ONE_ROW = 6;
const LEAST_MAP_FOR_TWO_ROWS = 480;
const ABOVE_BUTTONS = 8;
const PADDING = 3;
const ARROW = 16;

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
  return BUTTONS_HEIGHT + (rows && ABOVE_BUTTONS + PADDING + rows * size.smallControl);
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
  return (
    <MaxTextScale value={1.15}>
      <View style={styles.place}>
        <View role="group" aria-label="Legend" style={styles.plate}>
          {strips.map((some, strip) => (
            <Strip key={strip} legends={some} rows={rows / strips.length} onOpen={onOpen} />
          ))}
        </View>
      </View>
    </MaxTextScale>
  );
}

/** Scrolls sideways, with an arrow while there is more to the right. */
function Strip({ legends, rows, onOpen }: Props): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrolled, setScrolled] = useState(0);
  return (
    <View>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={(across) => setContentWidth(across)}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.x)}
        scrollEventThrottle={100}
        data={legends.flatMap((legend) => columnsOf(legend, rows))}
        keyExtractor={([{ legend, entry }]) => `${legend.group.key} ${entry?.value}`}
        renderItem={({ item }) => (
          <View>
            {item.map(({ legend, entry }) =>
              entry ? (
                <LegendKey key={`=${entry.value}`} legend={legend} entry={entry} />
              ) : (
                <LegendHeading key="" legend={legend} onOpen={onOpen} />
              ),
            )}
          </View>
        )}
      />
      {contentWidth - scrolled - width > ARROW && (
        <View testID="more" style={styles.more}>
          <Icon name="chevron-forward" size={ARROW} tone="accent" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: size.gap,
    right: size.gap,
    bottom: BUTTONS_HEIGHT + ABOVE_BUTTONS,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  plate: {
    maxWidth: '100%',
    paddingTop: PADDING,
    paddingHorizontal: PADDING,
    overflow: 'hidden',
    borderRadius: size.radius,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: mapColors.casing,
  },
  more: {
    position: 'absolute',
    top: 0,
    right: -PADDING,
    bottom: 0,
    justifyContent: 'center',
    backgroundColor: mapColors.casing,
    pointerEvents: 'none',
  },
});

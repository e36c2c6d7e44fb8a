import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { palette, rqdColors } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { RQD_CLASS_LABELS, RQD_CLASSES, type RqdClass } from '@/geology/intervals/runs/recovery';
import { lengthLabel, lengthText, type LengthUnit } from '@/util/units';

const HEIGHT = 96;
const SPACING = 4;

interface Props {
  metresByClass: Record<RqdClass, number>;
  unit: LengthUnit;
}

export function RqdClassChart({ metresByClass, unit }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const title = `${unit === 'm' ? 'Metres' : 'Feet'} by RQD class`;
  const spoken = RQD_CLASSES.map(
    (key) => `${RQD_CLASS_LABELS[key]} ${lengthLabel(metresByClass[key], unit)}`,
  );
  const bars = RQD_CLASSES.map((key) => ({ value: metresByClass[key], frontColor: rqdColors[key] }));
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${spoken.join(', ')}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <AppText variant="label" tone="label" style={styles.title}>
        {title}
      </AppText>
      {width > 0 && (
        <BarChart
          data={bars}
          width={width}
          height={HEIGHT}
          maxValue={Math.max(...bars.map(({ value }) => value))}
          barWidth={width / bars.length - SPACING}
          spacing={SPACING}
          initialSpacing={SPACING / 2}
          endSpacing={0}
          barBorderTopLeftRadius={4}
          barBorderTopRightRadius={4}
          xAxisColor={palette.outline}
          xAxisLabelsHeight={0}
          yAxisThickness={0}
          yAxisLabelWidth={0}
          hideYAxisText
          hideRules
          disableScroll
          disablePress
        />
      )}
      {/* The chart's own labels cannot follow the user's text size, or sit over a bar of no height. */}
      <View style={styles.legend}>
        {RQD_CLASSES.map((key) => (
          <View key={key} style={styles.entry}>
            <AppText variant="label">{lengthText(metresByClass[key], unit)}</AppText>
            <AppText variant="meta" tone="label" style={styles.name}>
              {RQD_CLASS_LABELS[key]}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: 6 },
  legend: { flexDirection: 'row' },
  entry: { flex: 1, alignItems: 'center' },
  name: { textAlign: 'center' },
});

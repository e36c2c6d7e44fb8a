import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { Tappable } from '@/components/controls/Tappable';
import { FieldFrame } from '@/components/form/FieldFrame';
import { StyleSymbol } from '@/components/records/MarkerSymbol';
import type { MarkerShape } from '@/records/kinds/markerStyle';

interface Swatch {
  name: string;
  shape: MarkerShape;
  color: string;
  chosen: boolean;
}

interface Props {
  label: string;
  swatches: readonly Swatch[];
  perRow: number;
  onPick: (swatch: Swatch) => void;
}

/** One of several symbols, each drawn as it would look. */
export function Swatches({ label, swatches, perRow, onPick }: Props): ReactElement {
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {swatches.map((swatch) => (
          <Tappable
            key={swatch.name}
            role="radio"
            aria-label={swatch.name}
            aria-checked={swatch.chosen}
            onPress={() => onPick(swatch)}
            style={[
              styles.swatch,
              { width: `${Math.floor(1000 / perRow) / 10}%` },
              swatch.chosen && styles.chosen,
            ]}
          >
            <StyleSymbol look={{ ...swatch, sizePx: 28 }} box={32} />
          </Tappable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: size.radius,
    backgroundColor: palette.card,
  },
  swatch: {
    height: size.control - 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.radius - 3,
    borderWidth: 2,
    borderColor: palette.card,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.screen },
});

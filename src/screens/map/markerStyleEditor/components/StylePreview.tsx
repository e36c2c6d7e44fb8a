import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { previewGrounds, size } from '@/assets/theme';
import { StyleSymbol } from '@/components/records/MarkerSymbol';
import type { MarkerStyleFields } from '@/records/kinds/markerStyle';

/** The marker at its true size, over the colours that imagery tends to have. */
export function StylePreview({ look }: { look: MarkerStyleFields }): ReactElement {
  return (
    <View
      role="img"
      aria-label={`Preview: ${look.shape}, ${look.color}, size ${look.sizePx}`}
      style={styles.strip}
    >
      {previewGrounds.map((backgroundColor) => (
        <View key={backgroundColor} style={[styles.ground, { backgroundColor }]}>
          <StyleSymbol look={look} box={size.control} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', overflow: 'hidden', borderRadius: size.radius },
  ground: { flex: 1, alignItems: 'center' },
});

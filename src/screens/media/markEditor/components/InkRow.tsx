import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { inkColors, palette, size } from '@/assets/theme';
import { Icon } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { casingOf } from '@/components/media/MarkedPicture/Lettering';

export function InkRow({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.row}>
      {Object.entries(inkColors).map(([name, color]) => (
        <Tappable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={color === value}
          style={[styles.ink, { backgroundColor: color }]}
          onPress={() => onChange(color)}
        >
          {color === value && <Icon name="checkmark" color={casingOf(color)} />}
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  ink: {
    flex: 1,
    height: size.smallControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.radius,
    borderWidth: 1,
    borderColor: palette.label,
  },
});

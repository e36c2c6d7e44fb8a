import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon, type IconName } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';

interface Props {
  icon: IconName;
  /** One word, for what it adds. */
  label: string;
  /** How many there are already. */
  count?: number;
  onPress: () => void;
}

/** An icon over a word: one of a row of buttons that each add something. */
export function TileButton({ icon, label, count = 0, onPress }: Props): ReactElement {
  return (
    <Tappable aria-label={`Add ${label.toLowerCase()}`} style={styles.tile} onPress={onPress}>
      <View style={styles.top}>
        <Icon name={icon} />
        {count > 0 && (
          <AppText variant="strong" maxFontSizeMultiplier={1.1}>
            {count}
          </AppText>
        )}
      </View>
      <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: size.radius,
    backgroundColor: palette.sheet,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});

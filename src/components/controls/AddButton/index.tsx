import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { palette, size } from '@/assets/theme';
import { Icon } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';

/** The floating add button. Make it the last child of a Screen that does not scroll. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name="add" size={32} tone="onAccent" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: size.gutter,
    bottom: 16,
    width: size.control,
    height: size.control,
    borderRadius: size.control / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accent,
    boxShadow: `0 2px 10px ${palette.scrim}`,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { KEEPS_FOCUS, type Keypad, KEYPAD_BAR_HEIGHT } from '@/components/controls/Screen/fieldFocus';
import { Tappable } from '@/components/controls/Tappable';

export function KeypadBar({ keypad, onNext }: { keypad: Keypad; onNext: () => void }): ReactElement {
  return (
    <View role="toolbar" aria-label="Keypad" style={styles.bar} {...KEEPS_FOCUS}>
      {keypad.onMinus && (
        <Tappable aria-label="Minus" tabIndex={-1} repeatable onPress={keypad.onMinus} style={styles.key}>
          <Icon name="remove" />
        </Tappable>
      )}
      {keypad.onPlus && (
        <Tappable aria-label="Plus" tabIndex={-1} repeatable onPress={keypad.onPlus} style={styles.key}>
          <Icon name="add" />
        </Tappable>
      )}
      <Tappable aria-label="Next" tabIndex={-1} repeatable onPress={onNext} style={[styles.key, styles.next]}>
        <AppText variant="strong">Next</AppText>
        <Icon name="arrow-forward" size={18} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  // It floats over space that the form reserves, so nothing moves when it appears or hides.
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: KEYPAD_BAR_HEIGHT,
    paddingHorizontal: size.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: size.gap,
    backgroundColor: palette.bar,
  },
  key: {
    minWidth: 76,
    height: size.smallControl,
    borderRadius: size.radius,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    backgroundColor: palette.card,
  },
  next: { marginLeft: 'auto', minWidth: 120 },
});

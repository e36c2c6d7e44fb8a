import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/assets/theme';
import { shielded } from '@/components/controls/DoubleTapShield';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  /** It stays in its place and is meant to be tapped in quick succession, as a key or a zoom button is. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A button with no look of its own, which fades while it is pressed. A double tap presses it once. */
export function Tappable({ style, onPress, repeatable, ...pressable }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressable}
      onPress={onPress && (repeatable ? () => onPress() : shielded(onPress))}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        pressable.disabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}

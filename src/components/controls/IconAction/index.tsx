import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { palette, size, type Tone } from '@/assets/theme';
import { Icon, type IconName } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** On a disc, as the back arrow is. */
  filled?: boolean;
  disabled?: boolean;
  repeatable?: boolean;
}

export function IconAction({
  icon,
  label,
  onPress,
  tone,
  filled,
  disabled,
  repeatable,
}: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      repeatable={repeatable}
      disabled={disabled}
      hitSlop={2}
      style={[styles.action, filled && styles.filled]}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: size.smallControl,
    height: size.smallControl,
    borderRadius: size.smallControl / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: palette.card },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon, type IconName } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';

interface Props {
  label: string;
  /** A fuller name for screen readers. */
  accessibleName?: string;
  icon?: IconName;
  disabled?: boolean;
  repeatable?: boolean;
  onPress: () => void;
}

/** A text-only button, for where there is no room for a full one. */
export function WordAction({
  label,
  accessibleName = label,
  icon,
  disabled,
  repeatable,
  onPress,
}: Props): ReactElement {
  return (
    <Tappable
      aria-label={accessibleName}
      disabled={disabled}
      repeatable={repeatable}
      onPress={onPress}
      style={styles.action}
    >
      {icon && <Icon name={icon} size={18} tone="accent" />}
      <AppText
        variant="strong"
        tone="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.word}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: size.smallControl,
    minWidth: size.control,
    flexShrink: 1,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  word: { flexShrink: 1 },
});

import { type ReactElement, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Raised } from '@/components/controls/AppTheme/raised';
import { Icon, type IconName } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';

interface Props {
  label: string;
  onPress: () => void;
  kind?: 'primary' | 'secondary' | 'destructive';
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
}

export function ActionButton({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  busy,
}: Props): ReactElement {
  const secondary = useContext(Raised) ? palette.cardMuted : palette.sheet;
  const backgroundColor = { primary: palette.accent, secondary, destructive: palette.destructive }[kind];
  const tone = kind === 'primary' ? 'onAccent' : 'text';
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      {busy ? (
        <ActivityIndicator size={18} color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <AppText variant="strong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    borderRadius: size.radius,
    paddingHorizontal: size.gap,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon, type IconName } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';

interface Props {
  label: string;
  onPress: () => void;
  /** If set, the chip is a checkbox. Otherwise it is a button. */
  selected?: boolean;
  icon?: IconName;
  /** A symbol of our own, in place of an icon. */
  leading?: ReactNode;
  /** A fuller name for screen readers. */
  accessibleName?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  leading,
  accessibleName = label,
}: Props): ReactElement {
  const shownIcon = selected ? 'checkmark' : icon;
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibleName}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      {shownIcon && <Icon name={shownIcon} size={16} tone={selected ? 'accent' : 'label'} />}
      {leading}
      <AppText variant="label" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.smallControl,
    minWidth: size.control,
    maxWidth: '100%',
    paddingHorizontal: size.gap,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: size.smallControl / 2,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.accent },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

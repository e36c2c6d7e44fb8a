import { type ReactElement, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { DISABLED_OPACITY, RIPPLE, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { shielded } from '@/components/controls/DoubleTapShield';

export interface ChoiceRowProps {
  label: string;
  /** A second, muted line. */
  detail?: string;
  leading?: ReactNode;
  disabled?: boolean;
}

interface Props extends ChoiceRowProps {
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  checked?: boolean | 'mixed';
  trailing?: ReactNode;
  onPress: () => void;
}

/** A full-width row that is one control: the base of check, switch and picker rows. */
export function ChoiceRow({
  label,
  detail,
  leading,
  trailing,
  role = 'button',
  checked,
  disabled,
  onPress,
}: Props): ReactElement {
  const detailId = useId();
  return (
    <TouchableRipple
      role={role}
      aria-label={label}
      aria-checked={checked}
      // Phones read the hint, and browsers the description.
      aria-describedby={detailId}
      accessibilityHint={detail}
      disabled={disabled}
      rippleColor={RIPPLE}
      onPress={shielded(onPress)}
    >
      <View style={[styles.row, disabled && { opacity: DISABLED_OPACITY }]}>
        {leading}
        <View style={styles.text}>
          <AppText>{label}</AppText>
          {!!detail && (
            <AppText id={detailId} variant="meta" tone="label">
              {detail}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: size.gap,
  },
  text: { flex: 1, gap: 2 },
});

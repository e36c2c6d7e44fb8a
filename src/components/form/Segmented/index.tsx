import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Tappable } from '@/components/controls/Tappable';
import { FieldFrame, type FieldNotes } from '@/components/form/FieldFrame';

interface Props<T> extends FieldNotes {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  options: readonly { value: T; label: string }[];
  value: T | null;
  onChange: (value: T) => void;
}

/** One of two to four choices, all in sight. */
export function Segmented<T>({
  label,
  hideLabel,
  options,
  value,
  onChange,
  ...notes
}: Props<T>): ReactElement {
  return (
    <FieldFrame label={hideLabel ? undefined : label} {...notes}>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Tappable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[styles.segment, chosen && styles.chosen]}
            >
              <AppText
                variant="label"
                tone={chosen ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  track: {
    minHeight: size.control,
    padding: 4,
    flexDirection: 'row',
    borderRadius: size.radius,
    backgroundColor: palette.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.smallControl,
    paddingHorizontal: 6,
    justifyContent: 'center',
    borderRadius: size.radius - 3,
  },
  chosen: { backgroundColor: palette.accent },
  label: { textAlign: 'center' },
});

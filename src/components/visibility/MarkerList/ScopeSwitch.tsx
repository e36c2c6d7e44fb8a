import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Tappable } from '@/components/controls/Tappable';

const SCOPES = ['All', 'Shown', 'Hidden'] as const;
export type Scope = (typeof SCOPES)[number];

/** Which rows are listed. It sits on the same line as the count, to save height. */
export function ScopeSwitch({
  value,
  onChange,
}: {
  value: Scope;
  onChange: (scope: Scope) => void;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label="Rows to list" style={styles.row}>
      {SCOPES.map((scope) => (
        <Tappable
          key={scope}
          role="radio"
          aria-label={scope}
          aria-checked={scope === value}
          onPress={() => onChange(scope)}
          style={styles.target}
        >
          <View style={[styles.pill, scope === value && styles.chosen]}>
            <AppText variant="label" tone={scope === value ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.2}>
              {scope}
            </AppText>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  target: { minHeight: size.smallControl + 8, justifyContent: 'center' },
  pill: {
    minWidth: size.smallControl + 4,
    paddingHorizontal: 10,
    paddingVertical: 9,
    alignItems: 'center',
    borderRadius: size.dialogRadius,
    backgroundColor: palette.card,
  },
  chosen: { backgroundColor: palette.accent },
});

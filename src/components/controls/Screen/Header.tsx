import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { IconAction } from '@/components/controls/IconAction';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  onMenu?: () => void;
  /** IconActions, drawn before the menu. */
  actions?: ReactNode;
  /** With three actions, the title has only half the width. */
  crowded?: boolean;
}

export function Header({ title, subtitle, onBack, onMenu, actions, crowded }: HeaderProps): ReactElement {
  // IDs differ at their ends, so a long one is set smaller, on two lines, before any of it is cut.
  const longestLarge = crowded ? 9 : 20;
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <View style={styles.slot}>
          {onBack && <IconAction filled icon="arrow-back" label="Back" onPress={onBack} />}
        </View>
      </View>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={title.length > longestLarge ? 'cardTitle' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={styles.centred}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="meta"
            tone="label"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.centred}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[styles.side, styles.end]}>
        {actions}
        {!actions && !onMenu && <View style={styles.slot} />}
        {onMenu && <IconAction icon="menu" label="Menu" onPress={onMenu} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: 16, flexDirection: 'row', alignItems: 'center', gap: 8 },
  side: { flexGrow: 1, flexBasis: 'auto', flexDirection: 'row' },
  slot: { width: size.smallControl },
  end: { justifyContent: 'flex-end' },
  centred: { textAlign: 'center' },
  titles: { flexShrink: 1, alignItems: 'center' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon, type IconName } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';

interface Props {
  icon: IconName;
  word: string;
  /** A fuller name for screen readers. */
  name?: string;
  /** If set, it is a switch. */
  checked?: boolean;
  disabled?: boolean;
  repeatable?: boolean;
  onPress: () => void;
}

/** An icon over its word, so that several fit side by side. */
export function SheetTool({ icon, word, name = word, checked, ...press }: Props): ReactElement {
  return (
    <Tappable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={name}
      aria-checked={checked}
      {...press}
      style={[styles.tool, checked && styles.checked]}
    >
      <Icon name={icon} size={20} tone={checked ? 'onAccent' : 'accent'} />
      <AppText
        variant="meta"
        tone={checked ? 'onAccent' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {word}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tool: {
    minWidth: size.smallControl + 8,
    minHeight: size.smallControl,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.radius,
  },
  checked: { backgroundColor: palette.accent },
});

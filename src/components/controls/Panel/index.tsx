import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';

interface Props {
  title: string;
  /** Stays in sight while the panel is folded. */
  summary?: string;
  initiallyOpen?: boolean;
  children: ReactNode;
}

export function Panel({ title, summary, initiallyOpen = false, children }: Props): ReactElement {
  const [open, setOpen] = useState(initiallyOpen);
  return (
    <View style={styles.panel}>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="cardTitle">{title}</AppText>
          {!!summary && (
            <AppText variant="meta" tone="label">
              {summary}
            </AppText>
          )}
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={20} tone="label" />
      </Tappable>
      {open && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: size.radius,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.cardMuted,
  },
  header: {
    minHeight: size.control,
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
  },
  titles: { flex: 1, gap: 2 },
  content: { padding: 16, paddingTop: 0, gap: size.gap },
});

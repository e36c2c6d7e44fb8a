import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon, type IconName } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import type { NoticeAction } from '@/state/notify';

const LOOKS = {
  info: { icon: 'information-circle', tone: 'secondAccent' },
  warning: { icon: 'warning', tone: 'warning' },
  error: { icon: 'alert-circle', tone: 'error' },
} as const;

interface Props {
  message: string;
  kind?: keyof typeof LOOKS;
  icon?: IconName;
  action?: NoticeAction;
}

export function Banner({ message, kind = 'info', icon, action }: Props): ReactElement {
  const look = LOOKS[kind];
  return (
    <View
      role={kind === 'info' ? undefined : 'alert'}
      style={[styles.banner, { borderColor: palette[look.tone] }]}
    >
      <View style={styles.message}>
        <Icon name={icon ?? look.icon} size={20} tone={look.tone} />
        <AppText variant="label" style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && (
        <Tappable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="strong" tone="accent">
            {action.label}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: size.radius, borderWidth: 1, backgroundColor: palette.cardMuted },
  message: { padding: size.gap, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1, lineHeight: 18 },
  action: {
    minHeight: size.smallControl,
    marginTop: -10,
    paddingHorizontal: 16,
    alignSelf: 'flex-end',
    justifyContent: 'center',
  },
});

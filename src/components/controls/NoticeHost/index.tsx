import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { palette, size, type Tone } from '@/assets/theme';
import { AppText, MaxTextScale } from '@/components/controls/AppText';
import { Icon, type IconName } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import type { NoticeAction, NoticeKind } from '@/state/notify';

const LOOKS: Record<NoticeKind, { icon: IconName; tone: Tone }> = {
  saved: { icon: 'checkmark-circle', tone: 'accent' },
  failed: { icon: 'alert-circle', tone: 'error' },
  info: { icon: 'information-circle', tone: 'secondAccent' },
};

function renderNotice({
  type,
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastConfigParams<{ action?: NoticeAction }>): ReactElement | null {
  if (!isVisible) return null;
  const { icon, tone } = LOOKS[type as NoticeKind];
  return (
    <MaxTextScale value={1.2}>
      <View role="status" style={[styles.notice, { borderColor: palette[tone] }]}>
        <View style={styles.message}>
          <Icon name={icon} size={20} tone={tone} />
          <AppText variant="label" style={styles.text}>
            {text1}
          </AppText>
        </View>
        {action && (
          <Tappable
            style={styles.action}
            onPress={() => {
              hide();
              action.onPress();
            }}
          >
            <AppText variant="strong" tone="accent">
              {action.label}
            </AppText>
          </Tappable>
        )}
      </View>
    </MaxTextScale>
  );
}

// The library draws its "success" type, hidden, until the first notice.
const CONFIG: ToastConfig = {
  success: () => null,
  saved: renderNotice,
  failed: renderNotice,
  info: renderNotice,
};

/** Notices lie over the title, the one place that nobody taps, and let touches through. Mount it last. */
export function NoticeHost(): ReactElement {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + 5} swipeable={false} />;
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'stretch',
    minHeight: 50,
    marginHorizontal: size.smallControl + size.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: size.radius,
    borderWidth: 1,
    backgroundColor: palette.bar,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, padding: 8, flexDirection: 'row', alignItems: 'center', gap: 6, pointerEvents: 'none' },
  text: { flex: 1 },
  action: {
    minHeight: size.smallControl,
    minWidth: size.smallControl,
    paddingRight: 10,
    justifyContent: 'center',
  },
});

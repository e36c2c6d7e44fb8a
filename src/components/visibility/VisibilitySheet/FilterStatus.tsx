import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon, type IconName } from '@/components/controls/Icon';
import { WordAction } from '@/components/controls/WordAction';
import { retryGps } from '@/device/sensors/location';
import { useGps } from '@/hooks/sensors/useGps';
import { useAppState } from '@/hooks/useAppState';
import { type ShownSet, usesDistance } from '@/visibility/shownSet';

const WAITING = {
  searching: 'The distance filter is waiting for a GPS fix',
  unavailable: 'The distance filter is waiting. Is location on?',
  denied: 'The distance filter is waiting. Allow location in the phone’s settings.',
};

/** Says why filters that are set hide nothing, whichever section is open. */
export function FilterStatus({ shownSet: { choices } }: { shownSet: ShownSet }): ReactElement | null {
  const hasFix = useAppState((state) => state.here !== null);
  if (choices.filtersPaused)
    return <Strip icon="pause-circle" message="Filters are paused, and hide nothing" />;
  return usesDistance(choices) && !hasFix ? <WaitingForFix /> : null;
}

function WaitingForFix(): ReactElement {
  const { problem } = useGps();
  return (
    <Strip icon="locate" message={WAITING[problem ?? 'searching']}>
      {problem && <WordAction label="Try again" onPress={retryGps} />}
    </Strip>
  );
}

function Strip({
  icon,
  message,
  children,
}: {
  icon: IconName;
  message: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.strip}>
      <Icon name={icon} size={18} tone="warning" />
      <AppText variant="label" aria-live="polite" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingLeft: 16,
    paddingRight: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    backgroundColor: palette.cardMuted,
  },
  message: { flex: 1, paddingVertical: 6 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon, type IconName } from '@/components/controls/Icon';
import { WordAction } from '@/components/controls/WordAction';
import { retryGps } from '@/device/sensors/location';
import { useGps } from '@/hooks/sensors/useGps';
import { useAppState } from '@/hooks/useAppState';
import { useSettings } from '@/hooks/useSettings';
import { useChangeVisibility } from '@/hooks/visibility/useShownSet';
import type { Group } from '@/visibility/groups';
import { type ShownSet, usesDistance } from '@/visibility/shownSet';
import { reachText, rockToOffer } from '@/visibility/wording';

const WAITING = {
  searching: 'The distance filter is waiting for a GPS fix',
  unavailable: 'The distance filter is waiting. Is location on?',
  denied: 'The distance filter is waiting. Allow location in the phone’s settings.',
};

interface Props {
  shownSet: ShownSet;
  /** The depth window's own fields are in sight. */
  inFilters: boolean;
  openGroup: Group | null;
}

/** Says what the counts depend on that the open section does not show: the one that matters most. */
export function FilterStatus({ shownSet, inFilters, openGroup }: Props): ReactElement | null {
  const { choices, kind } = shownSet;
  const hasFix = useAppState((state) => state.here !== null);
  const change = useChangeVisibility();
  const where = reachText(shownSet, useSettings().lengthUnit);
  const rock = rockToOffer(shownSet, openGroup);
  if (choices.filtersPaused)
    return <Strip icon="pause-circle" message="Filters are paused, and hide nothing" />;
  if (usesDistance(choices) && !hasFix) return <WaitingForFix />;
  if (rock)
    return (
      <Strip
        icon="swap-vertical"
        message={`Looking in any rock${where ? ` ${where}` : ''}, not just ${rock}`}
      >
        <WordAction
          label="Just there"
          accessibleName={`Look only in ${rock}`}
          onPress={() => change({ type: 'filters', kind, patch: { inChosenRock: true } })}
        />
      </Strip>
    );
  if (where && (!inFilters || shownSet.reach.chosenRock))
    return (
      <Strip icon="swap-vertical" message={`Looking only ${where}`}>
        <WordAction
          label={shownSet.reach.chosenRock ? 'Any rock' : 'Any depth'}
          onPress={() =>
            change({
              type: 'filters',
              kind,
              patch: { [shownSet.reach.chosenRock ? 'inChosenRock' : 'depthWindowM']: undefined },
            })
          }
        />
      </Strip>
    );
  if (!choices.ownFieldsOnly) return null;
  return (
    <Strip icon="time" message="This older view ignores work logged under a record">
      <WordAction label="Count it" onPress={() => change({ type: 'todaysRules', kind })} />
    </Strip>
  );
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

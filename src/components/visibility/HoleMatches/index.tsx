import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { useSettings } from '@/hooks/useSettings';
import { useShownSet } from '@/hooks/visibility/useShownSet';
import { countText } from '@/util/wording';
import { matchesIn, matchLabel } from '@/visibility/holeMatches';

const LISTED_AT_A_TIME = 5;

interface Props {
  holeId: string;
  /** What its list is being searched for. */
  query?: string;
  /** Joins it to the foot of a list's card. */
  underCard?: boolean;
}

/** Where a shown hole has what the view asks for. A tap on a match opens the log there. */
export function HoleMatches({ holeId, query, underCard }: Props): ReactElement | null {
  const navigation = useNavigation();
  const shownSet = useShownSet('hole');
  const { lengthUnit } = useSettings();
  const matches = useMemo(
    () => matchesIn(holeId, shownSet, lengthUnit, query),
    [holeId, shownSet, lengthUnit, query],
  );
  const [listed, setListed] = useState(1);
  if (matches.length === 0) return null;

  const more = matches.length - listed;
  return (
    <View style={[styles.box, underCard && styles.underCard]}>
      {matches.slice(0, listed).map((match, place) => {
        const label = matchLabel(match, lengthUnit);
        const { fromM, toM } = match;
        const beforeMore = more > 0 && place === listed - 1;
        return (
          <View key={label} style={styles.row}>
            <Tappable
              role="link"
              aria-label={label}
              accessibilityHint="Opens the log there"
              onPress={() => navigation.navigate('HoleLog', { holeId, depths: { fromM, toM } })}
              style={styles.match}
            >
              <Icon name="arrow-forward-circle" size={18} tone="accent" />
              <AppText variant="label" numberOfLines={3} style={styles.label}>
                {beforeMore ? `${label}, ` : label}
              </AppText>
            </Tappable>
            {beforeMore && (
              <Tappable onPress={() => setListed(listed + LISTED_AT_A_TIME)} style={styles.more}>
                <AppText variant="label" tone="accent">
                  and {countText(more)} more
                </AppText>
              </Tappable>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: size.radius, backgroundColor: palette.cardMuted },
  // It starts behind the card, to fill the card's round corners.
  underCard: {
    zIndex: -1,
    marginTop: -size.radius,
    paddingTop: size.radius,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  row: { flexDirection: 'row' },
  match: {
    flex: 1,
    minHeight: size.smallControl,
    paddingLeft: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  label: { flex: 1, paddingVertical: 4 },
  more: { paddingLeft: 6, paddingRight: 14, justifyContent: 'center' },
});

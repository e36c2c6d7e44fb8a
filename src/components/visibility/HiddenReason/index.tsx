import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { useSettings } from '@/hooks/useSettings';
import { useShownSet } from '@/hooks/visibility/useShownSet';
import { useUndoableVisibility } from '@/hooks/visibility/useUndoableVisibility';
import { reasonLine } from '@/visibility/outcome';
import type { Marker } from '@/visibility/view';

interface Props {
  marker: Marker;
  style?: StyleProp<ViewStyle>;
}

/** Says why a record is hidden and offers to reveal it, or says that it shows only because it is pinned. */
export function HiddenReason({ marker: { id, kind, name }, style }: Props): ReactElement | null {
  const shownSet = useShownSet(kind);
  const { lengthUnit } = useSettings();
  const change = useUndoableVisibility();
  const reason = reasonLine(shownSet, id, lengthUnit);
  if (!reason) return null;
  const pinned = shownSet.isShown(id);
  return (
    <View style={[styles.strip, style]}>
      <Icon name={pinned ? 'pin' : 'eye-off-outline'} size={16} tone={pinned ? 'secondAccent' : 'warning'} />
      <AppText variant="meta" tone="sheetText" style={styles.text}>
        {reason}
      </AppText>
      {!pinned && (
        <Tappable
          aria-label={`Reveal ${name}`}
          onPress={() => change({ type: 'show', kind, ids: [id] })}
          style={styles.action}
        >
          <AppText variant="label" tone="accent">
            Reveal
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: size.smallControl,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: size.radius,
    backgroundColor: palette.cardMuted,
  },
  text: { flex: 1, paddingVertical: 6 },
  action: { alignSelf: 'stretch', marginRight: -14, paddingHorizontal: 14, justifyContent: 'center' },
});

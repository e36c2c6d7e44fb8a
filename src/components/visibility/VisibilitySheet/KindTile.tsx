import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText, MaxTextScale } from '@/components/controls/AppText';
import { SwitchTrack } from '@/components/controls/SwitchTrack';
import { Tappable } from '@/components/controls/Tappable';
import { useChangeVisibility, useShownSet } from '@/hooks/visibility/useShownSet';
import { MARKER_KIND_LABELS, type MarkerKind } from '@/visibility/view';
import { shareText } from '@/visibility/wording';

interface Props {
  kind: MarkerKind;
  chosen: boolean;
  onChoose: () => void;
}

/** A folder tab for one kind, with its master switch. */
export function KindTile({ kind, chosen, onChoose }: Props): ReactElement {
  const shownSet = useShownSet(kind);
  const change = useChangeVisibility();
  const label = MARKER_KIND_LABELS[kind];
  const { on } = shownSet.choices;
  return (
    <MaxTextScale value={1.1}>
      <View style={[styles.tile, chosen && styles.chosen]}>
        <Tappable
          role="radio"
          aria-label={`${label}, ${shareText(shownSet)}`}
          aria-checked={chosen}
          onPress={onChoose}
          style={styles.name}
        >
          <AppText variant={chosen ? 'strong' : 'body'} tone={chosen ? 'text' : 'label'} numberOfLines={1}>
            {label}
          </AppText>
          <AppText variant="label" tone={shownSet.shownCount < shownSet.total ? 'warning' : 'label'}>
            {shareText(shownSet)}
          </AppText>
        </Tappable>
        <Tappable
          role="switch"
          aria-label={label}
          aria-checked={on}
          onPress={() => change({ type: 'master', kind, on: !on })}
          style={styles.master}
        >
          <SwitchTrack on={on} />
        </Tappable>
      </View>
    </MaxTextScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: size.control,
    flexDirection: 'row',
    borderTopLeftRadius: size.dialogRadius,
    borderTopRightRadius: size.dialogRadius,
  },
  chosen: { backgroundColor: palette.sheet },
  name: { flex: 1, paddingLeft: 14, justifyContent: 'center' },
  master: { paddingRight: 10, justifyContent: 'center' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { IconAction } from '@/components/controls/IconAction';
import { Tappable } from '@/components/controls/Tappable';
import { useShownSet } from '@/hooks/visibility/useShownSet';
import { useUndoableVisibility } from '@/hooks/visibility/useUndoableVisibility';
import type { Marker } from '@/visibility/view';

interface Props {
  marker: Marker;
  /** For a row: as tall as the row, and saying "Show" while the record is hidden. */
  captioned?: boolean;
}

/** A record's show/hide button. The eye is open exactly when the record is shown on the map. */
export function EyeAction({ marker: { id, kind, name }, captioned }: Props): ReactElement {
  const shown = useShownSet(kind).isShown(id);
  const change = useUndoableVisibility();
  const icon = shown ? 'eye' : 'eye-off-outline';
  const label = `${shown ? 'Hide' : 'Show'} ${name}`;
  const toggle = (): void => change({ type: shown ? 'hide' : 'show', kind, ids: [id] });

  if (!captioned) return <IconAction icon={icon} label={label} onPress={toggle} />;
  return (
    <Tappable aria-label={label} onPress={toggle} style={styles.column}>
      <Icon name={icon} size={24} tone={shown ? 'sheetText' : 'hint'} />
      {!shown && (
        <AppText variant="label" tone="accent" maxFontSizeMultiplier={1.2}>
          Show
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  column: {
    width: size.smallControl + 4,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

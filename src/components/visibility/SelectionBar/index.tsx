import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Raised } from '@/components/controls/AppTheme/raised';
import { Icon } from '@/components/controls/Icon';
import { IconAction } from '@/components/controls/IconAction';
import { Tappable } from '@/components/controls/Tappable';
import { useBackButton } from '@/hooks/useBackButton';
import { useUndoableVisibility } from '@/hooks/visibility/useUndoableVisibility';
import { countText } from '@/util/wording';
import type { MarkerKind } from '@/visibility/view';

const ACTIONS = [
  { type: 'hide', label: 'Hide', icon: 'eye-off-outline' },
  { type: 'show', label: 'Show', icon: 'eye' },
  { type: 'onlyThese', label: 'Only these', icon: 'scan' },
  { type: 'invert', label: 'Invert', icon: 'contrast' },
] as const;

interface Props {
  ids: readonly string[];
  /** Without it the ids may be of both kinds, and "Only these" hides the rest of both. */
  kind?: MarkerKind;
  /** After an action, or on cancelling. */
  onDone: () => void;
  /** A control beside the count, such as "Select all". */
  children?: ReactNode;
}

/** What can be done to the selected records. It is rendered in place, as wide as its parent. */
export function SelectionBar({ ids, kind, onDone, children }: Props): ReactElement {
  const change = useUndoableVisibility();
  useBackButton(onDone);

  return (
    <View role="toolbar" aria-label="Selection" style={styles.bar}>
      <Raised value>
        <View style={styles.row}>
          <IconAction icon="close" label="Cancel selection" onPress={onDone} />
          <AppText variant="strong" aria-live="polite" style={styles.count}>
            {`${countText(ids.length)} selected`}
          </AppText>
          {children}
        </View>
        <View style={styles.row}>
          {ACTIONS.map(({ type, label, icon }) => (
            <Tappable
              key={type}
              aria-label={label}
              disabled={ids.length === 0}
              onPress={() => {
                change({ type, kind, ids });
                onDone();
              }}
              style={styles.action}
            >
              <Icon name={icon} size={20} />
              <AppText variant="label" style={styles.label}>
                {label}
              </AppText>
            </Tappable>
          ))}
        </View>
      </Raised>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: size.gap,
    paddingTop: 4,
    paddingBottom: 10,
    gap: 4,
    borderTopLeftRadius: size.dialogRadius,
    borderTopRightRadius: size.dialogRadius,
    backgroundColor: palette.sheet,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  count: { flex: 1 },
  action: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: size.radius,
    backgroundColor: palette.cardMuted,
  },
  label: { textAlign: 'center' },
});

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { Sheet } from '@/components/controls/Sheet';
import { Tappable } from '@/components/controls/Tappable';
import { SavedViewRow } from '@/components/visibility/SavedViewRow';
import { usePreparedLogs } from '@/hooks/visibility/usePreparedLogs';
import { useChangeVisibility, useVisibility } from '@/hooks/visibility/useShownSet';
import { inNameOrder } from '@/util/names';
import { savedViewInUse } from '@/visibility/actions';

/** Shows the saved view in use, and switches to another. Hidden until a view is saved. */
export function SavedViewSwitcher(): ReactElement | null {
  const visibility = useVisibility();
  const change = useChangeVisibility();
  const [open, setOpen] = useState(false);
  usePreparedLogs(open ? 'hole' : null);
  if (visibility.savedViews.length === 0) return null;

  const inUse = savedViewInUse(visibility);
  const state = inUse ? `: ${inUse.name}${inUse.moved ? ', changed' : ''}` : '';
  return (
    <>
      <Tappable aria-label={`Saved views${state}`} onPress={() => setOpen(true)} style={styles.pill}>
        <Icon name={inUse ? 'bookmark' : 'bookmark-outline'} size={16} tone={inUse ? 'accent' : 'text'} />
        <View style={styles.name}>
          <AppText variant="label" numberOfLines={1}>
            {inUse?.name ?? 'Views'}
          </AppText>
          {inUse?.moved && (
            <AppText variant="meta" tone="warning" numberOfLines={1}>
              Changed
            </AppText>
          )}
        </View>
      </Tappable>
      <Sheet visible={open} title="Saved views" onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label="Saved views">
          {inNameOrder(visibility.savedViews).map((saved) => (
            <SavedViewRow
              key={saved.id}
              saved={saved}
              inUse={inUse}
              onPress={() => {
                change({ type: 'useView', id: saved.id });
                setOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: size.smallControl + 2,
    maxWidth: 200,
    flexShrink: 1,
    alignSelf: 'flex-start',
    paddingHorizontal: size.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: size.dialogRadius,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.bar,
  },
  name: { flexShrink: 1 },
});

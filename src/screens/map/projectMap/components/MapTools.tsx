import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { Sheet } from '@/components/controls/Sheet';
import { Tappable } from '@/components/controls/Tappable';

import { type MapAction, MapButton } from './MapButtons';

/** The button that opens all that is not needed at every station. */
export function MapTools({ tools }: { tools: readonly MapAction[] }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <MapButton icon="grid" label="Tools" onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Map tools" onClose={() => setOpen(false)}>
        <View style={styles.grid}>
          {tools.map(({ icon, label, onPress }) => (
            <Tappable
              key={label}
              aria-label={label}
              onPress={() => {
                setOpen(false);
                onPress();
              }}
              style={styles.tool}
            >
              <Icon name={icon} tone="accent" />
              <AppText style={styles.label}>{label}</AppText>
            </Tappable>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tool: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: size.control,
    paddingHorizontal: size.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: size.radius,
    backgroundColor: palette.card,
  },
  label: { flex: 1 },
});

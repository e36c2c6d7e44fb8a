import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AddButton } from '@/components/controls/AddButton';
import { AppText, MaxTextScale } from '@/components/controls/AppText';
import { Icon, type IconName } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { useAppNavigation } from '@/navigation/routes';

const BOTTOM = 16;
/** From the foot of the map to the top of the buttons. */
export const BUTTONS_HEIGHT = BOTTOM + size.control;

export interface MapAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function MapButton({ icon, label, onPress }: MapAction): ReactElement {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={22} />
      <AppText variant="meta" numberOfLines={1}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** One row beside the add button, so it takes the same room on any screen. */
export function MapButtons({ children }: { children: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <View style={styles.row}>
        <View style={styles.bar}>
          <MaxTextScale value={1.2}>{children}</MaxTextScale>
        </View>
      </View>
      <AddButton label="New point here" onPress={() => navigation.navigate('PointEditor', {})} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: size.gap,
    right: size.gutter + size.control + size.gap,
    bottom: BOTTOM,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 300,
    height: size.control,
    paddingHorizontal: 8,
    flexDirection: 'row',
    borderRadius: size.control / 2,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.bar,
  },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AddButton } from '@/components/controls/AddButton';
import { Icon, type IconName } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { useAppNavigation } from '@/navigation/routes';

const SIDE = 48;

export function MapButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Tappable aria-label={label} onPress={() => onPress()} hitSlop={4} style={styles.button}>
      <Icon name={icon} size={24} />
    </Tappable>
  );
}

/** View buttons are stacked above the add button, within thumb reach. Tools are on the opposite edge. */
export function MapButtons({ children, tools }: { children: ReactNode; tools: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <View style={styles.column}>{children}</View>
      <View style={[styles.column, styles.tools]}>{tools}</View>
      <AddButton label="New point here" onPress={() => navigation.navigate('PointEditor', {})} />
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 140,
    left: 0,
    right: size.gutter + (size.control - SIDE) / 2,
    bottom: 16 + size.control + size.gap,
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: 8,
    pointerEvents: 'box-none',
  },
  tools: { left: size.gap, bottom: 16 + (size.control - SIDE) / 2, flexWrap: 'wrap' },
  button: {
    width: SIDE,
    height: SIDE,
    borderRadius: SIDE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.bar,
  },
});

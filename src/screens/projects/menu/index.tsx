import { CardStyleInterpolators, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { shielded } from '@/components/controls/DoubleTapShield';
import { Icon, type IconName } from '@/components/controls/Icon';
import { IconAction } from '@/components/controls/IconAction';
import { Tappable } from '@/components/controls/Tappable';
import { systemLabel } from '@/coordinates/system';
import { useProjectSettings } from '@/hooks/project/useProject';
import { useWorkspace } from '@/hooks/project/useWorkspace';
import { MENU_ITEMS } from '@/navigation/menuItems';
import type { ScreenProps } from '@/navigation/routes';

/** Slides in from the right, over the project. */
export const MENU_OPTIONS: StackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'slide_from_right',
  cardOverlayEnabled: true,
  cardStyleInterpolator: (layout) => ({
    cardStyle: CardStyleInterpolators.forHorizontalIOS(layout).cardStyle,
    overlayStyle: {
      opacity: layout.current.progress.interpolate({ inputRange: [0, 1], outputRange: [0, 0.5] }),
    },
  }),
};

export function MenuScreen({ navigation }: ScreenProps<'Menu'>): ReactElement {
  const insets = useSafeAreaInsets();
  const workspace = useWorkspace();
  const settings = useProjectSettings();
  return (
    <View style={styles.stage}>
      <Pressable aria-hidden tabIndex={-1} style={styles.fill} onPress={shielded(navigation.goBack)} />
      <View role="menu" style={[styles.panel, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.heading}>
          <View style={styles.fill}>
            <AppText variant="section" numberOfLines={2}>
              {settings.name}
            </AppText>
            <AppText variant="meta" tone="label">
              {systemLabel(settings)}
            </AppText>
          </View>
          <IconAction icon="close" label="Close menu" onPress={navigation.goBack} />
        </View>
        <ScrollView contentContainerStyle={styles.rows}>
          <MenuRow active icon="home-outline" label="Project home" onPress={navigation.goBack} />
          {MENU_ITEMS.map(({ route, label, icon }) => (
            <MenuRow key={route} icon={icon} label={label} onPress={() => navigation.replace(route)} />
          ))}
          <MenuRow icon="folder-open-outline" label="All projects" onPress={() => workspace.leave()} />
        </ScrollView>
      </View>
    </View>
  );
}

interface RowProps {
  icon: IconName;
  label: string;
  active?: boolean;
  onPress: () => void;
}

function MenuRow({ icon, label, active, onPress }: RowProps): ReactElement {
  const tone = active ? 'onAccent' : 'text';
  return (
    <Tappable
      role="menuitem"
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.row, active && styles.active]}
    >
      <Icon name={icon} size={22} tone={tone} />
      <AppText variant="cardTitle" tone={tone} style={styles.fill}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, flexDirection: 'row' },
  panel: { width: '80%', maxWidth: 360, backgroundColor: palette.screen },
  heading: { flexDirection: 'row', alignItems: 'center', padding: size.gutter, paddingRight: size.gap },
  rows: { paddingHorizontal: size.gap },
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: size.gap,
    paddingHorizontal: size.gap,
    borderRadius: size.radius,
  },
  active: { backgroundColor: palette.accent },
});

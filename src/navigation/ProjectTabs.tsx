import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fonts, palette } from '@/assets/theme';
import { Icon, type IconName } from '@/components/controls/Icon';
import { useWorkspace } from '@/hooks/project/useWorkspace';
import { useBackButton } from '@/hooks/useBackButton';
import { HolesScreen } from '@/screens/holes/holeList';
import { MapScreen } from '@/screens/map/projectMap';
import { MediaScreen } from '@/screens/media/mediaList';
import { PointsScreen } from '@/screens/points/pointList';
import { ReferencesScreen } from '@/screens/references/collectionList';
import { SamplesScreen } from '@/screens/samples/sampleList';

import type { TabRoutes } from './routes';

interface ProjectTab {
  name: keyof TabRoutes;
  /** Short enough for six tabs at 360 wide. */
  label: string;
  icon: IconName;
  activeIcon: IconName;
  component: ComponentType;
}

const TABS: ProjectTab[] = [
  { name: 'Map', label: 'Map', icon: 'map-outline', activeIcon: 'map', component: MapScreen },
  {
    name: 'Points',
    label: 'Points',
    icon: 'location-outline',
    activeIcon: 'location',
    component: PointsScreen,
  },
  {
    name: 'Drillholes',
    label: 'Holes',
    icon: 'layers-outline',
    activeIcon: 'layers',
    component: HolesScreen,
  },
  {
    name: 'Samples',
    label: 'Samples',
    icon: 'pricetag-outline',
    activeIcon: 'pricetag',
    component: SamplesScreen,
  },
  {
    name: 'References',
    label: 'Refs',
    icon: 'albums-outline',
    activeIcon: 'albums',
    component: ReferencesScreen,
  },
  { name: 'Media', label: 'Media', icon: 'images-outline', activeIcon: 'images', component: MediaScreen },
];

const BAR_HEIGHT = 64;
const Tabs = createBottomTabNavigator<TabRoutes>();

export function ProjectTabs(): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const workspace = useWorkspace();
  useBackButton(() => void workspace.leave());
  return (
    <Tabs.Navigator
      // Logging needs no token and no location prompt, so a project opens on its points.
      initialRouteName="Points"
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.label,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: fonts.medium, fontSize: width < 340 ? 10 : 11, lineHeight: 16 },
        tabBarItemStyle: { paddingTop: 4 },
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom, borderTopWidth: 0 },
      }}
    >
      {TABS.map(({ name, label, icon, activeIcon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarLabel: label,
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? activeIcon : icon} size={24} tone={focused ? 'accent' : 'label'} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

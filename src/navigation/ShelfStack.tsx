import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { navigationTheme } from '@/components/AppTheme';
import { ManualScreen } from '@/screens/manual';
import { ProjectEditorScreen } from '@/screens/projectEditor';
import { ProjectsScreen } from '@/screens/projects';
import { TutorialScreen } from '@/screens/tutorial';

import type { ShelfRoutes } from './routes';
import { FIXED_DOCUMENT_TITLE, STACK_OPTIONS } from './stackOptions';

const Stack = createStackNavigator<ShelfRoutes>();

export function ShelfStack(): ReactElement {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={FIXED_DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} />
        <Stack.Screen name="Manual" component={ManualScreen} />
        <Stack.Screen name="Tutorial" component={TutorialScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

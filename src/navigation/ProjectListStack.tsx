import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { navigationTheme } from '@/components/controls/AppTheme';
import { ManualScreen } from '@/screens/help/manual';
import { TutorialScreen } from '@/screens/help/tutorial';
import { ProjectEditorScreen } from '@/screens/projects/projectEditor';
import { ProjectsScreen } from '@/screens/projects/projectList';

import type { ProjectListRoutes } from './routes';
import { FIXED_DOCUMENT_TITLE, STACK_OPTIONS } from './stackOptions';

const Stack = createStackNavigator<ProjectListRoutes>();

export function ProjectListStack(): ReactElement {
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

import type { StackNavigationOptions } from '@react-navigation/stack';

import { keepLayoutOptions } from '@/device/screen/coveredScreens';

import type { Routes, ScreenProps } from './routes';
import { STACK_OPTIONS } from './stackOptions';

export function projectStackOptions({
  navigation,
  route,
}: ScreenProps<keyof Routes>): StackNavigationOptions {
  const { routes } = navigation.getState();
  const above = routes.slice(routes.findIndex(({ key }) => key === route.key) + 1);
  // The menu leaves the screen under it in sight.
  return { ...STACK_OPTIONS, ...keepLayoutOptions(above.some(({ name }) => name !== 'Menu')) };
}

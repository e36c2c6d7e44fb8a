import type { StackNavigationOptions } from '@react-navigation/stack';

/** A phone keeps the layout of a covered screen by itself. */
export function keepLayoutOptions(_covered: boolean): StackNavigationOptions {
  return {};
}

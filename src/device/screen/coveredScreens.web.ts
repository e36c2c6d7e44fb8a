import type { StackNavigationOptions } from '@react-navigation/stack';
import type { ViewStyle } from 'react-native';

/**
 * In a browser the stack hides a covered screen with `display: none`. A virtualised list then measures
 * its rows as zero high, and draws all ten thousand. This hides the screen and keeps its layout.
 */
export function keepLayoutOptions(covered: boolean): StackNavigationOptions {
  const cardStyle = { flex: 1, visibility: covered ? 'hidden' : 'visible' } as ViewStyle;
  return { detachPreviousScreen: false, cardStyle };
}

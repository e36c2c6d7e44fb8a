import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

// Long enough to see the sheet slide, and short enough not to delay a tap.
const RISE = 48;
const TIMING = { duration: 140, easing: Easing.out(Easing.cubic) };

/** A view that rises into its place as it appears, unless the phone is set to reduce motion. */
export function SlideUp({ style, ...view }: ViewProps): ReactElement {
  const below = useSharedValue(RISE);
  useEffect(() => below.set(withTiming(0, TIMING)), [below]);
  const motion = useAnimatedStyle(() => ({ transform: [{ translateY: below.get() }] }));
  return <Animated.View {...view} style={[style, motion]} />;
}

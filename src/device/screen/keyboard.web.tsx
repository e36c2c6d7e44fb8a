// A browser makes room for its keyboard, and scrolls to the field that has the cursor, by itself.
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type ViewProps, type ViewStyle } from 'react-native';

import type { FieldScrollViewProps } from './keyboardProps';

export const KeyboardProvider = ({ children }: { children: ReactNode }): ReactNode => children;

export function KeyboardAvoidingView({ style, children }: ViewProps): ReactElement {
  return <View style={style}>{children}</View>;
}

export function FieldScrollView({
  footerHeight: _,
  clearance,
  ...scroll
}: FieldScrollViewProps): ReactElement {
  return <ScrollView {...scroll} style={{ scrollPaddingBottom: clearance } as ViewStyle} />;
}

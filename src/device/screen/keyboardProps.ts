import type { Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

export interface FieldScrollViewProps extends ScrollViewProps {
  ref: Ref<ScrollView>;
  /** Of what stands between this view and the keyboard. */
  footerHeight: number;
  /** How far above this view's lower edge the field with the cursor stays. */
  clearance: number;
}

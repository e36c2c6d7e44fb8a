import type { StackNavigationOptions } from '@react-navigation/stack';

/** Screens draw their own header. Without `flex`, a browser would scroll the whole page. */
export const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

export const FIXED_DOCUMENT_TITLE = { enabled: false };

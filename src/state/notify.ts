import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

export type NoticeKind = 'saved' | 'failed' | 'info';

const GLANCE_MS = 2500;
const READ_MS = 7000;

let offersAction = false;

function show(kind: NoticeKind, text: string, action?: NoticeAction): void {
  const visibilityTime = kind === 'saved' && !action ? GLANCE_MS : READ_MS;
  offersAction = !!action;
  // Stops the last notice's timer, which could otherwise hide this one before it is drawn.
  Toast.hide();
  Toast.show({ type: kind, text1: text, props: { action }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(text);
}

export const notify = {
  saved: (text: string, action?: NoticeAction): void => show('saved', text, action),
  failed: (text: string): void => show('failed', text),
  info: (text: string, action?: NoticeAction): void => show('info', text, action),
  /** Takes away a notice that has an action, and leaves any other. */
  withdrawAction(): void {
    if (offersAction) Toast.hide();
  },
};

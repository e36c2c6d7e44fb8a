// A gloved finger often lands twice. By then a dialog, the next row or another screen may lie under it,
// so for a moment after a tap, the spot is covered. A cover also protects the map and text fields.
import { type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { KEEPS_FOCUS } from '@/components/controls/Screen/fieldFocus';
import { holdBackgroundWork } from '@/util/background';
import { Listeners } from '@/util/listeners';

const COVER_MS = 400;
const SIDE = 52;

let spot: { left: number; top: number } | null = null;
const listeners = new Listeners();

function cover(next: typeof spot): void {
  spot = next;
  listeners.tell();
}

/** A control's `onPress`, after which a second tap in the same place does nothing. */
export function shielded(
  onPress: () => void,
): (event?: { nativeEvent: { pageX: number; pageY: number } }) => void {
  return (event) => {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    // A keyboard or a screen reader presses with no place.
    if (pageX && pageY) cover({ left: pageX - SIDE / 2, top: pageY - SIDE / 2 });
    holdBackgroundWork();
    onPress();
  };
}

/** The app's last child, so that it lies over everything. */
export function DoubleTapShield(): ReactElement | null {
  const covered = useSyncExternalStore(listeners.subscribe, () => spot);
  // Timed from the drawing of what the tap brought up, which may be slow.
  useEffect(() => {
    if (!covered) return;
    const timer = setTimeout(() => cover(null), COVER_MS);
    return () => clearTimeout(timer);
  }, [covered]);
  return (
    covered && (
      <Pressable
        aria-hidden
        tabIndex={-1}
        android_disableSound
        style={[styles.cover, covered]}
        {...KEEPS_FOCUS}
      />
    )
  );
}

const styles = StyleSheet.create({
  // Android's gesture handler looks through a view that has no background.
  cover: { position: 'absolute', width: SIDE, height: SIDE, backgroundColor: 'rgba(0, 0, 0, 0.004)' },
});

// Work that nobody waits for gives way to the user.
import type { Slicing } from './progress';

const HOLD_MS = 500;

let heldUntilMs = 0;

/** Call at each tap. A save waits on the disk many times, and background work would lengthen each of those waits. */
export function holdBackgroundWork(): void {
  heldUntilMs = Date.now() + HOLD_MS;
}

function later(resume: () => void): void {
  const unlessHeld = (): unknown =>
    Date.now() < heldUntilMs ? setTimeout(later, HOLD_MS, resume) : resume();
  // Node and Safari have no idle callback.
  if (typeof requestIdleCallback === 'undefined') setTimeout(unlessHeld, 0);
  else requestIdleCallback(unlessHeld);
}

export const IN_BACKGROUND: Slicing = { sliceMs: 8, later };

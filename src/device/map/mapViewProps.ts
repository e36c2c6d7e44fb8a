import type { Ref } from 'react';

import { mapColors } from '@/assets/theme';
import type { LatLon } from '@/coordinates/position';
import type { MapDescription } from '@/mapping/description';
import type { Camera, CameraGoal, XY } from '@/mapping/viewport';

export interface MapTouch {
  place: LatLon;
  at: XY;
}

export interface MapHandle {
  /** Rotates the map so that this direction is up. Rotation by gesture is off. */
  turnTo(bearingDeg: number): void;
}

/** The map is never tilted, so mapping/viewport.ts converts between places and the screen from the camera alone. */
export interface MapViewProps {
  description: MapDescription;
  /** The camera starts here, and moves to each new object. In between it is the user's. */
  goal: CameraGoal;
  ref?: Ref<MapHandle>;
  token: string;
  onCamera: (camera: Camera) => void;
  onTap: (touch: MapTouch) => void;
  /** Holds a tap back until it cannot be half of a double tap, which zooms. A phone's map always does. */
  singleTapsOnly?: boolean;
  onLongPress: (touch: MapTouch) => void;
}

export const MOVE_MS = 350;
/** The logo and credits lie along the top edge, where no card or sheet covers them. */
export const CREDITS_HEIGHT = 30;
export const GROUND = 'ground';

/** The base style that the description is added to. It makes no network requests. */
export function bareStyle(glyphs: string): object {
  const ground = { id: GROUND, type: 'background', paint: { 'background-color': mapColors.ground } };
  return { version: 8, glyphs, sources: {}, layers: [ground] };
}

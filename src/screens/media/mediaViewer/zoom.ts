// A picture that fits its room is scaled about the room's middle, then shifted. Lengths are screen points.
import type { Spot } from '@/records/kinds/media';

// A type, since Reanimated animates only what can be indexed.
type ZoomView = { scale: number; x: number; y: number };

export const WHOLE: ZoomView = { scale: 1, x: 0, y: 0 };
export const TAP_ZOOM = 4;
const MOST_ZOOM = 12;

/** The spot `about`, from the room's top left, stays put. The picture's edges never come inside the room's. */
export function zoomedView(
  view: ZoomView,
  room: { width: number; height: number },
  aspect: number,
  change: { by?: number; about?: Spot; shift?: Spot },
): ZoomView {
  'worklet';
  const { by = 1, about = [0, 0], shift = [0, 0] } = change;
  const scale = Math.min(Math.max(view.scale * by, 1), MOST_ZOOM);
  const width = Math.min(room.width, room.height * aspect) * scale;
  const place = (now: number, axis: number, roomLength: number, length: number): number => {
    const fixed = about[axis] - roomLength / 2;
    const slack = Math.max(0, (length - roomLength) / 2);
    return Math.min(Math.max(fixed + ((now - fixed) * scale) / view.scale + shift[axis], -slack), slack);
  };
  return { scale, x: place(view.x, 0, room.width, width), y: place(view.y, 1, room.height, width / aspect) };
}

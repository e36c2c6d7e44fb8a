// Both map libraries end a drag, a glide or a zoom when they are told to turn. So a turn waits until
// the map has been left alone for a moment, and one that was cut short is taken up again.
import { type Camera, sameCentreAndZoom, turnBetweenDeg } from '@/mapping/viewport';

/** One turn lasts until the compass's next reading. */
export const TURN_MS = 100;
const QUIET_MS = 200;
const CLOSE_ENOUGH_DEG = 0.01;

export class MapTurner {
  private wantedDeg = 0;
  private turn: ((bearingDeg: number) => void) | null = null;
  private camera: Camera | null = null;
  private movedAtMs = -Infinity;
  private touched = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** Call it once the map can turn. Returns the function to call when the map goes. */
  drive(turn: (bearingDeg: number) => void): () => void {
    this.turn = turn;
    this.turnLater();
    return () => {
      this.turn = null;
      clearTimeout(this.timer);
    };
  }

  turnTo(bearingDeg: number): void {
    this.wantedDeg = bearingDeg;
    if (Math.abs(turnBetweenDeg(this.camera?.bearingDeg ?? 0, bearingDeg)) < CLOSE_ENOUGH_DEG) return;
    if (this.touched) return;
    if (performance.now() - this.movedAtMs < QUIET_MS) this.turnLater();
    else this.turn?.(bearingDeg);
  }

  onCamera(camera: Camera): void {
    if (this.camera && !sameCentreAndZoom(this.camera, camera)) this.onMove();
    this.camera = camera;
    this.turnLater();
  }

  /** For a camera move that was requested, but that the map has not reported yet. */
  onMove(): void {
    this.movedAtMs = performance.now();
  }

  onTouch(touched: boolean): void {
    this.touched = touched;
    this.turnLater();
  }

  private turnLater(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.turnTo(this.wantedDeg), QUIET_MS);
  }
}

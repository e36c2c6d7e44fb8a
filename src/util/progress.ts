/** Takes a fraction from 0 to 1. It may throw to cancel the work. */
export type OnProgress = (fraction: number) => void;

export type ProgressTick = (done: number, total: number) => Promise<void> | undefined;

/** How long work runs at a stretch, and when it goes on. */
export interface Slicing {
  sliceMs: number;
  later: (resume: () => void) => unknown;
}

const AWAITED: Slicing = { sliceMs: 40, later: (resume) => setTimeout(resume, 0) };

/** For long loops: `await pace(done, total)` reports progress and lets the screen draw, once a slice. */
export function progressTicker(onProgress?: OnProgress, { sliceMs, later } = AWAITED): ProgressTick {
  let sliceEndsAt = Date.now() + sliceMs;
  return (done, total) => {
    if (Date.now() < sliceEndsAt) return undefined;
    onProgress?.(total > 0 ? done / total : 1);
    return new Promise((resume) =>
      later(() => {
        sliceEndsAt = Date.now() + sliceMs;
        resume();
      }),
    );
  };
}

/** Reports one stage of a job as the part of the whole between `from` and `to`. */
export function stage(onProgress: OnProgress | undefined, from: number, to: number): OnProgress {
  return (fraction) => onProgress?.(from + (to - from) * fraction);
}

/** The same, for stages that share one ticker. */
export function tickStage(tick: ProgressTick, from: number, to: number): ProgressTick {
  return (done, total) => tick(total > 0 ? from + ((to - from) * done) / total : to, 1);
}

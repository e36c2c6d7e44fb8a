import { useRef, useState } from 'react';

import { drawnTo, erasedAt, isDrawn } from '@/geology/media/marks';
import type { Mark, PictureSize, Spot } from '@/records/kinds/media';

interface Stroke {
  marks: Mark[];
  /** Null while erasing. */
  drawing: Mark | null;
}

interface Strokes {
  /** With the stroke under the finger. */
  shown: Mark[];
  canUndo: boolean;
  begin(spot: Spot, style: Omit<Mark, 'spots'> | 'eraser'): void;
  move(spot: Spot): void;
  end(): void;
  undo(): void;
}

/** A stroke reaches `onChange`, and so the draft, only when the finger lifts. */
export function useStrokes(marks: Mark[], onChange: (marks: Mark[]) => void, picture: PictureSize): Strokes {
  const [past, setPast] = useState<Mark[][]>([]);
  const [shownStroke, setShownStroke] = useState<Stroke | null>(null);
  // Touch events can come faster than renders.
  const stroke = useRef<Stroke | null>(null);
  const update = (next: Stroke | null): void => setShownStroke((stroke.current = next));

  return {
    shown: shownStroke ? shownStroke.marks.concat(shownStroke.drawing ?? []) : marks,
    canUndo: past.length > 0,
    begin: (spot, style) =>
      update(
        style === 'eraser'
          ? { marks: erasedAt(marks, spot, picture), drawing: null }
          : { marks, drawing: { ...style, spots: [spot] } },
      ),
    move(spot) {
      const now = stroke.current;
      if (!now) return;
      update(
        now.drawing
          ? { ...now, drawing: drawnTo(now.drawing, spot) }
          : { ...now, marks: erasedAt(now.marks, spot, picture) },
      );
    },
    end() {
      const done = stroke.current;
      if (!done) return;
      update(null);
      const next =
        done.drawing && isDrawn(done.drawing, picture.width) ? [...done.marks, done.drawing] : done.marks;
      if (next.length === marks.length) return;
      setPast([...past, marks]);
      onChange(next);
    },
    undo() {
      onChange(past.at(-1) ?? marks);
      setPast(past.slice(0, -1));
    },
  };
}

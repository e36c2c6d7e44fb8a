import { GROUPS } from '@/visibility/groups';
import { historyFrom, redone, undone, withAction } from '@/visibility/history';
import { shownSetOf } from '@/visibility/shownSet';
import { FIRST_VISIBILITY } from '@/visibility/view';

export const groupOf = (kind, key) => GROUPS[kind].find((group) => group.key === key);

/** Someone working the visibility controls of a project. */
export class Viewer {
  history = historyFrom(FIRST_VISIBILITY);
  here = null;
  today = '2026-03-03';

  constructor(private readonly project) {}

  get shownSets() {
    const shownSet = (kind) =>
      shownSetOf(this.project, kind, this.history.present.view.choices[kind], {
        here: this.here,
        today: this.today,
      });
    return { point: shownSet('point'), hole: shownSet('hole') };
  }

  do(...actions) {
    for (const action of actions) this.history = withAction(this.history, action, this.shownSets);
  }

  undo() {
    this.history = undone(this.history);
  }

  redo() {
    this.history = redone(this.history);
  }

  shown(kind) {
    return this.shownSets[kind].shownMarkers().map((marker) => marker.id);
  }
}

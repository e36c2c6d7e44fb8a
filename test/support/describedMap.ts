import { annotationsOf } from '@/mapping/annotations/annotations';
import { stacked } from '@/mapping/description';
import { recordsMap } from '@/mapping/recordsMap';
import { TraceFeatures } from '@/mapping/traces/traceFeatures';

function resultOf(steps) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}

/** Each call gives the records' part of a north-up map, once all its work is done. */
export function mapDescriber(project, viewer, viewport) {
  const [drawRecords, traceFeatures] = [recordsMap(project), new TraceFeatures(project)];
  return () => {
    const { shownSets } = viewer;
    const { drawing } = viewer.history.present.view;
    const lines = resultOf(traceFeatures.linesOf(shownSets.hole, drawing.hole));
    const { beneath, markers, traces } = drawRecords(shownSets, drawing, lines);
    const { symbols, labels } = annotationsOf({ shownSets, drawing, traces }, 'm', { ...viewport, upDeg: 0 });
    return stacked([beneath, symbols, markers, labels]);
  };
}

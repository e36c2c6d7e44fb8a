import { type ReactElement, useMemo, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { EmptyState } from '@/components/controls/EmptyState';
import { Sheet } from '@/components/controls/Sheet';
import { type Interval, intervalLabel } from '@/geology/intervals/intervals';
import type { ItemToCheck } from '@/geology/recordChecks';
import { isBlank, surveyCaveat, type StripContent, stripContent } from '@/geology/stripLog/stripContent';
import { StripLog } from '@/geology/stripLog/stripLog';
import { movedView, viewAround, type ViewMove, wholeView } from '@/geology/stripLog/stripView';
import { useProject, useRecord } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import { editorOpener } from '@/navigation/recordEditors';
import { useAppNavigation } from '@/navigation/routes';
import type { AnyRecord } from '@/records/register';

import { DrawingView } from './DrawingView';
import { RecordChooser } from './RecordChooser';
import { StripControls } from './StripControls';
import { StripSurface } from './StripSurface';

interface Props {
  holeId: string;
  /** A new list after every save, which is what draws the log again. */
  toCheck: readonly ItemToCheck[];
  /** Marked on the log, which opens on it. */
  depths?: Interval;
}

export function StripTab({ holeId, toCheck, depths }: Props): ReactElement {
  const project = useProject();
  const hole = useRecord('hole', holeId);
  const { lengthUnit: unit } = useSettings();
  const content = useMemo(
    () => hole && stripContent(hole, project, toCheck, unit),
    [hole, project, toCheck, unit],
  );

  if (!content || isBlank(content))
    return <EmptyState icon="stats-chart-outline" message="Nothing to draw yet. Log a run or a domain." />;
  return <Strip content={content} depths={depths} />;
}

function Strip({ content, depths }: { content: StripContent; depths?: Interval }): ReactElement {
  const navigation = useAppNavigation();
  const { endM, unit } = content;
  const [frame, setFrame] = useState<LayoutRectangle>();
  const [zoomed, setZoomed] = useState(depths && viewAround(depths, endM));
  const [choices, setChoices] = useState<AnyRecord[]>([]);
  const [legendOpen, setLegendOpen] = useState(false);

  // An edit can make the hole deeper or shallower.
  const view = useMemo(() => (zoomed ? movedView(zoomed, {}, endM) : wholeView(endM)), [zoomed, endM]);
  const log = useMemo(() => frame && new StripLog(content, 'screen', frame.width), [content, frame]);
  const scale = useMemo(() => frame && log?.scaleOf(view, frame.height), [log, view, frame]);
  const caveat = useMemo(() => surveyCaveat(content), [content]);

  const move = (by: ViewMove): void => setZoomed((now) => movedView(now ?? view, by, endM));
  function open(record: AnyRecord): void {
    setChoices([]);
    editorOpener(navigation, record)?.();
  }

  return (
    <View style={styles.tab}>
      {/* A covered screen can measure as nothing. */}
      <View
        style={styles.fill}
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setFrame(layout)}
      >
        {log && scale && (
          <StripSurface
            log={log}
            scale={scale}
            marked={depths}
            label={`Strip log, ${intervalLabel(view, unit)}`}
            onMove={move}
            onTap={(records) => (records.length === 1 ? open(records[0]) : setChoices(records))}
          />
        )}
      </View>
      {!!caveat && (
        <AppText variant="meta" tone="warning" maxFontSizeMultiplier={1.2}>
          {caveat}
        </AppText>
      )}
      <StripControls view={view} endM={endM} onMove={move} onLegend={() => setLegendOpen(true)} />
      <RecordChooser choices={choices} content={content} onPick={open} onClose={() => setChoices([])} />
      {legendOpen && log && frame && (
        <Sheet visible title="Legend" onClose={() => setLegendOpen(false)}>
          <View style={styles.legend}>
            <DrawingView drawing={log.legend(frame.width - 2 * size.gutter, { rocks: true })} />
          </View>
          <AppText variant="label" tone="label">
            TCR is total core recovery, FF fracture frequency and Smp samples. Runs too thin to tell apart
            share a bar, which shows the worst of them.
          </AppText>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, paddingHorizontal: size.gap },
  fill: { flex: 1 },
  legend: { padding: size.gap, borderRadius: size.radius, backgroundColor: palette.screen },
});

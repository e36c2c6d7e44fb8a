import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Banner } from '@/components/controls/Banner';
import { EmptyState } from '@/components/controls/EmptyState';
import { ProgressLine } from '@/components/controls/ProgressLine';
import { Screen } from '@/components/controls/Screen';
import { Segmented } from '@/components/form/Segmented';
import type { Net } from '@/geology/structures/stereonet';
import {
  countOf,
  type PlotStyle,
  representativePlanes,
  WHOLE_PROJECT,
} from '@/geology/structures/stereonetPlot';
import { useRecords } from '@/hooks/project/useProject';
import { useShownSets } from '@/hooks/visibility/useShownSets';
import type { ScreenProps } from '@/navigation/routes';
import type { StructureType } from '@/records/kinds/structure';
import type { Structure } from '@/records/register';
import { counted, countText } from '@/util/wording';

import { Legend } from './components/Legend';
import { NetDrawing } from './components/NetDrawing';
import { ParentFilter } from './components/ParentFilter';
import { ShownOnlySwitch } from './components/ShownOnlySwitch';
import { StructureChooser } from './components/StructureChooser';
import { MOST_GREAT_CIRCLES } from './netPaths';
import { usePlots } from './usePlots';

const NETS = [
  { value: 'schmidt', label: 'Schmidt' },
  { value: 'wulff', label: 'Wulff' },
] as const;
const NET_NOTES = { schmidt: 'Equal-area, lower hemisphere', wulff: 'Equal-angle, lower hemisphere' };
const PLOT_STYLES = [
  { value: 'poles', label: 'Poles' },
  { value: 'greatCircles', label: 'Great circles' },
] as const;

export function StereonetScreen({ navigation, route: { params } }: ScreenProps<'Stereonet'>): ReactElement {
  const structures = useRecords('structure');
  const shownSets = useShownSets();
  const [shownOnly, setShownOnly] = useState(false);
  const [net, setNet] = useState<Net>('schmidt');
  const [plotStyle, setPlotStyle] = useState<PlotStyle>('poles');
  const [parent, setParent] = useState(params?.holeId ?? params?.pointId ?? WHOLE_PROJECT);
  const [hiddenTypes, setHiddenTypes] = useState<StructureType[]>([]);
  const [choices, setChoices] = useState<Structure[]>([]);

  const { result, progress } = usePlots(parent, shownSets, shownOnly);
  const plots = useMemo(
    () => result?.everyType.filter(({ type }) => !hiddenTypes.includes(type)) ?? [],
    [result, hiddenTypes],
  );
  const drawn = useMemo(
    () => (plotStyle === 'poles' ? plots : representativePlanes(plots, MOST_GREAT_CIRCLES)),
    [plots, plotStyle],
  );

  function open(structure: Structure): void {
    setChoices([]);
    navigation.navigate('StructureEditor', { structureId: structure.id });
  }

  if (structures.length === 0) {
    return (
      <Screen title="Stereonet" onBack={navigation.goBack} scroll>
        <EmptyState
          icon="globe-outline"
          message="No structures to plot. Add one to a point or a drillhole, or import a table."
        />
      </Screen>
    );
  }

  const [planeCount, lineCount] = [countOf(drawn, 'poles'), countOf(drawn, 'lines')];
  const total = (count: 'orientedCount' | 'unorientedCount'): string =>
    countText(plots.reduce((sum, plot) => sum + plot[count], 0));
  const shapes =
    counted(planeCount, plotStyle === 'poles' ? 'pole' : 'great circle') +
    (lineCount > 0 ? `, ${counted(lineCount, 'line')}` : '');
  return (
    <Screen title="Stereonet" subtitle={NET_NOTES[net]} onBack={navigation.goBack} scroll>
      <ParentFilter pointId={params?.pointId} value={parent} onChange={setParent} />
      <View style={styles.choices}>
        <View style={styles.choice}>
          <Segmented label="Net" hideLabel options={NETS} value={net} onChange={setNet} />
        </View>
        <View style={styles.choice}>
          <Segmented label="Plot" hideLabel options={PLOT_STYLES} value={plotStyle} onChange={setPlotStyle} />
        </View>
      </View>
      <NetDrawing
        net={net}
        plotStyle={plotStyle}
        plots={drawn}
        summary={result ? `${net === 'schmidt' ? 'Schmidt' : 'Wulff'} net, ${shapes}` : 'Plotting'}
        onTap={(hits) => (hits.length === 1 ? open(hits[0]) : setChoices(hits))}
      />
      {!result && progress !== undefined && <ProgressLine label="Plotting" progress={progress} />}
      {result && (
        <>
          <AppText variant="label" tone="label" aria-live="polite">
            {total('orientedCount')} plotted · {total('unorientedCount')} unoriented
            {lineCount > 0 && ` · ${counted(lineCount, 'line')}, ringed`}
          </AppText>
          <ShownOnlySwitch
            holes={shownSets.hole}
            hidden={result.hidden}
            value={shownOnly}
            onChange={setShownOnly}
          />
          {planeCount < countOf(plots, 'poles') && (
            <Banner
              message={`Near-parallel planes share a trace: ${planeCount} are drawn. Filter, or choose Poles, to see every one.`}
            />
          )}
          <Legend
            plots={result.everyType}
            plotStyle={plotStyle}
            hiddenTypes={hiddenTypes}
            onChange={setHiddenTypes}
          />
        </>
      )}
      <StructureChooser choices={choices} onPick={open} onClose={() => setChoices([])} />
    </Screen>
  );
}

// With large text the two choices take a row each, rather than break their words.
const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: size.gap },
  choice: { flexGrow: 1 },
});

import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Banner } from '@/components/controls/Banner';
import { EmptyState } from '@/components/controls/EmptyState';
import { Screen } from '@/components/controls/Screen';
import { Segmented } from '@/components/form/Segmented';
import type { Net } from '@/geology/structures/stereonet';
import {
  belongsTo,
  type PlotStyle,
  representativePlanes,
  selectForStereonet,
  WHOLE_PROJECT,
} from '@/geology/structures/stereonetPlot';
import { useRecords } from '@/hooks/project/useProject';
import { useSurveyedHoles } from '@/hooks/project/useSurveyedHole';
import { useShownSets } from '@/hooks/visibility/useShownSets';
import type { ScreenProps } from '@/navigation/routes';
import type { StructureType } from '@/records/kinds/structure';
import type { Structure } from '@/records/register';
import { counted, countText } from '@/util/wording';
import { shownStructures } from '@/visibility/hiddenAmong';

import { Legend } from './components/Legend';
import { NetDrawing } from './components/NetDrawing';
import { ParentFilter } from './components/ParentFilter';
import { ShownOnlySwitch } from './components/ShownOnlySwitch';
import { StructureChooser } from './components/StructureChooser';
import { MOST_GREAT_CIRCLES } from './netPaths';

const NETS = [
  { value: 'schmidt', label: 'Schmidt' },
  { value: 'wulff', label: 'Wulff' },
] as const;
const NET_NOTES = { schmidt: 'Equal-area, lower hemisphere', wulff: 'Equal-angle, lower hemisphere' };
const PLOT_STYLES = [
  { value: 'poles', label: 'Poles' },
  { value: 'greatCircles', label: 'Great circles' },
] as const;

/** Holds a value while another screen is on top, so that saves there do not wait for the net to redraw. */
function useWhileVisible<T>(value: T): T {
  const inView = useIsFocused();
  const [held, setHeld] = useState(value);
  if (inView && held !== value) setHeld(value);
  return inView ? value : held;
}

export function StereonetScreen({ navigation, route: { params } }: ScreenProps<'Stereonet'>): ReactElement {
  const structures = useWhileVisible(useRecords('structure'));
  const holes = useWhileVisible(useSurveyedHoles());
  const shownSets = useWhileVisible(useShownSets());
  const [shownOnly, setShownOnly] = useState(false);
  const [net, setNet] = useState<Net>('schmidt');
  const [plotStyle, setPlotStyle] = useState<PlotStyle>('poles');
  const [parent, setParent] = useState(params?.holeId ?? params?.pointId ?? WHOLE_PROJECT);
  const [hiddenTypes, setHiddenTypes] = useState<StructureType[]>([]);
  const [choices, setChoices] = useState<Structure[]>([]);

  const ofParent = useMemo(() => structures.filter((each) => belongsTo(each, parent)), [structures, parent]);
  const shown = useMemo(() => shownStructures(ofParent, shownSets), [ofParent, shownSets]);
  const offered = shownOnly ? shown : ofParent;
  const { plotted, lines, orientedCount, unorientedCount, countsByType } = useMemo(
    () => selectForStereonet(offered, holes, { parent, hiddenTypes }),
    [offered, holes, parent, hiddenTypes],
  );
  const drawn = useMemo(
    () => (plotStyle === 'poles' ? plotted : representativePlanes(plotted, MOST_GREAT_CIRCLES)),
    [plotted, plotStyle],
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

  const shapes =
    counted(drawn.length, plotStyle === 'poles' ? 'pole' : 'great circle') +
    (lines.length > 0 ? `, ${counted(lines.length, 'line')}` : '');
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
        drawn={drawn}
        lines={lines}
        summary={`${net === 'schmidt' ? 'Schmidt' : 'Wulff'} net, ${shapes}`}
        onTap={(hits) => (hits.length === 1 ? open(hits[0]) : setChoices(hits))}
      />
      <AppText variant="label" tone="label" aria-live="polite">
        {countText(orientedCount)} plotted · {countText(unorientedCount)} unoriented
        {lines.length > 0 && ` · ${counted(lines.length, 'line')}, ringed`}
      </AppText>
      <ShownOnlySwitch
        holes={shownSets.hole}
        hiddenCount={ofParent.length - shown.length}
        value={shownOnly}
        onChange={setShownOnly}
      />
      {drawn.length < plotted.length && (
        <Banner
          message={`Near-parallel planes share a trace: ${drawn.length} are drawn. Filter, or choose Poles, to see every one.`}
        />
      )}
      <Legend
        counts={countsByType}
        plotStyle={plotStyle}
        hiddenTypes={hiddenTypes}
        onChange={setHiddenTypes}
      />
      <StructureChooser choices={choices} onPick={open} onClose={() => setChoices([])} />
    </Screen>
  );
}

// With large text the two choices take a row each, rather than break their words.
const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: size.gap },
  choice: { flexGrow: 1 },
});

import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { IconAction } from '@/components/controls/IconAction';
import { Screen } from '@/components/controls/Screen';
import { EyeAction } from '@/components/visibility/EyeAction';
import { HiddenReason } from '@/components/visibility/HiddenReason';
import { collarLabel } from '@/geology/holes/holeGeometry';
import { usePrintHoleLog } from '@/hooks/project/usePrintHoleLog';
import { useRecord } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/routes';

import { useToCheck } from '../toCheck/useToCheck';
import { HoleTabs } from './components/HoleTabs';
import { RUNS_TAB, STRIP_TAB } from './tabs';

export function HoleLogScreen({ route, navigation }: ScreenProps<'HoleLog'>): ReactElement {
  const { holeId, depths } = route.params;
  const hole = useRecord('hole', holeId);
  const { lengthUnit } = useSettings();
  const print = usePrintHoleLog();
  const toCheck = useToCheck(holeId);
  const [tab, setTab] = useState(depths ? STRIP_TAB : RUNS_TAB);

  // Deleting the hole in its editor closes its log too.
  useFocusEffect(useCallback(() => (hole ? undefined : navigation.goBack()), [hole, navigation]));

  if (!hole) return <Screen title="Drillhole" onBack={navigation.goBack} />;
  const collar = collarLabel(hole, lengthUnit);
  return (
    <Screen
      title={hole.name}
      crowded
      onBack={navigation.goBack}
      actions={
        <>
          <EyeAction marker={hole} />
          <IconAction icon="print-outline" label="PDF log" onPress={() => print(hole)} />
          <IconAction
            icon="create-outline"
            label="Edit collar"
            onPress={() => navigation.navigate('HoleEditor', { holeId })}
          />
        </>
      }
    >
      {!!collar && (
        <AppText variant="label" tone="label" maxFontSizeMultiplier={1.2} style={styles.collar}>
          {collar}
        </AppText>
      )}
      <HiddenReason marker={hole} style={styles.reason} />
      <HoleTabs value={tab} toCheck={toCheck} onChange={setTab} />
      <tab.Content holeId={holeId} toCheck={toCheck} depths={depths} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  collar: { marginTop: -2, paddingHorizontal: size.gutter, textAlign: 'center' },
  reason: { marginHorizontal: size.gutter },
});

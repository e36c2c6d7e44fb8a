import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { AddButton } from '@/components/controls/AddButton';
import { EmptyState } from '@/components/controls/EmptyState';
import { RecordList } from '@/components/records/RecordList';
import { inSiteOrder } from '@/geology/samples/sampleText';
import { useChildren } from '@/hooks/project/useProject';

import { SampleCard } from './SampleCard';

/** A virtualised list with a floating add button, for a screen that does not scroll. */
export function HoleSamples({ holeId }: { holeId: string }): ReactElement {
  const navigation = useNavigation();
  const logged = useChildren('sample', holeId);
  const samples = useMemo(() => inSiteOrder(logged), [logged]);
  return (
    <>
      <RecordList
        items={samples}
        keyOf={(sample) => sample.id}
        renderItem={(sample) => <SampleCard sample={sample} />}
        empty={
          <EmptyState icon="pricetag-outline" message="No samples from this hole yet. Tap + to log one." />
        }
      />
      <AddButton label="New sample" onPress={() => navigation.navigate('SampleEditor', { holeId })} />
    </>
  );
}

/** Plain cards, for a form that scrolls. */
export function PointSamples({ pointId, onAdd }: { pointId: string; onAdd: () => void }): ReactElement {
  const samples = inSiteOrder(useChildren('sample', pointId));
  return (
    <>
      {samples.length === 0 && <EmptyState message="No samples from here yet. Add one as you bag it." />}
      {samples.map((sample) => (
        <SampleCard key={sample.id} sample={sample} />
      ))}
      <ActionButton kind="secondary" icon="add" label="Add sample" onPress={onAdd} />
    </>
  );
}

import { type ReactElement, useCallback } from 'react';

import { AddButton } from '@/components/controls/AddButton';
import { EmptyState } from '@/components/controls/EmptyState';
import { SampleCard } from '@/components/records/SampleList/SampleCard';
import { SearchableList } from '@/components/records/SearchableList';
import { preparedSamples, searchSamples } from '@/geology/samples/sampleSearch';
import { useSearch } from '@/hooks/project/useNameSearch';
import { useProject, useRecords } from '@/hooks/project/useProject';
import { useWorkedOut } from '@/hooks/useWorkedOut';
import { useAppNavigation } from '@/navigation/routes';
import { TabScreen } from '@/navigation/TabScreen';
import type { ProgressTick } from '@/util/progress';

export function SamplesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const project = useProject();
  const logged = useRecords('sample');
  const holes = useRecords('hole');
  const points = useRecords('point');
  const { result: samples, progress } = useWorkedOut(
    useCallback((tick: ProgressTick) => preparedSamples(logged, tick), [logged]),
  );
  const search = useSearch(
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a hole or a point may have been renamed
    useCallback((query) => searchSamples(samples ?? [], query, project), [samples, project, holes, points]),
  );
  const hasSites = holes.length + points.length > 0;

  if (!samples)
    return (
      <TabScreen>
        {progress !== undefined && <EmptyState message="Sorting the samples…" progress={progress} />}
      </TabScreen>
    );
  return (
    <TabScreen>
      <SearchableList
        search={search}
        total={samples.length}
        noun="sample"
        renderItem={(sample) => <SampleCard sample={sample} />}
        empty={
          <EmptyState
            icon="pricetag-outline"
            message={
              hasSites
                ? 'No samples yet. Tap + to log one.'
                : 'No samples yet. First add the point or the drillhole that they come from.'
            }
          />
        }
      />
      {hasSites && <AddButton label="New sample" onPress={() => navigation.navigate('SampleEditor', {})} />}
    </TabScreen>
  );
}

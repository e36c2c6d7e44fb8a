import { type ReactElement, useCallback, useMemo } from 'react';

import { AddButton } from '@/components/controls/AddButton';
import { EmptyState } from '@/components/controls/EmptyState';
import { SampleCard } from '@/components/records/SampleList/SampleCard';
import { SearchableList } from '@/components/records/SearchableList';
import { sampleSearchText } from '@/geology/samples/sampleText';
import { useNameSearch } from '@/hooks/project/useNameSearch';
import { useRecords } from '@/hooks/project/useProject';
import { useAppNavigation } from '@/navigation/routes';
import { TabScreen } from '@/navigation/TabScreen';
import { parentIdOf } from '@/records/definitions';
import { type Sample } from '@/records/register';

export function SamplesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const samples = useRecords('sample');
  const holes = useRecords('hole');
  const points = useRecords('point');
  const siteNames = useMemo(
    () => new Map([...holes, ...points].map(({ id, name }) => [id, name])),
    [holes, points],
  );
  const textOf = useCallback(
    (sample: Sample) => sampleSearchText(sample, siteNames.get(parentIdOf(sample) ?? '') ?? ''),
    [siteNames],
  );
  const search = useNameSearch(samples, textOf);
  const hasSites = siteNames.size > 0;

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

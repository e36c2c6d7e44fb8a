import { type ReactElement, useMemo } from 'react';

import { AddButton } from '@/components/controls/AddButton';
import { EmptyState } from '@/components/controls/EmptyState';
import { type CardFact, RecordCard } from '@/components/records/RecordCard';
import { RecordList } from '@/components/records/RecordList';
import { downTheHole, intervalLabel } from '@/geology/intervals/intervals';
import type { ItemToCheck } from '@/geology/recordChecks';
import { useChildren, useProject } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import { useAppNavigation } from '@/navigation/routes';
import type { CoreBox } from '@/records/register';
import { groupBy } from '@/util/groupBy';
import { counted } from '@/util/wording';

export function CoreBoxesTab({
  holeId,
  toCheck,
}: {
  holeId: string;
  toCheck: readonly ItemToCheck[];
}): ReactElement {
  const navigation = useAppNavigation();
  const project = useProject();
  const { lengthUnit: unit } = useSettings();
  const logged = useChildren('coreBox', holeId);
  const boxes = useMemo(() => downTheHole(logged), [logged]);
  const flags = useMemo(() => groupBy(toCheck, ({ record }) => record), [toCheck]);

  function card(box: CoreBox): ReactElement {
    const photos = project.childrenOf('media', box.id).length;
    return (
      <RecordCard
        title={`Box ${box.number}`}
        subtitle={intervalLabel(box, unit)}
        facts={[
          { icon: 'camera-outline', text: photos === 0 ? 'No photo' : counted(photos, 'photo') },
          ...(flags.get(box) ?? []).map(({ message }): CardFact => ({
            icon: 'warning-outline',
            tone: 'warning',
            text: message,
          })),
        ]}
        onPress={() => navigation.navigate('CoreBoxEditor', { holeId, boxId: box.id })}
      />
    );
  }

  return (
    <>
      <RecordList
        items={boxes}
        extraData={flags}
        keyOf={(box) => box.id}
        renderItem={card}
        empty={
          <EmptyState icon="cube-outline" message="No core boxes yet. Tap + to add and photograph one." />
        }
      />
      <AddButton label="New core box" onPress={() => navigation.navigate('CoreBoxEditor', { holeId })} />
    </>
  );
}

import { type ReactElement, useMemo } from 'react';

import { AddButton } from '@/components/controls/AddButton';
import { EmptyState } from '@/components/controls/EmptyState';
import { type CardFact, RecordCard } from '@/components/records/RecordCard';
import { RecordList } from '@/components/records/RecordList';
import {
  downTheHole,
  intervalFaultLabel,
  intervalFaults,
  intervalLabel,
} from '@/geology/intervals/intervals';
import { useChildren, useProject, useRecord, useRecords } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import { useAppNavigation } from '@/navigation/routes';
import type { CoreBox } from '@/records/register';
import { counted } from '@/util/wording';

export function CoreBoxesTab({ holeId }: { holeId: string }): ReactElement {
  const navigation = useAppNavigation();
  const project = useProject();
  const { lengthUnit: unit } = useSettings();
  const totalDepthM = useRecord('hole', holeId)?.totalDepthM ?? null;
  const logged = useChildren('coreBox', holeId);
  const media = useRecords('media');
  const boxes = useMemo(() => downTheHole(logged), [logged]);
  const faults = useMemo(() => intervalFaults(logged, totalDepthM), [logged, totalDepthM]);

  function card(box: CoreBox): ReactElement {
    const photos = project.childrenOf('media', box.id).length;
    const flags = (faults.get(box) ?? []).map((fault) => intervalFaultLabel(fault, unit));
    if (boxes.some((other) => other !== box && other.number === box.number)) flags.push('Number used twice');
    return (
      <RecordCard
        title={`Box ${box.number}`}
        subtitle={intervalLabel(box, unit)}
        facts={[
          { icon: 'camera-outline', text: photos === 0 ? 'No photo' : counted(photos, 'photo') },
          ...flags.map((text): CardFact => ({ icon: 'warning-outline', tone: 'warning', text })),
        ]}
        onPress={() => navigation.navigate('CoreBoxEditor', { holeId, boxId: box.id })}
      />
    );
  }

  return (
    <>
      <RecordList
        items={boxes}
        extraData={media}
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

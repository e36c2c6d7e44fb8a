import type { ReactElement } from 'react';

import { TileButton } from '@/components/controls/TileButton';
import { useOwnerReady } from '@/components/media/MediaStrip/useOwnerReady';
import { useChildren } from '@/hooks/project/useProject';
import { useAppNavigation } from '@/navigation/routes';

import type { PointForm } from '../usePointForm';

/** What most stations get, always within the thumb's reach. */
export function AddButtons({ form }: { form: PointForm }): ReactElement {
  const navigation = useAppNavigation();
  const whenReady = useOwnerReady(form);
  const pointId = form.recordId;
  return (
    <>
      <TileButton
        icon="compass-outline"
        label="Structure"
        count={useChildren('structure', pointId).length}
        onPress={() => whenReady(() => navigation.navigate('StructureEditor', { pointId }))}
      />
      <TileButton
        icon="pricetag-outline"
        label="Sample"
        count={useChildren('sample', pointId).length}
        onPress={() => whenReady(() => navigation.navigate('SampleEditor', { pointId }))}
      />
      <TileButton
        icon="camera-outline"
        label="Photo"
        count={useChildren('media', pointId).filter(({ type }) => type === 'photo').length}
        onPress={() =>
          whenReady(() => navigation.navigate('MediaCapture', { ownerId: pointId, type: 'photo' }))
        }
      />
    </>
  );
}

import type { ReactElement } from 'react';

import { Screen } from '@/components/controls/Screen';
import { MediaStrip } from '@/components/media/MediaStrip';
import { useOwnerTitle } from '@/hooks/project/useOwnerTitle';
import type { ScreenProps } from '@/navigation/routes';

export function RecordMediaScreen({
  route: { params },
  navigation,
}: ScreenProps<'RecordMedia'>): ReactElement {
  return (
    <Screen scroll title="Media" subtitle={useOwnerTitle(params.ownerId)} onBack={navigation.goBack}>
      <MediaStrip fullScreen ownerId={params.ownerId} />
    </Screen>
  );
}

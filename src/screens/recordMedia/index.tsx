import type { ReactElement } from 'react';

import { MediaStrip } from '@/components/MediaStrip';
import { Screen } from '@/components/Screen';
import { useOwnerTitle } from '@/hooks/useOwnerTitle';
import type { ScreenProps } from '@/navigation/routes';

export function RecordMediaScreen({
  route: { params },
  navigation,
}: ScreenProps<'RecordMedia'>): ReactElement {
  return (
    <Screen scroll title="Media" subtitle={useOwnerTitle(params.ownerId)} onBack={navigation.goBack}>
      <MediaStrip roomy ownerId={params.ownerId} />
    </Screen>
  );
}

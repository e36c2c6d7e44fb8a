import type { ReactElement } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { useAppNavigation } from '@/navigation/routes';
import type { Media } from '@/records/register';

export function FindSimilar({ photo }: { photo: Media }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ActionButton
      kind="secondary"
      icon="search"
      label="Find similar"
      onPress={() => navigation.navigate('Similar', { mediaId: photo.id })}
    />
  );
}

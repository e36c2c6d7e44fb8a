import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import type { Media } from '@/geology/records';
import { useAppNavigation } from '@/navigation/routes';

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

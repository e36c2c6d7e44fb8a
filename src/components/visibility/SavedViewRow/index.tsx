import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { Icon } from '@/components/controls/Icon';
import type { savedViewInUse } from '@/visibility/actions';
import type { SavedView } from '@/visibility/view';

interface Props {
  saved: SavedView;
  inUse: ReturnType<typeof savedViewInUse>;
  onPress: () => void;
}

export function SavedViewRow({ saved, inUse, onPress }: Props): ReactElement {
  const chosen = inUse?.id === saved.id;
  return (
    <ChoiceRow
      role="radio"
      label={saved.name}
      detail={chosen && inUse.moved ? 'Changed' : undefined}
      checked={chosen}
      leading={<Icon name={chosen ? 'bookmark' : 'bookmark-outline'} tone={chosen ? 'accent' : 'label'} />}
      onPress={onPress}
    />
  );
}

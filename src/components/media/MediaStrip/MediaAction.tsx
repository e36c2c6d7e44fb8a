import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconAction } from '@/components/controls/IconAction';
import { useChildren } from '@/hooks/project/useProject';

import { type OwnerForm, useOwnerReady } from './useOwnerReady';

/** For a form with no room for the strip: a header button that opens it on a screen of its own. */
export function MediaAction({ form }: { form: OwnerForm & { recordId: string } }): ReactElement {
  const navigation = useNavigation();
  const whenReady = useOwnerReady(form);
  const count = useChildren('media', form.recordId).length;
  return (
    <IconAction
      icon={count > 0 ? 'camera' : 'camera-outline'}
      tone={count > 0 ? 'accent' : undefined}
      label={`Media (${count})`}
      onPress={() => whenReady(() => navigation.navigate('RecordMedia', { ownerId: form.recordId }))}
    />
  );
}

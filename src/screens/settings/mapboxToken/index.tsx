import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { Banner } from '@/components/controls/Banner';
import { SaveForm } from '@/components/form/SaveForm';
import { TextField } from '@/components/form/TextField';
import { useLeaveGuard } from '@/hooks/form/useLeaveGuard';
import { useAppDispatch } from '@/hooks/useAppState';
import { useSettings } from '@/hooks/useSettings';
import { tokenFault } from '@/mapping/overlays';
import type { ScreenProps } from '@/navigation/routes';
import { ask } from '@/state/questions';
import { settingsChanged } from '@/state/settings';

export function MapboxTokenScreen({ navigation }: ScreenProps<'MapboxToken'>): ReactElement {
  const dispatch = useAppDispatch();
  const saved = useSettings().mapboxToken;
  const [text, setText] = useState(saved);
  const [error, setError] = useState<string>();
  const typed = text.trim();
  const leave = useLeaveGuard(typed !== saved);

  function keep(mapboxToken: string): void {
    dispatch(settingsChanged({ mapboxToken }));
    leave();
  }

  async function remove(): Promise<void> {
    const confirmed = await ask({
      title: 'Remove the token?',
      message: 'Unless the app was built with a token, a phone then shows no map. Logging works without it.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (confirmed) keep('');
  }

  function save(): void {
    if (typed === saved) leave();
    else if (typed === '') void remove();
    else if (tokenFault(typed)) setError(tokenFault(typed));
    else keep(typed);
  }

  return (
    <SaveForm title="Mapbox token" subtitle="This device" onBack={navigation.goBack} onSave={save}>
      <Banner message="The map and its imagery need the public token from your account at mapbox.com. It is never put in an export." />
      <TextField
        label="Mapbox token"
        value={text}
        onChangeText={setText}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {saved !== '' && (
        <ActionButton kind="secondary" icon="trash-outline" label="Remove token" onPress={remove} />
      )}
    </SaveForm>
  );
}

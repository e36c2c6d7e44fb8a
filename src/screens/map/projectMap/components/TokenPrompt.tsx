import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { size } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { EmptyState } from '@/components/controls/EmptyState';
import { TextField } from '@/components/form/TextField';
import { useAppDispatch } from '@/hooks/useAppState';
import { tokenFault } from '@/mapping/overlays';
import { settingsChanged } from '@/state/settings';

export function TokenPrompt(): ReactElement {
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function save(): void {
    const mapboxToken = text.trim();
    setError(tokenFault(mapboxToken));
    if (!tokenFault(mapboxToken)) dispatch(settingsChanged({ mapboxToken }));
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState
        icon="map-outline"
        message="The map needs a Mapbox access token, once. Copy the public token from your account at mapbox.com. Logging works without it."
      >
        <TextField
          label="Mapbox token"
          value={text}
          onChangeText={setText}
          onSubmitEditing={save}
          error={error}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <ActionButton label="Show the map" onPress={save} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: size.gutter } });

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { Sheet } from '@/components/controls/Sheet';
import { WordAction } from '@/components/controls/WordAction';
import { TextField } from '@/components/form/TextField';
import { useAppDispatch } from '@/hooks/useAppState';
import { layerLookSet } from '@/state/layers';
import { failureText } from '@/storage/files/failure';

import { OpacitySlider } from './OpacitySlider';
import type { StackedLayer } from './useLayerStack';

interface Props {
  layer: StackedLayer;
  onZoom: () => void;
  onRaise?: () => void;
  onLower?: () => void;
  onExport?: () => void;
}

function Renaming({ layer, onDone }: { layer: StackedLayer; onDone: () => void }): ReactElement {
  const [name, setName] = useState(layer.name);
  const [error, setError] = useState<string>();
  function save(): void {
    if (!name.trim()) setError('Give the layer a name.');
    else layer.rename?.(name.trim()).then(onDone, (cause) => setError(`Not saved. ${failureText(cause)}`));
  }
  return (
    <>
      <TextField
        label="Layer name"
        value={name}
        error={error}
        onChangeText={setName}
        onSubmitEditing={save}
      />
      <ActionButton label="Save" onPress={save} />
    </>
  );
}

export function LayerOptions({ layer, onZoom, onRaise, onLower, onExport }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [renaming, setRenaming] = useState(false);
  return (
    <>
      <OpacitySlider
        value={layer.opacity}
        onChange={(opacity) => dispatch(layerLookSet({ id: layer.id, opacity }))}
      />
      <View style={styles.actions}>
        <WordAction icon="scan" label="Zoom to" accessibleName="Zoom to layer" onPress={onZoom} />
        <WordAction
          icon="arrow-up"
          label="Up"
          accessibleName="Move up"
          disabled={!onRaise}
          onPress={() => onRaise?.()}
        />
        <WordAction
          icon="arrow-down"
          label="Down"
          accessibleName="Move down"
          disabled={!onLower}
          onPress={() => onLower?.()}
        />
        {layer.rename && <WordAction icon="text" label="Rename" onPress={() => setRenaming(true)} />}
        {onExport && (
          <WordAction icon="share-outline" label="KMZ" accessibleName="Export as KMZ" onPress={onExport} />
        )}
        {layer.actions?.map((action) => (
          <WordAction key={action.label} {...action} />
        ))}
        {layer.remove && <WordAction icon="trash-outline" label="Delete" onPress={layer.remove} />}
      </View>
      <Sheet visible={renaming} title="Rename layer" onClose={() => setRenaming(false)}>
        <Renaming layer={layer} onDone={() => setRenaming(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});

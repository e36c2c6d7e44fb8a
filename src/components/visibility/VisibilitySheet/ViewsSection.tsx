import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { IconAction } from '@/components/controls/IconAction';
import { WordAction } from '@/components/controls/WordAction';
import { TextField } from '@/components/form/TextField';
import { SavedViewRow } from '@/components/visibility/SavedViewRow';
import { randomId } from '@/device/files/randomId';
import { useChangeVisibility, useVisibility } from '@/hooks/visibility/useShownSet';
import { useUndoableVisibility } from '@/hooks/visibility/useUndoableVisibility';
import { inNameOrder } from '@/util/names';
import { savedViewInUse } from '@/visibility/actions';
import type { SavedView } from '@/visibility/view';
import { viewNameError } from '@/visibility/wording';

import { SheetForm } from './SheetForm';

const LONGEST_NAME = 40;

export function ViewsSection(): ReactElement {
  const visibility = useVisibility();
  const change = useChangeVisibility();
  const changeAndSay = useUndoableVisibility();
  const [naming, setNaming] = useState<SavedView | 'new' | null>(null);
  if (naming) return <NameForm renamed={naming === 'new' ? null : naming} onDone={() => setNaming(null)} />;

  const inUse = savedViewInUse(visibility);
  return (
    <SheetForm>
      {visibility.savedViews.length === 0 && (
        <AppText tone="label" style={styles.empty}>
          A view keeps the switches, groups, filters, colours and display of both points and drillholes, to
          come back to from the map.
        </AppText>
      )}
      <View>
        {inNameOrder(visibility.savedViews).map((saved) => {
          const { id, name } = saved;
          return (
            <View key={id} style={styles.row}>
              <View style={styles.name}>
                <SavedViewRow saved={saved} inUse={inUse} onPress={() => change({ type: 'useView', id })} />
              </View>
              {inUse?.id === id && inUse.moved && (
                <WordAction
                  label="Update"
                  accessibleName={`Update ${name}`}
                  onPress={() => change({ type: 'updateView', id })}
                />
              )}
              <IconAction
                icon="pencil-outline"
                label={`Rename ${name}`}
                tone="label"
                onPress={() => setNaming(saved)}
              />
              <IconAction
                icon="trash-outline"
                label={`Delete ${name}`}
                tone="label"
                onPress={() => changeAndSay({ type: 'deleteView', id }, `Deleted the view ${name}`)}
              />
            </View>
          );
        })}
      </View>
      <ActionButton kind="secondary" icon="add" label="Save as a new view" onPress={() => setNaming('new')} />
    </SheetForm>
  );
}

function NameForm({ renamed, onDone }: { renamed: SavedView | null; onDone: () => void }): ReactElement {
  const { savedViews } = useVisibility();
  const change = useChangeVisibility();
  const [id] = useState(() => renamed?.id ?? randomId());
  const [name, setName] = useState(renamed?.name ?? '');
  const [error, setError] = useState<string>();

  function save(): void {
    const others = savedViews.filter((saved) => saved.id !== id);
    const fault = viewNameError(name, others);
    if (fault) return setError(fault);
    change({ type: others.length < savedViews.length ? 'renameView' : 'saveView', id, name: name.trim() });
    Keyboard.dismiss();
    onDone();
  }

  return (
    <SheetForm>
      <TextField
        label="View name"
        value={name}
        error={error}
        autoFocus
        maxLength={LONGEST_NAME}
        returnKeyType="done"
        onSubmitEditing={save}
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
      />
      <ButtonRow>
        <ActionButton kind="secondary" label="Cancel" onPress={onDone} />
        <ActionButton label={renamed ? 'Rename' : 'Save view'} onPress={save} />
      </ButtonRow>
    </SheetForm>
  );
}

const styles = StyleSheet.create({
  empty: { paddingTop: size.gap, textAlign: 'center', lineHeight: 22 },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});

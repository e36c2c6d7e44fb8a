import sameContent from 'fast-deep-equal';
import { type ReactElement, useState } from 'react';

import { markerColors } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { IconAction } from '@/components/controls/IconAction';
import { Sheet } from '@/components/controls/Sheet';
import { TextField } from '@/components/form/TextField';
import { Swatches } from '@/components/records/Swatches';
import { useProject, useRecord } from '@/hooks/project/useProject';
import { useRemoveRecord } from '@/hooks/project/useRemoveRecord';
import { useAppDispatch } from '@/hooks/useAppState';
import type { ShapeDraft } from '@/mapping/layers/shapeDraft';
import { canClose, isComplete, isGrowing, shapeOf, withoutVertex } from '@/mapping/layers/shapeEditing';
import { fieldsOf } from '@/records/register';
import { drawingKept } from '@/state/drawing';
import { layerLookSet } from '@/state/layers';
import { notify } from '@/state/notify';
import { ask } from '@/state/questions';
import { failureText } from '@/storage/files/failure';
import type { Change } from '@/storage/project/openProject';

import { PART_LABELS } from './DrawChooser';

type Fields = ShapeDraft['fields'];

function hintFor(draft: ShapeDraft, isNew: boolean): string {
  const { held, parts } = draft;
  if (held) return 'Tap where this vertex should go.';
  if (parts.length === 1 && parts[0].type === 'Point') return 'Tap where the point should be.';
  if (canClose(draft, isNew)) return 'Tap to add a corner, or the first to close.';
  return isGrowing(draft, isNew)
    ? 'Tap the map for each vertex.'
    : 'Tap a vertex to move it, or an edge to add one.';
}

function Naming({
  fields,
  onChange,
}: {
  fields: Fields;
  onChange: (change: Partial<Fields>) => void;
}): ReactElement {
  const [name, setName] = useState(fields.name);
  const swatches = Object.entries(markerColors).map(([label, color]) => ({
    name: label,
    color,
    shape: 'square' as const,
    chosen: color === fields.color,
  }));
  function type(text: string): void {
    setName(text);
    onChange({ name: text.trim() });
  }
  return (
    <>
      <TextField label="Name" value={name} onChangeText={type} />
      <Swatches
        label="Colour"
        swatches={swatches}
        perRow={6}
        onPick={({ color }) => onChange({ color, fillColor: color })}
      />
    </>
  );
}

export function ShapeEditor({ draft }: { draft: ShapeDraft }): ReactElement {
  const project = useProject();
  const dispatch = useAppDispatch();
  const remove = useRemoveRecord();
  const saved = useRecord('shape', draft.shapeId);
  const [naming, setNaming] = useState(false);
  const [busy, setBusy] = useState(false);
  const keep = (next: ShapeDraft | null): void => void dispatch(drawingKept(next));
  const label = PART_LABELS[draft.parts[0].type];
  const shorter = withoutVertex(draft, !saved);

  async function save(): Promise<void> {
    const { layerId } = draft.fields;
    const changes: Change[] = [{ kind: 'shape', id: draft.shapeId, fields: shapeOf(draft) }];
    if (!project.get('layer', layerId)) {
      const name = `Drawing ${project.everLogged('layer').filter(({ type }) => type === 'drawing').length + 1}`;
      changes.unshift({
        kind: 'layer',
        id: layerId,
        fields: { name, type: 'drawing', pictures: [], scene: null },
      });
    }
    setBusy(true);
    try {
      await project.saveAll(changes);
      dispatch(layerLookSet({ id: layerId, visible: true }));
      keep(null);
      notify.saved(`Saved in ${project.get('layer', layerId)!.name}`);
    } catch (cause) {
      setBusy(false);
      notify.failed(`Not saved. ${failureText(cause)}`);
    }
  }

  async function leave(): Promise<void> {
    const untouched = saved
      ? sameContent(shapeOf(draft), fieldsOf(saved))
      : draft.parts[0].paths[0].length === 0;
    const question = { title: 'Discard this drawing?', message: 'What you changed has not been saved.' };
    if (untouched || (await ask({ ...question, confirmLabel: 'Discard', destructive: true }))) keep(null);
  }

  const saveButton = <ActionButton label="Save" busy={busy} disabled={!isComplete(draft)} onPress={save} />;
  return (
    <>
      <Sheet
        visible
        modal={false}
        title={draft.fields.name || (saved ? label : `New ${label.toLowerCase()}`)}
        onClose={leave}
        actions={
          <>
            <IconAction
              icon="backspace-outline"
              label="Remove vertex"
              disabled={!shorter}
              onPress={() => keep(shorter)}
            />
            {saved && (
              <IconAction
                icon="trash-outline"
                label="Delete shape"
                onPress={async () => (await remove(saved)) && keep(null)}
              />
            )}
          </>
        }
      >
        <AppText variant="label" tone="label" aria-live="polite">
          {hintFor(draft, !saved)}
        </AppText>
        <ButtonRow>
          <ActionButton kind="secondary" label="Name, colour" onPress={() => setNaming(true)} />
          {saveButton}
        </ButtonRow>
      </Sheet>
      <Sheet visible={naming} title="Name and colour" onClose={() => setNaming(false)} footer={saveButton}>
        <Naming
          fields={draft.fields}
          onChange={(change) => keep({ ...draft, fields: { ...draft.fields, ...change } })}
        />
      </Sheet>
    </>
  );
}

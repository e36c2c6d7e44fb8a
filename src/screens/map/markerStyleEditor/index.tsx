import type { ReactElement } from 'react';

import { markerColors } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { IconAction } from '@/components/controls/IconAction';
import { FormScreen } from '@/components/form/FormScreen';
import { Segmented } from '@/components/form/Segmented';
import { TextField } from '@/components/form/TextField';
import { Swatches } from '@/components/records/Swatches';
import { markerStyleRules, NEW_STYLE, styleUses } from '@/geology/markers/markerStyleForm';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useMarkerStyles } from '@/hooks/project/useMarkerStyles';
import { useProject } from '@/hooks/project/useProject';
import type { ScreenProps } from '@/navigation/routes';
import { BUILT_IN_STYLES, MARKER_SHAPES } from '@/records/kinds/markerStyle';
import { ask } from '@/state/questions';
import { capitalised, counted } from '@/util/wording';

import { StylePreview } from './components/StylePreview';

const SIZES = [
  { value: 10, label: 'Tiny' },
  { value: 14, label: 'Small' },
  { value: 18, label: 'Medium' },
  { value: 22, label: 'Large' },
  { value: 28, label: 'Huge' },
];

export function MarkerStyleEditorScreen({
  navigation,
  route,
}: ScreenProps<'MarkerStyleEditor'>): ReactElement {
  const { styleId } = route.params;
  const project = useProject();
  const rules = markerStyleRules(useMarkerStyles(), styleId);
  const builtIn = BUILT_IN_STYLES.find((style) => style.id === styleId);
  const form = useRecordForm({
    kind: 'markerStyle',
    recordId: styleId,
    blank: () => rules.toValues(builtIn ?? NEW_STYLE),
    rules: () => rules,
  });
  // A colour code that is half typed leaves the preview in the colour that the style had.
  const look = { ...form.fields, color: form.fields.color || (form.record ?? builtIn ?? NEW_STYLE).color };

  async function remove(): Promise<void> {
    const uses = styleUses([...project.all('point'), ...project.all('hole')]).get(styleId) ?? 0;
    const confirmed =
      uses === 0 ||
      (await ask({
        title: `Delete ${form.record?.name}?`,
        message: `${counted(uses, 'marker')} will stay on the map, drawn in the default style. Restoring the style from Deleted records brings this look back.`,
        icon: 'trash-outline',
        confirmLabel: 'Delete',
        destructive: true,
      }));
    if (confirmed) await form.remove();
  }

  return (
    <FormScreen
      title={(form.record ?? builtIn)?.name ?? 'New style'}
      subtitle={builtIn && 'Built-in style'}
      onBack={navigation.goBack}
      actions={
        form.record && !builtIn && <IconAction icon="trash-outline" label="Delete style" onPress={remove} />
      }
      pinned={<StylePreview look={look} />}
      footer={
        <ButtonRow>
          <ActionButton kind="secondary" label="Cancel" onPress={navigation.goBack} />
          {/* An untouched built-in style gets no record, which could only conflict in a merge. */}
          <ActionButton
            label="Save"
            onPress={builtIn && !form.unsaved ? navigation.goBack : form.saveAndClose}
          />
        </ButtonRow>
      }
    >
      <TextField label="Style name" {...form.field('name')} />
      <Swatches
        label="Shape"
        perRow={MARKER_SHAPES.length}
        swatches={MARKER_SHAPES.map((shape) => ({
          ...look,
          shape,
          name: capitalised(shape),
          chosen: shape === look.shape,
        }))}
        onPick={({ shape }) => form.set({ shape })}
      />
      <Segmented
        label="Size"
        options={SIZES}
        value={look.sizePx}
        onChange={(sizePx) => form.set({ sizePx })}
      />
      <Swatches
        label="Colour"
        perRow={6}
        swatches={Object.entries(markerColors).map(([name, color]) => ({
          ...look,
          color,
          name,
          chosen: color === form.fields.color,
        }))}
        onPick={({ color }) => form.set({ color })}
      />
      <TextField label="Colour code" autoCapitalize="characters" {...form.field('color')} />
    </FormScreen>
  );
}

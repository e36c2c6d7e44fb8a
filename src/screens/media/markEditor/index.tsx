import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { inkColors, size } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { IconAction } from '@/components/controls/IconAction';
import { Screen } from '@/components/controls/Screen';
import { NumberField } from '@/components/form/NumberField';
import { Segmented } from '@/components/form/Segmented';
import { TextField } from '@/components/form/TextField';
import { MarkedPicture } from '@/components/media/MarkedPicture';
import { DrawingSurface } from '@/components/media/MarkedPicture/DrawingSurface';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useOwnerTitle } from '@/hooks/project/useOwnerTitle';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/routes';
import { blankSketch, type Mark, type MediaFields, pictureSize, type Spot } from '@/records/kinds/media';
import { fieldsOf } from '@/records/register';
import { parseTypedNumber } from '@/util/typedNumber';
import { toMetres } from '@/util/units';

import { InkRow } from './components/InkRow';
import { useStrokes } from './useStrokes';

type Tool = Mark['tool'] | 'eraser';

const TOOL_LABELS: Record<Tool, string> = {
  pen: 'Pen',
  arrow: 'Arrow',
  text: 'Text',
  scale: 'Scale',
  eraser: 'Eraser',
};
const SKETCH_TOOLS: Tool[] = ['pen', 'eraser'];
const PHOTO_TOOLS: Tool[] = ['arrow', 'text', 'scale', 'eraser'];

/** Draws a sketch sheet, or annotates a photo. */
export function MarkEditorScreen({ route: { params }, navigation }: ScreenProps<'MarkEditor'>): ReactElement {
  const { lengthUnit: unit } = useSettings();
  const [newSketch] = useState(() => blankSketch(params.ownerId, new Date().toISOString()));
  const form = useRecordForm<'media', Pick<MediaFields, 'marks' | 'grid'>>({
    kind: 'media',
    recordId: params.mediaId,
    blank: () => newSketch,
    rules: (saved) => ({
      toValues: ({ marks, grid }) => ({ marks, grid }),
      parse: (values) => ({ ...(saved ? fieldsOf(saved) : newSketch), ...values }),
    }),
  });
  const { marks, grid } = form.values;
  const sketch = form.fields.type === 'sketch';
  const tools = sketch ? SKETCH_TOOLS : PHOTO_TOOLS;
  const [tool, setTool] = useState(tools[0]);
  const [color, setColor] = useState<string>(sketch ? inkColors.Black : inkColors.Yellow);
  const [text, setText] = useState('');
  const [length, setLength] = useState('');
  const [refused, setRefused] = useState<Tool | null>(null);
  const strokes = useStrokes(marks, (next) => form.set({ marks: next }), pictureSize(form.fields));

  const lengthM = toMetres(parseTypedNumber(length) ?? NaN, unit);
  const lacking = (tool === 'text' && text.trim() === '') || (tool === 'scale' && !(lengthM > 0));
  const showsError = lacking && refused === tool;

  function begin(spot: Spot): void {
    if (lacking) return setRefused(tool);
    // The picture grows as the keyboard goes, which would move it under the finger.
    if (Keyboard.isVisible()) return Keyboard.dismiss();
    if (tool === 'eraser') return strokes.begin(spot, tool);
    strokes.begin(spot, {
      tool,
      color,
      text: tool === 'text' ? text.trim() : '',
      lengthM: tool === 'scale' ? lengthM : null,
    });
  }

  return (
    <Screen
      title={sketch ? 'Sketch' : 'Annotate'}
      subtitle={useOwnerTitle(params.ownerId)}
      onBack={navigation.goBack}
      actions={
        <>
          {sketch && (
            <IconAction
              icon={grid ? 'grid' : 'grid-outline'}
              label={grid ? 'Hide grid' : 'Show grid'}
              onPress={() => form.set({ grid: !grid })}
            />
          )}
          <IconAction
            icon="arrow-undo-outline"
            label="Undo"
            repeatable
            disabled={!strokes.canUndo}
            onPress={strokes.undo}
          />
        </>
      }
      footer={
        <ActionButton
          label="Save"
          disabled={!form.record && marks.length === 0}
          onPress={form.saveAndClose}
        />
      }
    >
      <View style={styles.tools}>
        <Segmented
          label="Tool"
          hideLabel
          options={tools.map((value) => ({ value, label: TOOL_LABELS[value] }))}
          value={tool}
          onChange={setTool}
        />
        <InkRow value={color} onChange={setColor} />
        {tool === 'text' && (
          <TextField
            label="Text, then tap its place"
            value={text}
            onChangeText={setText}
            error={showsError ? 'Type the text first' : undefined}
          />
        )}
        {tool === 'scale' && (
          <NumberField
            label="Known length, then drag along it"
            unit={unit}
            value={length}
            onChangeText={setLength}
            error={showsError ? 'Type a length over 0 first' : undefined}
          />
        )}
      </View>
      <MarkedPicture
        media={{ ...form.fields, marks: strokes.shown }}
        overlay={(scale) => (
          <DrawingSurface
            label="Drawing area"
            scale={scale}
            onDown={begin}
            onMove={strokes.move}
            onUp={strokes.end}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { gap: 8, paddingHorizontal: size.gutter, paddingBottom: size.gap },
});

import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { Icon } from '@/components/controls/Icon';
import { IconAction } from '@/components/controls/IconAction';
import { Sheet } from '@/components/controls/Sheet';
import { Tappable } from '@/components/controls/Tappable';
import { FieldFrame, fieldStyles } from '@/components/form/FieldFrame';
import { StyleSymbol } from '@/components/records/MarkerSymbol';
import { useMarkerStyles } from '@/hooks/project/useMarkerStyles';
import { useProject } from '@/hooks/project/useProject';
import { styleOrDefault } from '@/records/kinds/markerStyle';
import type { MarkerKind } from '@/visibility/view';

const LABEL = 'Marker style';

interface Props {
  kind: MarkerKind;
  value: string;
  onChange: (styleId: string) => void;
}

/** Picks a style by its symbol, and leads to the style editor. A style made from here is chosen. */
export function MarkerStyleField({ kind, value, onChange }: Props): ReactElement {
  const navigation = useNavigation();
  const project = useProject();
  const markerStyles = useMarkerStyles();
  const [open, setOpen] = useState(false);
  const chosen = styleOrDefault(markerStyles, value, kind);

  const awaitedId = useRef<string | null>(null);
  useEffect(() => {
    const made = markerStyles.find((style) => style.id === awaitedId.current);
    if (!made) return;
    awaitedId.current = null;
    onChange(made.id);
  }, [markerStyles, onChange]);

  function edit(styleId: string): void {
    setOpen(false);
    navigation.navigate('MarkerStyleEditor', { styleId });
  }

  function create(): void {
    awaitedId.current = project.newId();
    edit(awaitedId.current);
  }

  function pick(styleId: string): void {
    setOpen(false);
    onChange(styleId);
  }

  return (
    <FieldFrame
      label={LABEL}
      hint={chosen.id === value ? undefined : 'Its own style was deleted, so it is drawn in this one'}
    >
      <Tappable
        role="combobox"
        aria-label={LABEL}
        aria-expanded={open}
        aria-valuetext={chosen.name}
        onPress={() => setOpen(true)}
        style={[fieldStyles.box, styles.opener]}
      >
        <StyleSymbol look={chosen} />
        <AppText variant="cardTitle" numberOfLines={1} style={styles.fill}>
          {chosen.name}
        </AppText>
        <Icon name="chevron-down" size={20} tone="label" />
      </Tappable>
      <Sheet
        visible={open}
        title={LABEL}
        onClose={() => setOpen(false)}
        footer={<ActionButton kind="secondary" icon="add" label="New style" onPress={create} />}
      >
        <View>
          {markerStyles.map((style) => (
            <View key={style.id} style={styles.row}>
              <View style={styles.fill}>
                <ChoiceRow
                  role="radio"
                  label={style.name}
                  checked={style === chosen}
                  leading={<StyleSymbol look={style} box={32} />}
                  trailing={style === chosen && <Icon name="checkmark" tone="accent" />}
                  onPress={() => pick(style.id)}
                />
              </View>
              <IconAction
                icon="create-outline"
                tone="label"
                label={`Edit ${style.name}`}
                onPress={() => edit(style.id)}
              />
            </View>
          ))}
        </View>
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  opener: { paddingHorizontal: size.gap + 2, gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
});

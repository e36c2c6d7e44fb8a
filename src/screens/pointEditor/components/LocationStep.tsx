import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { PositionFields } from '@/components/PositionFields';
import { TextField } from '@/components/TextField';

import type { PointForm } from '../usePointForm';

/** Stays mounted while hidden, so that a fix still arrives while the rock is being described. */
export function LocationStep({ form, shown }: { form: PointForm; shown: boolean }): ReactElement {
  return (
    <View style={shown ? styles.shown : styles.hidden}>
      <TextField label="Point ID" autoCapitalize="characters" {...form.field('name')} />
      <PositionFields
        value={form.values.position}
        error={form.errors.position}
        onChange={(position) => form.set({ position })}
        onAdopt={(position) => form.adopt({ position })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ shown: { gap: size.gap }, hidden: { display: 'none' } });

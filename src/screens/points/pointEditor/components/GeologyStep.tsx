import type { ReactElement } from 'react';

import { TextField } from '@/components/form/TextField';
import { CodePicker } from '@/components/records/CodePicker';
import { ROCK_CODE_FIELDS } from '@/records/kinds/code';

import type { PointForm } from '../usePointForm';

export function GeologyStep({ form }: { form: PointForm }): ReactElement {
  return (
    <>
      {ROCK_CODE_FIELDS.map((field) => (
        <CodePicker key={field} kind="point" field={field} form={form} />
      ))}
      <TextField
        multiline
        label="Description"
        placeholder="Colour, grain size, texture, outcrop"
        {...form.field('description')}
      />
    </>
  );
}

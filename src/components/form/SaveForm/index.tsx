import type { ComponentProps, ReactElement } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { FormScreen } from '@/components/form/FormScreen';

interface Props extends Omit<ComponentProps<typeof FormScreen>, 'footer'> {
  onBack: () => void;
  onSave: () => void;
}

/** A one-screen form that ends in Cancel and Save. */
export function SaveForm({ onSave, ...screen }: Props): ReactElement {
  return (
    <FormScreen
      {...screen}
      footer={
        <ButtonRow>
          <ActionButton kind="secondary" label="Cancel" onPress={screen.onBack} />
          <ActionButton label="Save" onPress={onSave} />
        </ButtonRow>
      }
    />
  );
}

import type { ReactElement } from 'react';

import { ChoiceRow, type ChoiceRowProps } from '@/components/ChoiceRow';
import { Icon } from '@/components/Icon';

interface Props extends ChoiceRowProps {
  value: boolean | 'mixed';
  onChange: (value: boolean) => void;
}

export function CheckRow({ value, onChange, ...row }: Props): ReactElement {
  const icon = value === 'mixed' ? 'remove-circle' : value ? 'checkbox' : 'square-outline';
  return (
    <ChoiceRow
      {...row}
      role="checkbox"
      checked={value}
      onPress={() => onChange(value !== true)}
      trailing={<Icon name={icon} size={26} tone={value ? 'accent' : 'label'} />}
    />
  );
}

import type { ReactElement } from 'react';

import { ChoiceRow, type ChoiceRowProps } from '@/components/controls/ChoiceRow';
import { SwitchTrack } from '@/components/controls/SwitchTrack';

interface Props extends ChoiceRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  return (
    <ChoiceRow
      {...row}
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchTrack on={value} />}
    />
  );
}

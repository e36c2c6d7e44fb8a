import type { ReactElement } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { Banner } from '@/components/controls/Banner';
import type { ExtensionOffer } from '@/hooks/form/extendedHole';
import { useSettings } from '@/hooks/useSettings';
import { lengthLabel } from '@/util/units';

export interface ExtendingForm {
  extension: ExtensionOffer | null;
}

/** Offers to deepen the hole for a record below its total depth. Otherwise it draws nothing. */
export function ExtendHole({ form: { extension } }: { form: ExtendingForm }): ReactElement | null {
  const { lengthUnit } = useSettings();
  if (!extension) return null;
  const depth = lengthLabel(extension.toM, lengthUnit);
  return extension.accepted ? (
    <Banner icon="arrow-down" message={`Saving will extend the hole to ${depth}.`} />
  ) : (
    <ActionButton
      kind="secondary"
      icon="arrow-down"
      label={`Extend the hole to ${depth}`}
      onPress={extension.accept}
    />
  );
}

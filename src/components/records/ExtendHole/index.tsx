import type { ReactElement } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { isBelowTotalDepth } from '@/geology/intervals/intervals';
import { useProject, useRecord } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import { fieldsOf } from '@/records/register';
import { notify } from '@/state/notify';
import { failureText } from '@/storage/files/failure';
import { lengthLabel } from '@/util/units';

interface Props {
  holeId: string;
  /** The depth that a form wants to save. */
  depthM: number | null;
}

/** Offers to deepen a hole to a depth below its total depth. Otherwise it draws nothing. */
export function ExtendHole({ holeId, depthM }: Props): ReactElement | null {
  const project = useProject();
  const hole = useRecord('hole', holeId);
  const { lengthUnit } = useSettings();
  if (!hole || depthM === null || !isBelowTotalDepth(depthM, hole.totalDepthM)) return null;

  const depth = lengthLabel(depthM, lengthUnit);
  const extend = (): void =>
    void project.save('hole', holeId, { ...fieldsOf(hole), totalDepthM: depthM }).then(
      () => notify.saved(`${hole.name} is now ${depth} deep`),
      (cause) => notify.failed(`Not extended. ${failureText(cause)}`),
    );
  return (
    <ActionButton kind="secondary" icon="arrow-down" label={`Extend the hole to ${depth}`} onPress={extend} />
  );
}

import { sharePdf } from '@/device/files/printing';
import { holeLogPage } from '@/exchange/handOver/holeLogPage';
import type { Hole } from '@/records/register';
import { notify } from '@/state/notify';
import { failureText } from '@/storage/files/failure';

import { useSettings } from '../useSettings';
import { useProject } from './useProject';

export function usePrintHoleLog(): (hole: Hole) => Promise<void> {
  const project = useProject();
  const { lengthUnit, planeNotation } = useSettings();
  return async (hole) => {
    try {
      await sharePdf(
        `${project.settings.name}-${hole.name}-log`,
        holeLogPage(project, hole, lengthUnit, planeNotation),
      );
    } catch (cause) {
      notify.failed(`The PDF was not made. ${failureText(cause)}`);
    }
  };
}

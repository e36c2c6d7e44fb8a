import { sharePdf } from '@/device/files/printing';
import { holeLogPage } from '@/exchange/handOver/holeLogPage';
import type { Hole } from '@/records/register';
import { notify } from '@/state/notify';
import { failureText } from '@/storage/files/failure';

import { useProject } from './useProject';

export function usePrintHoleLog(): (hole: Hole) => Promise<void> {
  const project = useProject();
  return (hole) =>
    sharePdf(`${project.settings.name}-${hole.name}-log`, holeLogPage(project, hole)).catch((cause) =>
      notify.failed(`The PDF was not made. ${failureText(cause)}`),
    );
}

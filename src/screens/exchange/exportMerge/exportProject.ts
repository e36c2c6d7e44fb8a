import { shareStoredFile } from '@/device/files/sharing';
import { writeProjectArchive } from '@/exchange/archive/projectArchive';
import { notify } from '@/state/notify';
import { ask } from '@/state/questions';
import { trackRecorder } from '@/state/trackRecording';
import { type ArchiveScope, noteExport } from '@/storage/project/exportLog';
import type { OpenProject } from '@/storage/project/openProject';
import type { OnProgress } from '@/util/progress';
import { counted } from '@/util/wording';

/** A second share sheet that opened by itself would be taken for the first, and closed. */
function wantsPart(part: number, parts: number): Promise<boolean> {
  return ask({
    title: `Send part ${part} of ${parts}`,
    message: 'The project is too large for one archive. Each part holds a share of the media: keep them all.',
    icon: 'share-outline',
    confirmLabel: 'Send',
    cancelLabel: 'Stop',
  });
}

/** Writes the project's archive and offers each part to the share sheet. False if the user stops between parts. */
export async function exportProject(
  project: OpenProject,
  scope: ArchiveScope,
  onProgress: OnProgress,
): Promise<boolean> {
  // A track that is being recorded has its latest vertices outside its record.
  await trackRecorder.checkpoint();
  const { parts, absentFiles, versions } = await writeProjectArchive(project, scope, onProgress);
  for (const [place, { name, path }] of parts.entries()) {
    if (parts.length > 1 && !(await wantsPart(place + 1, parts.length))) {
      notify.info('The export was stopped before its last part, and does not count as a backup.');
      return false;
    }
    await shareStoredFile({ name, mimeType: 'application/zip' }, project.files, path);
  }
  await noteExport(project, scope, versions);
  const written =
    parts.length > 1 ? `Archive written in ${parts.length} parts. Keep them all.` : 'Archive written.';
  if (absentFiles === 0) notify.saved(written);
  else
    notify.info(
      `${written} It lacks ${counted(absentFiles, 'media file')} that this device has lost or holds damaged.`,
    );
  return true;
}

import { shareStoredFile } from '@/device/sharing';
import { writeProjectArchive } from '@/exchange/archive/projectArchive';
import { counted } from '@/geology/wording';
import { notify } from '@/state/notify';
import { trackRecorder } from '@/state/trackRecording';
import { type ArchiveScope, noteExport } from '@/storage/exportLog';
import type { OpenProject } from '@/storage/openProject';
import type { OnProgress } from '@/storage/pacing';

/** Writes the project's archive and offers each part to the share sheet. */
export async function exportProject(
  project: OpenProject,
  scope: ArchiveScope,
  onProgress: OnProgress,
): Promise<void> {
  // A track that is being recorded has its latest vertices outside its record.
  await trackRecorder.checkpoint();
  const { parts, absentFiles, versions } = await writeProjectArchive(project, scope, onProgress);
  for (const { name, path } of parts)
    await shareStoredFile({ name, mimeType: 'application/zip' }, project.files, path);
  await noteExport(project, scope, versions);
  const written =
    parts.length > 1 ? `Archive written in ${parts.length} parts. Keep them all.` : 'Archive written.';
  if (absentFiles === 0) notify.saved(written);
  else
    notify.info(`${written} It lacks ${counted(absentFiles, 'media file')} that this device does not have.`);
}

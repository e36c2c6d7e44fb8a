import { shareStoredFile } from '@/device/files/sharing';
import { faultList } from '@/exchange/archive/faults';
import { writeProjectArchive } from '@/exchange/archive/projectArchive';
import type { LongJob } from '@/hooks/useLongJob';
import { notify } from '@/state/notify';
import { ask, tell } from '@/state/questions';
import { trackRecorder } from '@/state/trackRecording';
import { type ArchiveScope, noteExport } from '@/storage/project/exportLog';
import type { OpenProject } from '@/storage/project/openProject';

type Written = Awaited<ReturnType<typeof writeProjectArchive>>;

/** Neither a share sheet nor a browser's download says whether the user went through with it. */
function wasSent(part: number, parts: number): Promise<boolean> {
  const inParts = 'The project is too large for one archive: keep all its parts. ';
  return ask({
    title: `Was ${parts > 1 ? `part ${part} of ${parts}` : 'the archive'} sent or saved?`,
    message: `${parts > 1 ? inParts : ''}It counts as a backup only once it is safe outside this app.`,
    icon: 'share-outline',
    confirmLabel: part < parts ? 'Yes, send next' : 'Yes',
    cancelLabel: 'No',
  });
}

async function send(
  project: OpenProject,
  scope: ArchiveScope,
  { parts, faults, versions }: Written,
): Promise<boolean> {
  if (faults.length > 0) await tell('The archive will not bring these back', faultList(faults));
  for (const [place, { name, path }] of parts.entries()) {
    await shareStoredFile({ name, mimeType: 'application/zip' }, project.files, path);
    if (await wasSent(place + 1, parts.length)) continue;
    notify.info('This export does not count as a backup.');
    return false;
  }
  await noteExport(project, scope, versions);
  notify.saved('Archive exported');
  return true;
}

/** Writes the project's archive and offers each part to the share sheet. True if the user says that all were sent. */
export async function exportProject(
  open: () => Promise<OpenProject>,
  scope: ArchiveScope,
  { run }: Pick<LongJob, 'run'>,
): Promise<boolean> {
  let written: Written | undefined;
  let sent = false;
  await run('Writing the archive', async (onProgress) => {
    // A track that is being recorded has its latest vertices outside its record.
    await trackRecorder.checkpoint();
    written = await writeProjectArchive(await open(), scope, onProgress);
  });
  // A job of its own, so that no progress dialog lies under the questions.
  if (written) await run('Sending', async () => void (sent = await send(await open(), scope, written!)));
  return sent;
}

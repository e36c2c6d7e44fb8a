import { pickFile } from '@/device/files/filePicker';
import { shareStoredFile } from '@/device/files/sharing';
import { faultList } from '@/exchange/archive/faults';
import { exportCollection, importCollection } from '@/exchange/collections';
import { useProject } from '@/hooks/project/useProject';
import { type LongJob, useLongJob } from '@/hooks/useLongJob';
import type { Collection } from '@/records/register';
import { notify } from '@/state/notify';
import { tell } from '@/state/questions';
import { failureText } from '@/storage/files/failure';
import { readSpecimens } from '@/storage/media/findSimilar';
import { vectorsOf } from '../findSimilar/photoVectors';

interface CollectionFiles {
  job: LongJob;
  importOne(): Promise<void>;
  exportOne(collection: Collection): Promise<void>;
}

export function useCollectionFiles(): CollectionFiles {
  const project = useProject();
  const job = useLongJob();
  return {
    job,
    async importOne() {
      // Outside the job: a browser may never say that its picker was closed.
      const file = await pickFile().catch((cause) => notify.failed(failureText(cause)));
      if (!file) return;
      let outcome = '';
      await job.run('Importing the collection', async (onProgress) => {
        outcome = await importCollection(project, file, onProgress);
      });
      file.release();
      if (!outcome) return;
      await job.run('Reading photos for Find similar', async (onProgress) => {
        await readSpecimens(project, vectorsOf(project), project.all('specimen'), onProgress);
      });
      notify.info(outcome);
    },
    exportOne: (collection) =>
      job.run('Exporting the collection', async (onProgress) => {
        const { parts, faults } = await exportCollection(project, collection, onProgress);
        if (faults.length > 0) await tell('The file is not complete', faultList(faults));
        for (const { name, path } of parts)
          await shareStoredFile({ name, mimeType: 'application/zip' }, project.files, path);
      }),
  };
}

import { useEffect, useRef, useState } from 'react';

import { pickFile } from '@/device/files/filePicker';
import type { PickedFile } from '@/device/files/pickedFile';
import {
  applyImport,
  type DipSense,
  type ImportPlan,
  planImport,
} from '@/exchange/tables/importing/importPlan';
import { useProject } from '@/hooks/project/useProject';
import type { LongJob } from '@/hooks/useLongJob';
import { notify } from '@/state/notify';
import { failureText } from '@/storage/files/failure';
import { counted } from '@/util/wording';
import { markerIdOf } from '@/visibility/hiddenAmong';

interface Choice {
  file: PickedFile;
  dips?: DipSense;
}

interface TableImport {
  /** Null until a file is chosen. */
  plan: ImportPlan | null;
  newCount: number;
  /** The points and holes that the last import added, or added to. */
  importedMarkerIds: readonly string[];
  addFile(): void;
  removeFile(index: number): void;
  answerDips(index: number, dips: DipSense): void;
  apply(): void;
  cancel(): void;
}

/** The chosen files and their preview, which is planned again whenever a file or an answer changes. */
export function useTableImport(job: LongJob): TableImport {
  const project = useProject();
  const [preview, setPreview] = useState<{ choices: Choice[]; plan: ImportPlan } | null>(null);
  const [importedMarkerIds, setImportedMarkerIds] = useState<string[]>([]);
  const choices = preview?.choices ?? [];
  const newCount = preview?.plan.files.reduce((sum, file) => sum + file.newCount, 0) ?? 0;

  const picked = useRef<PickedFile[]>([]);
  useEffect(() => {
    const files = picked.current;
    return () => files.forEach((file) => file.release());
  }, []);

  const choose = (next: Choice[]): Promise<void> =>
    job.run('Reading tables', async (onProgress) => {
      const files = next.map(({ file }) => file);
      const plan = await planImport(files, project, {
        positiveDips: next.map(({ dips }) => dips),
        onProgress,
      });
      setPreview(next.length > 0 ? { choices: next, plan } : null);
    });

  async function addFile(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    picked.current.push(file);
    await choose([...choices, { file }]);
  }

  const apply = (plan: ImportPlan): Promise<void> =>
    job.run(
      'Importing',
      async (onProgress) => {
        await applyImport(plan, project, onProgress);
        setImportedMarkerIds(
          plan.records.flatMap(({ kind, id }) => project.get(kind, id) ?? []).map(markerIdOf),
        );
        setPreview(null);
        notify.saved(`Imported ${counted(newCount, 'row')}`);
      },
      { cancellable: false },
    );

  return {
    plan: preview?.plan ?? null,
    newCount,
    importedMarkerIds,
    addFile: () => void addFile().catch((cause) => notify.failed(failureText(cause))),
    removeFile: (index) => void choose(choices.filter((_, at) => at !== index)),
    answerDips: (index, dips) =>
      void choose(choices.map((choice, at) => (at === index ? { ...choice, dips } : choice))),
    apply: () => void (preview && apply(preview.plan)),
    cancel: () => setPreview(null),
  };
}

import { useEffect, useRef, useState } from 'react';

import { pickFile } from '@/device/files/filePicker';
import type { PickedFile } from '@/device/files/pickedFile';
import { readPreference, writePreference } from '@/device/files/preferences';
import { applyImport, type ImportPlan, planImport } from '@/exchange/tables/importing/importPlan';
import {
  type Corrections,
  type Remembered,
  rememberedSchema,
  remembering,
} from '@/exchange/tables/reading/corrections';
import { useProject } from '@/hooks/project/useProject';
import type { LongJob } from '@/hooks/useLongJob';
import { useSettings } from '@/hooks/useSettings';
import { notify } from '@/state/notify';
import { failureText } from '@/storage/files/failure';
import { counted } from '@/util/wording';
import { markerIdOf } from '@/visibility/hiddenAmong';

interface Choice {
  file: PickedFile;
  /** Absent until the user changes something. */
  corrections?: Corrections;
}

interface TableImport {
  /** Null until a file is chosen. */
  plan: ImportPlan | null;
  newCount: number;
  /** The points and holes that the last import added, or added to. */
  importedMarkerIds: readonly string[];
  addFile(): void;
  removeFile(index: number): void;
  correct(index: number, corrections: Corrections): void;
  isCorrected(index: number): boolean;
  apply(): void;
  cancel(): void;
}

const readRemembered = async (): Promise<Remembered> =>
  rememberedSchema.parse(await readPreference('tableReadings'));

async function remember({ files }: ImportPlan): Promise<void> {
  const remembered = files
    .filter(({ refusal }) => !refusal)
    .reduce(
      (all, { headerKey, corrections }) => remembering(all, headerKey, corrections),
      await readRemembered(),
    );
  await writePreference('tableReadings', remembered);
}

/** The chosen files and their preview, which is planned again whenever a file or its reading changes. */
export function useTableImport(job: LongJob): TableImport {
  const [project, { initials }] = [useProject(), useSettings()];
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
      const [files, corrections] = [next.map(({ file }) => file), next.map((choice) => choice.corrections)];
      const plan = await planImport(files, project, {
        corrections,
        remembered: await readRemembered(),
        initials,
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
        await remember(plan);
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
    correct: (index, corrections) =>
      void choose(choices.map((choice, at) => (at === index ? { ...choice, corrections } : choice))),
    isCorrected: (index) => !!choices[index].corrections,
    apply: () => void (preview && apply(preview.plan)),
    cancel: () => setPreview(null),
  };
}

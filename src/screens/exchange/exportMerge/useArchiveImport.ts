import { useEffect, useState } from 'react';

import { pickFile } from '@/device/files/filePicker';
import type { PickedFile } from '@/device/files/pickedFile';
import { faultList } from '@/exchange/archive/faults';
import { applyMerge, damagedFileLines, type MergePlan, planMerge } from '@/exchange/archive/merge';
import { carriedViewSchema, withArrivingMarkers } from '@/exchange/archive/projectArchive';
import { type Archive, readArchive } from '@/exchange/archive/readArchive';
import { useWorkspace } from '@/hooks/project/useWorkspace';
import type { LongJob } from '@/hooks/useLongJob';
import { withArrivals } from '@/mapping/layers/layerView';
import { layerViewSet } from '@/state/layers';
import { notify } from '@/state/notify';
import { tell } from '@/state/questions';
import { store } from '@/state/store';
import { visibilityChanged } from '@/state/visibility';
import { failureText } from '@/storage/files/failure';
import { type OnProgress, stage } from '@/util/progress';
import { counted } from '@/util/wording';
import { historyFrom } from '@/visibility/history';

export interface PendingImport {
  archive: Archive;
  /** Whether this device has the archive's own project. */
  known: boolean;
  /** Null until the user has said where another project's archive goes. */
  plan: MergePlan | null;
}

export interface ArchiveImport {
  pending: PendingImport | null;
  /** What the last merge added. */
  arrivedIds: string[];
  choose(): void;
  direct(into: 'itsOwn' | 'thisOne'): void;
  apply(): void;
  cancel(): void;
}

/** A new project is read from its files next, and a phone cannot hold a large one twice. */
async function applyAndRelease(plan: MergePlan, onProgress: OnProgress): Promise<string[]> {
  const damagedFiles = await applyMerge(plan, onProgress);
  plan.versions = [];
  return damagedFiles;
}

function takeView(archive: Archive, { project, newIds }: MergePlan): void {
  const carried = carriedViewSchema.parse(archive.view);
  const { visibility, layers } = store.getState();
  const isNew = (id: string): boolean => newIds.has(id);
  if (project && newIds.size === 0) return;
  const next = project
    ? withArrivingMarkers(visibility.present, carried.visibility, isNew)
    : carried.visibility;
  store.dispatch(visibilityChanged(historyFrom(next)));
  store.dispatch(layerViewSet(withArrivals(layers, carried.layers, isNew)));
}

function announce({ manifest: { name, part, parts } }: Archive, { project, counts }: MergePlan): void {
  const done = `${project ? 'Merged' : 'Imported'} ${parts > 1 ? `part ${part} of ${parts}` : name}`;
  if (counts.conflicting > 0) notify.info(`${done}, with ${counted(counts.conflicting, 'conflict')}`);
  else if (parts > 1 && !project) notify.info(`${done}. Merge the other parts in Export/Merge.`);
  else notify.saved(done);
}

export function useArchiveImport(job: LongJob): ArchiveImport {
  const workspace = useWorkspace();
  const { library } = workspace;
  const [file, setFile] = useState<PickedFile | null>(null);
  const [pending, setPending] = useState<PendingImport | null>(null);
  const [arrivedIds, setArrivedIds] = useState<string[]>([]);
  useEffect(() => () => file?.release(), [file]);

  async function planForItsOwn(archive: Archive, onProgress: OnProgress): Promise<MergePlan> {
    return planMerge(archive, await library.destinationOf(archive.manifest.projectId), onProgress);
  }

  function cancel(): void {
    setPending(null);
    setFile(null);
  }

  async function choose(): Promise<void> {
    const picked = await pickFile();
    if (!picked) return;
    setFile(picked);
    await job.run('Reading the archive', async (onProgress) => {
      const archive = await readArchive(picked, stage(onProgress, 0, 0.3));
      const { content, projectId } = archive.manifest;
      if (content !== 'project')
        throw new Error('This is a reference collection. Import it from the References tab.');
      const read = { archive, known: await library.has(projectId), plan: null };
      const mustAsk = workspace.project !== null && workspace.project.id !== projectId;
      setPending(mustAsk ? read : { ...read, plan: await planForItsOwn(archive, stage(onProgress, 0.3, 1)) });
    });
  }

  async function apply(): Promise<void> {
    if (!pending?.plan) return;
    const { archive, plan } = pending;
    let damagedFiles: string[] | undefined;
    await job.run(
      'Merging',
      async (onProgress) => void (damagedFiles = await applyAndRelease(plan, onProgress)),
    );
    if (!damagedFiles) return;
    const leftOut = damagedFiles;
    cancel();
    const open = async (onProgress: OnProgress): Promise<void> => {
      await workspace.switchTo(plan.projectId, onProgress);
      takeView(archive, plan);
      setArrivedIds([...plan.newIds]);
      announce(archive, plan);
      if (leftOut.length > 0 && workspace.project)
        void tell('Merged, without these files', faultList(damagedFileLines(workspace.project, leftOut)));
    };
    await job.run('Opening the project', open, { cancellable: false });
  }

  return {
    pending,
    arrivedIds,
    cancel,
    choose: () =>
      void choose().catch((cause) => notify.failed(`The file could not be opened. ${failureText(cause)}`)),
    direct: (into) =>
      void job.run('Comparing', async (onProgress) => {
        if (!pending || !workspace.project) return;
        const plan = await (into === 'thisOne'
          ? planMerge(pending.archive, workspace.project, onProgress)
          : planForItsOwn(pending.archive, onProgress));
        setPending({ ...pending, plan });
      }),
    apply: () => void apply(),
  };
}

import { type ReactElement, useEffect, useState } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { Banner } from '@/components/controls/Banner';
import { EmptyState } from '@/components/controls/EmptyState';
import { FieldRow } from '@/components/controls/FieldRow';
import { IconAction } from '@/components/controls/IconAction';
import { ProgressDialog } from '@/components/controls/ProgressDialog';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { DateField } from '@/components/form/DateField';
import { PickerField } from '@/components/form/PickerField';
import { RecordCard } from '@/components/records/RecordCard';
import { pickFile } from '@/device/files/filePicker';
import { useProject, useRecords } from '@/hooks/project/useProject';
import { useLongJob } from '@/hooks/useLongJob';
import type { Bbox } from '@/mapping/imagery/tiles';
import {
  COMPOSITE_NAMES,
  MAX_SCENE_BYTES,
  NOT_A_SCENE,
  readScene,
  type Scene,
} from '@/mapping/scenes/sceneFile';
import { addSceneLayer } from '@/mapping/scenes/sceneLayer';
import type { ListedScene, SceneSource } from '@/mapping/scenes/sceneSource';
import { type Composite, COMPOSITES } from '@/records/kinds/layer';
import { notify } from '@/state/notify';
import { failureText } from '@/storage/files/failure';
import { parseJsonOrNull } from '@/storage/files/format';
import { dayError } from '@/util/typedDay';

import { TabScroller } from './TabScroller';

interface Props {
  source: SceneSource;
  bbox: Bbox;
  where: string;
}

const OPTIONS = COMPOSITES.map((value) => ({ value, label: COMPOSITE_NAMES[value] }));

function dateFault(text: string): string | undefined {
  return text === '' || !dayError(text) ? undefined : 'Type a date like 2024-03-31';
}

async function pickScene(): Promise<Scene | null> {
  const file = await pickFile();
  if (!file) return null;
  try {
    if (file.size > MAX_SCENE_BYTES) throw new Error(NOT_A_SCENE);
    return readScene(parseJsonOrNull(new TextDecoder().decode(await file.read(0, file.size))));
  } finally {
    file.release();
  }
}

export function SpectralTab({ source, bbox: [west, south, east, north], where }: Props): ReactElement {
  const project = useProject();
  const layers = useRecords('layer');
  const job = useLongJob();
  const [composite, setComposite] = useState<Composite>('swir_lith');
  const [from, setFrom] = useState('');
  const [to, setTo] = useState('');
  const [attempt, setAttempt] = useState(0);
  const [{ scenes, failure }, setFound] = useState<{ scenes?: ListedScene[]; failure?: string }>({});
  const fromFault = dateFault(from);
  const toFault = dateFault(to) ?? (to && !fromFault && to < from ? 'This is before From' : undefined);
  const valid = !fromFault && !toFault;

  useEffect(() => {
    if (!valid) return;
    let current = true;
    source.listScenes([west, south, east, north], composite, { from: from || null, to: to || null }).then(
      (listed) => current && setFound({ scenes: listed }),
      (cause) => current && setFound({ failure: `The scenes could not be listed. ${failureText(cause)}` }),
    );
    return () => void (current = false);
  }, [source, west, south, east, north, composite, from, to, valid, attempt]);

  function add(get: () => Promise<Scene | null>): void {
    void job.run('Adding the scene', async (onProgress) => {
      const scene = await get();
      if (scene) notify.saved(`${await addSceneLayer(project, scene, onProgress)} is in the map’s layers`);
    });
  }

  const dateProps = { placeholder: 'Any date', plain: true };
  return (
    <TabScroller>
      <PickerField label="Composite" options={OPTIONS} value={composite} onChange={setComposite} />
      <FieldRow>
        <DateField label="From" {...dateProps} value={from} error={fromFault} onChangeText={setFrom} />
        <DateField label="To" {...dateProps} value={to} error={toFault} onChangeText={setTo} />
      </FieldRow>
      <SectionTitle title={`Scenes ${where}`} />
      {failure && (
        <Banner
          kind="error"
          message={failure}
          action={{ label: 'Try again', onPress: () => setAttempt(attempt + 1) }}
        />
      )}
      {valid && scenes?.length === 0 && (
        <EmptyState message="No scenes for this ground and these dates. Make one from a Landsat or Sentinel-2 GeoTIFF, as the manual’s Offline imagery page shows, and import it here." />
      )}
      {valid &&
        scenes?.map(({ id, name, date, cloudPct, synthetic }) => {
          const held = layers.some(({ scene }) => scene?.id === id);
          return (
            <RecordCard
              key={id}
              title={name}
              subtitle={synthetic ? 'Synthetic: not real ground' : undefined}
              facts={[
                { icon: 'calendar-outline', text: date },
                { icon: 'cloud-outline', text: cloudPct === null ? 'Cloud not known' : `${cloudPct}% cloud` },
              ]}
              trailing={
                <IconAction
                  icon={held ? 'checkmark-circle' : 'download-outline'}
                  label={held ? `${name} is downloaded` : `Download ${name}`}
                  disabled={held}
                  onPress={() => add(() => source.download(id))}
                />
              }
            />
          );
        })}
      {job.failure && <Banner kind="error" message={job.failure} />}
      <ActionButton
        kind="secondary"
        icon="document-outline"
        label="Import a scene file"
        onPress={() => add(pickScene)}
      />
      <ProgressDialog {...job.dialog} />
    </TabScroller>
  );
}

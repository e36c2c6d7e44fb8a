import type { ReactElement } from 'react';

import { IconAction } from '@/components/controls/IconAction';
import { SteppedForm } from '@/components/form/SteppedForm';
import { MediaStrip } from '@/components/media/MediaStrip';
import { useOwnerReady } from '@/components/media/MediaStrip/useOwnerReady';
import { useAutomaticFix } from '@/components/records/PositionFields/useAutomaticFix';
import { PointSamples } from '@/components/records/SampleList';
import { SiteFields } from '@/components/records/SiteFields';
import { StructureList } from '@/components/records/StructureList';
import { EyeAction } from '@/components/visibility/EyeAction';
import { HiddenReason } from '@/components/visibility/HiddenReason';
import type { PointValues } from '@/geology/points/pointForm';
import type { ScreenProps } from '@/navigation/routes';
import { ROCK_CODE_FIELDS } from '@/records/kinds/code';

import { AddButtons } from './components/AddButtons';
import { GeologyStep } from './components/GeologyStep';
import { usePointForm } from './usePointForm';

const [LOCATION, GEOLOGY] = [0, 1];

export function PointEditorScreen({ navigation, route }: ScreenProps<'PointEditor'>): ReactElement {
  const form = usePointForm(route.params?.pointId, route.params?.position);
  const { mustType } = useAutomaticFix(form);
  const whenReady = useOwnerReady(form);
  const logUnder = (screen: 'StructureEditor' | 'SampleEditor' | 'Compass') => (): Promise<void> =>
    whenReady(() => navigation.navigate(screen, { pointId: form.recordId }));

  return (
    <SteppedForm<PointValues>
      title={form.record?.name ?? 'New point'}
      subtitle={form.record ? undefined : form.values.name}
      onBack={navigation.goBack}
      actions={
        form.record && (
          <>
            <EyeAction marker={form.record} />
            <IconAction icon="trash-outline" label="Delete point" onPress={form.remove} />
          </>
        )
      }
      note={form.record && <HiddenReason marker={form.record} />}
      form={form}
      opensOn={mustType ? LOCATION : GEOLOGY}
      onSave={form.saveAndClose}
      steps={[
        {
          label: 'Location',
          fields: ['name', 'position'],
          content: <SiteFields kind="point" form={form} />,
        },
        {
          label: 'Geology',
          fields: [...ROCK_CODE_FIELDS, 'description'],
          content: (goTo) => <GeologyStep form={form} onPosition={() => goTo(LOCATION)} />,
          actions: <AddButtons form={form} />,
        },
        {
          label: 'Structures',
          content: (
            <StructureList
              pointId={form.recordId}
              onAdd={logUnder('StructureEditor')}
              onMeasure={logUnder('Compass')}
            />
          ),
        },
        {
          label: 'Samples',
          content: <PointSamples pointId={form.recordId} onAdd={logUnder('SampleEditor')} />,
        },
        { label: 'Media', content: <MediaStrip ownerId={form.recordId} form={form} /> },
      ]}
    />
  );
}

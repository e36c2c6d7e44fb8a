import type { ReactElement } from 'react';

import { EyeAction } from '@/components/EyeAction';
import { HiddenReason } from '@/components/HiddenReason';
import { IconAction } from '@/components/IconAction';
import { MediaStrip } from '@/components/MediaStrip';
import { PointSamples } from '@/components/SampleList';
import { SiteFields } from '@/components/SiteFields';
import { SteppedForm } from '@/components/SteppedForm';
import { StructureList } from '@/components/StructureList';
import { CODE_FIELDS } from '@/geology/code';
import type { PointValues } from '@/geology/pointForm';
import type { ScreenProps } from '@/navigation/routes';

import { GeologyStep } from './components/GeologyStep';
import { usePointForm } from './usePointForm';

export function PointEditorScreen({ navigation, route }: ScreenProps<'PointEditor'>): ReactElement {
  const form = usePointForm(route.params?.pointId, route.params?.position);

  /** A new point is saved before anything is logged under it. */
  const logUnder = (screen: 'StructureEditor' | 'SampleEditor' | 'Compass') => async (): Promise<void> => {
    const point = form.record ?? (await form.save());
    if (point) navigation.navigate(screen, { pointId: point.id });
  };

  return (
    <SteppedForm<PointValues>
      title={form.record?.name ?? 'New point'}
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
      onSave={form.saveAndClose}
      steps={[
        {
          label: 'Location',
          fields: ['name', 'position'],
          staysMounted: true,
          content: <SiteFields kind="point" form={form} />,
        },
        { label: 'Geology', fields: [...CODE_FIELDS, 'description'], content: <GeologyStep form={form} /> },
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

import { type ReactElement, useEffect } from 'react';

import { IconAction } from '@/components/controls/IconAction';
import { SteppedForm } from '@/components/form/SteppedForm';
import { useAutomaticFix } from '@/components/records/PositionFields/useAutomaticFix';
import { SiteFields } from '@/components/records/SiteFields';
import { EyeAction } from '@/components/visibility/EyeAction';
import { HiddenReason } from '@/components/visibility/HiddenReason';
import type { HoleValues } from '@/geology/holes/holeForm';
import type { ScreenProps } from '@/navigation/routes';

import { DrillingStep } from './components/DrillingStep';
import { useHoleForm } from './useHoleForm';

export function HoleEditorScreen({ navigation, route }: ScreenProps<'HoleEditor'>): ReactElement {
  const holeId = route.params?.holeId;
  const form = useHoleForm(holeId);
  useAutomaticFix(form);
  const hole = holeId ? form.record : undefined;

  const createdId = holeId || form.unsaved ? undefined : form.record?.id;
  useEffect(() => {
    if (createdId) navigation.replace('HoleLog', { holeId: createdId });
  }, [createdId, navigation]);

  return (
    <SteppedForm<HoleValues>
      title={holeId ? (form.record?.name ?? 'Drillhole') : 'New drillhole'}
      onBack={navigation.goBack}
      actions={
        hole && (
          <>
            <EyeAction marker={hole} />
            <IconAction icon="trash-outline" label="Delete drillhole" onPress={form.remove} />
          </>
        )
      }
      note={hole && <HiddenReason marker={hole} />}
      form={form}
      onSave={holeId ? form.saveAndClose : form.save}
      steps={[
        {
          label: 'Collar',
          fields: ['name', 'position'],
          content: <SiteFields kind="hole" form={form} />,
        },
        {
          label: 'Drilling',
          fields: ['azimuth', 'dip', 'totalDepth'],
          content: <DrillingStep form={form} />,
        },
      ]}
    />
  );
}

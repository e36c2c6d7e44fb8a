import type { ReactElement } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { Banner } from '@/components/controls/Banner';
import { FieldRow } from '@/components/controls/FieldRow';
import { IconAction } from '@/components/controls/IconAction';
import { Tappable } from '@/components/controls/Tappable';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { MarkedPicture } from '@/components/media/MarkedPicture';
import { MediaStrip } from '@/components/media/MediaStrip';
import { useOwnerReady } from '@/components/media/MediaStrip/useOwnerReady';
import { IntervalFields } from '@/components/records/IntervalFields';
import { coreBoxRules, nextCoreBox } from '@/geology/intervals/coreBoxes/coreBoxForm';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useChildren, useRecord } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/routes';
import { newestFirst } from '@/records/kinds/media';

export function CoreBoxEditorScreen({ route, navigation }: ScreenProps<'CoreBoxEditor'>): ReactElement {
  const { holeId, boxId } = route.params;
  const hole = useRecord('hole', holeId);
  const boxes = useChildren('coreBox', holeId);
  const runs = useChildren('run', holeId);
  const { lengthUnit: unit } = useSettings();
  const totalDepthM = hole?.totalDepthM ?? null;
  const form = useRecordForm({
    kind: 'coreBox',
    recordId: boxId,
    blank: () => nextCoreBox(holeId, boxes, totalDepthM),
    rules: (saved) =>
      coreBoxRules(
        holeId,
        boxes.filter(({ id }) => id !== saved?.id),
        totalDepthM,
        unit,
        runs,
      ),
  });
  const photo = newestFirst(useChildren('media', form.recordId)).at(0);
  // Other screens draw the ticks from the saved box, so a changed box is saved first, like a new one.
  const owner = { ...form, record: form.unsaved ? undefined : form.record };
  const whenSaved = useOwnerReady(owner);

  return (
    <FormScreen
      title={form.record ? `Core box ${form.record.number}` : 'New core box'}
      subtitle={hole?.name}
      onBack={navigation.goBack}
      actions={
        form.record && <IconAction icon="trash-outline" label="Delete core box" onPress={form.remove} />
      }
      footer={<ActionButton label="Save" onPress={form.saveAndClose} />}
    >
      <FieldRow>
        <NumberField label="Box number" {...form.field('number')} />
        <NumberField label="Rows with core" {...form.field('rows')} />
      </FieldRow>
      <IntervalFields form={form} />
      {photo && (
        <Tappable
          aria-label="Open the photo"
          style={{ aspectRatio: (photo.widthPx || 1) / (photo.heightPx || 1) }}
          onPress={() => whenSaved(() => navigation.navigate('MediaViewer', { mediaId: photo.id }))}
        >
          <MarkedPicture media={photo} unsavedBox={form.fields} />
        </Tappable>
      )}
      {photo && !photo.tray && (
        <Banner
          kind="warning"
          message="This photo has no depth ticks yet."
          action={{
            label: 'Place ticks',
            onPress: () => whenSaved(() => navigation.navigate('TrayEditor', { mediaId: photo.id })),
          }}
        />
      )}
      <MediaStrip ownerId={form.recordId} form={owner} types={['photo']} />
    </FormScreen>
  );
}

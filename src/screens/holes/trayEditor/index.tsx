import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Screen } from '@/components/controls/Screen';
import { NumberField } from '@/components/form/NumberField';
import { MarkedPicture } from '@/components/media/MarkedPicture';
import { middleCorners, trayRules, turned } from '@/geology/intervals/coreBoxes/trayFrame';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useOwnerTitle } from '@/hooks/project/useOwnerTitle';
import { useChildren, useRecord } from '@/hooks/project/useProject';
import type { ScreenProps } from '@/navigation/routes';
import { newestFirst, pictureSize } from '@/records/kinds/media';
import { fieldsOf, type Media } from '@/records/register';

import { CornerHandles } from './components/CornerHandles';

const TITLE = 'Depth ticks';

/** Lays a core box's depth ticks on its photo. */
export function TrayEditorScreen({ route, navigation }: ScreenProps<'TrayEditor'>): ReactElement {
  const photo = useRecord('media', route.params.mediaId);
  return photo ? (
    <TrayForm photo={photo} onBack={navigation.goBack} />
  ) : (
    <Screen title={TITLE} onBack={navigation.goBack} />
  );
}

function TrayForm({ photo, onBack }: { photo: Media; onBack: () => void }): ReactElement {
  const photos = newestFirst(useChildren('media', photo.ownerId));
  const form = useRecordForm({
    kind: 'media',
    recordId: photo.id,
    blank: () => fieldsOf(photo),
    rules: () => trayRules(fieldsOf(photo), photos),
  });
  const { corners } = form.values;
  const picture = pictureSize(photo);
  useEffect(() => {
    if (!corners) form.adopt({ corners: middleCorners(picture.width, picture.height) });
  });

  return (
    <Screen
      title={TITLE}
      subtitle={useOwnerTitle(photo.ownerId)}
      onBack={onBack}
      footer={
        <>
          <NumberField label="Last row filled" unit="%" {...form.field('lastRowPct')} />
          <ButtonRow>
            <ActionButton
              kind="secondary"
              icon="refresh"
              label="Turn ticks"
              onPress={() => form.set({ corners: corners && turned(corners) })}
            />
            <ActionButton label="Save" onPress={form.saveAndClose} />
          </ButtonRow>
        </>
      }
    >
      <View style={styles.advice}>
        <AppText variant="label" tone="label">
          Drag the four rings to the corners of the rows that hold core. Turn the ticks if they do not start
          at the shallowest core.
        </AppText>
      </View>
      <MarkedPicture
        media={form.fields}
        overlay={(scale) =>
          corners && (
            <CornerHandles
              {...picture}
              scale={scale}
              corners={corners}
              onChange={(moved) => form.set({ corners: moved })}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ advice: { paddingHorizontal: size.gutter, paddingBottom: size.gap } });

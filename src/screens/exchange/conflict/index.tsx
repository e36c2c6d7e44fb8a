import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { Banner } from '@/components/controls/Banner';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { EmptyState } from '@/components/controls/EmptyState';
import { IconAction } from '@/components/controls/IconAction';
import { Screen } from '@/components/controls/Screen';
import { comparedFields } from '@/exchange/archive/comparedFields';
import { separateCopy, writerOf } from '@/exchange/archive/review';
import { recordTitle } from '@/geology/recordTitle';
import { useAnyRecord } from '@/hooks/project/useDispute';
import { useProject, useProjectRevision } from '@/hooks/project/useProject';
import { useLongJob } from '@/hooks/useLongJob';
import { useSettings } from '@/hooks/useSettings';
import { editorOpener } from '@/navigation/recordEditors';
import type { ScreenProps } from '@/navigation/routes';
import { DISPUTE_LABELS } from '@/records/dispute';
import type { AnyRecord } from '@/records/register';
import { sidesOf } from '@/records/versions';
import { notify } from '@/state/notify';
import { ask } from '@/state/questions';
import { capitalised, counted, momentLabel } from '@/util/wording';

export function ConflictScreen({ navigation, route }: ScreenProps<'Compare'>): ReactElement {
  const project = useProject();
  useProjectRevision();
  const { lengthUnit } = useSettings();
  const job = useLongJob();
  const record = useAnyRecord(route.params.recordId);
  const dispute = project.disputeOf(route.params.recordId);
  if (!record || !dispute) {
    return (
      <Screen title="Compare" onBack={navigation.goBack}>
        <EmptyState message="This record has no conflict now." />
      </Screen>
    );
  }

  const heads = project.headsOf(record.kind, record.id);
  const live = sidesOf(heads.filter((head) => !head.deleted)).map(([side]) => side);
  const sides = live.length > 0 ? live : [record];
  const deletion = heads.find((head) => head.deleted);
  // The first side is the one that this device shows and edits, whoever wrote it.
  const ownerOf = (place: number): string => (place === 0 ? 'Mine' : writerOf(project, sides[place]));
  const held = project.descendantsOf(record.id).length;
  const inside = held > 0 ? ` It holds ${counted(held, 'record')}, kept or deleted with it.` : '';
  const edit = editorOpener(navigation, record);
  const keep = (kept: AnyRecord, others: AnyRecord[] = []): Promise<void> =>
    job.run('Saving', async () => {
      await project.resolve(
        kept,
        others.map((side) => separateCopy(project, side)),
      );
      notify.saved('Conflict resolved');
      navigation.goBack();
    });
  // Nothing brings back the side that is dropped, so a slip of a gloved thumb must not be enough.
  async function choose(kept: AnyRecord): Promise<void> {
    const dropped = sides.flatMap((side, place) =>
      side === kept ? [] : [place === 0 ? 'this device' : ownerOf(place)],
    );
    const confirmed = await ask({
      title: 'Keep only this version?',
      message: `The version from ${dropped.join(' and ')} is dropped, on every device that merges your next archive. This cannot be undone.`,
      icon: 'git-compare-outline',
      confirmLabel: 'Keep this one',
      destructive: true,
    });
    if (confirmed) await keep(kept);
  }

  const footer = (
    <>
      {job.failure && <Banner kind="error" message={job.failure} />}
      {sides.length === 1 ? (
        <ButtonRow>
          <ActionButton
            kind="destructive"
            label="Delete it"
            onPress={() => keep({ ...record, deleted: true })}
          />
          <ActionButton label="Keep it" onPress={() => keep(record)} />
        </ButtonRow>
      ) : (
        <ButtonRow>
          {sides.map((side, place) => (
            <ActionButton
              key={side.version}
              kind="secondary"
              label={`Keep ${place === 0 ? 'mine' : sides.length === 2 ? 'theirs' : ownerOf(place)}`}
              onPress={() => choose(side)}
            />
          ))}
        </ButtonRow>
      )}
      {sides.length > 1 && record.kind !== 'project' && (
        <ActionButton
          label={sides.length > 2 ? 'Keep all' : 'Keep both'}
          onPress={() => keep(sides[0], sides.slice(1))}
        />
      )}
    </>
  );
  return (
    <Screen
      title="Compare"
      subtitle={capitalised(recordTitle(record, lengthUnit))}
      onBack={navigation.goBack}
      actions={edit && <IconAction icon="create-outline" label="Edit mine" onPress={edit} />}
      scroll
      footer={footer}
    >
      {deletion && (
        <Banner
          kind="warning"
          message={`${DISPUTE_LABELS[dispute]}. It was deleted on ${writerOf(project, deletion)}.${inside}`}
        />
      )}
      {sides.length > 1 && (
        <AppText variant="label" tone="label">
          {edit
            ? 'To combine them, edit yours with the pencil, then keep it.'
            : 'Yours is used until you choose.'}
        </AppText>
      )}
      <View style={[styles.columns, styles.heading]}>
        {live.map((side, place) => (
          <View key={side.version} style={styles.column}>
            <AppText variant="strong">{sides.length > 1 ? ownerOf(place) : writerOf(project, side)}</AppText>
            <AppText variant="meta" tone="label">
              {momentLabel(side.updatedAt)}
            </AppText>
          </View>
        ))}
      </View>
      {comparedFields(project, sides, lengthUnit).map(({ label, texts, differs }) => (
        <View key={label} style={styles.field}>
          <AppText variant="label" tone={differs ? 'warning' : 'label'}>
            {differs ? `${label} (differs)` : label}
          </AppText>
          <View style={styles.columns}>
            {texts.map((text, place) => (
              <AppText key={place} style={styles.column}>
                {text}
              </AppText>
            ))}
          </View>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: size.gap },
  field: { padding: size.gap, gap: 4, borderRadius: size.radius, backgroundColor: palette.card },
  columns: { flexDirection: 'row', gap: size.gap },
  column: { flex: 1 },
});

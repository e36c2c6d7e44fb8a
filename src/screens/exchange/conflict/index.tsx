import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { Banner } from '@/components/controls/Banner';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { EmptyState } from '@/components/controls/EmptyState';
import { IconAction } from '@/components/controls/IconAction';
import { Screen } from '@/components/controls/Screen';
import { writerOf } from '@/exchange/archive/review';
import { type ComparedField, comparedFields } from '@/exchange/conflicts/comparedFields';
import { combining, differencesOf, keeping, keepingAll, type Picks } from '@/exchange/conflicts/resolutions';
import { distinctTitle, recordTitle } from '@/geology/recordTitle';
import { useRecordToSettle } from '@/hooks/project/useDispute';
import { useProject, useProjectRevision } from '@/hooks/project/useProject';
import { useRemoveRecord } from '@/hooks/project/useRemoveRecord';
import { useLongJob } from '@/hooks/useLongJob';
import { useSettings } from '@/hooks/useSettings';
import { editorOpener } from '@/navigation/recordEditors';
import type { ScreenProps } from '@/navigation/routes';
import { DISPUTE_LABELS } from '@/records/dispute';
import type { AnyRecord } from '@/records/register';
import { isOwnDeletion, sidesOf } from '@/records/versions';
import { notify } from '@/state/notify';
import { ask } from '@/state/questions';
import type { Resolution } from '@/storage/project/author';
import { capitalised, counted, momentLabel } from '@/util/wording';

import { ComparedRow } from './components/ComparedRow';

export function ConflictScreen({ navigation, route }: ScreenProps<'Compare'>): ReactElement {
  const project = useProject();
  useProjectRevision();
  const { lengthUnit, planeNotation } = useSettings();
  const job = useLongJob();
  const removeRecord = useRemoveRecord();
  const [picks, setPicks] = useState<Picks>({});
  const record = useRecordToSettle(route.params.recordId);
  const dispute = record && project.disputeOf(record.id);
  if (!record || !dispute) {
    return (
      <Screen title="Compare" onBack={navigation.goBack}>
        <EmptyState message="This record has no conflict now." />
      </Screen>
    );
  }

  const heads = project.headsOf(record.kind, record.id);
  const sides = sidesOf(heads).map(([side]) => side);
  const differences = new Map(differencesOf(heads).map((difference) => [difference.name, difference]));
  const clashes = ({ name, differs }: ComparedField): number =>
    Number(differs && !!differences.get(name)?.clash);
  const fields = comparedFields(project, sides, lengthUnit, planeNotation).sort(
    (a, b) => clashes(b) - clashes(a),
  );
  const deletion = heads.find(isOwnDeletion);
  // The first side is the one that this device shows and edits, whoever wrote it.
  const ownerOf = (place: number): string => (place === 0 ? 'Mine' : writerOf(project, sides[place]));
  const held = project.descendantsOf(record.id).length;
  const inside = held > 0 ? ` It holds ${counted(held, 'record')}, kept or deleted with it.` : '';
  const edit = editorOpener(navigation, record);

  const settle = (resolutions: Resolution[], notice = 'Conflict resolved'): Promise<void> =>
    job.run('Saving', async () => {
      await project.resolve(resolutions);
      notify.saved(notice);
      navigation.goBack();
    });
  const keep = (kept: AnyRecord): Promise<void> => settle([keeping(kept, heads)]);
  function keepAll(): void {
    const resolutions = keepingAll(project, heads);
    const titles = resolutions.map(({ change, replaced }) =>
      recordTitle({ ...replaced[0], ...change.fields } as AnyRecord, lengthUnit, planeNotation),
    );
    void settle(resolutions, `Kept ${titles.join(' and ')}`);
  }
  function combine(): void {
    const combined = combining(heads, picks);
    if (combined) void settle([combined]);
    else notify.failed('Tap the value to keep in each field that was changed on both.');
  }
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
            onPress={() => void removeRecord(record).then((removed) => removed && navigation.goBack())}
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
      {sides.length > 1 && (
        <ButtonRow>
          {record.kind !== 'project' && (
            <ActionButton
              kind="secondary"
              label={sides.length > 2 ? 'Keep all' : 'Keep both'}
              onPress={keepAll}
            />
          )}
          <ActionButton label="Combine" onPress={combine} />
        </ButtonRow>
      )}
    </>
  );
  return (
    <Screen
      title="Compare"
      subtitle={capitalised(distinctTitle(record, project, lengthUnit, planeNotation))}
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
          Combine keeps the ticked values. Yours are used until you choose.
        </AppText>
      )}
      <View style={[styles.columns, styles.heading]}>
        {sides.map((side, place) => (
          <View key={side.version} style={styles.column}>
            <AppText variant="strong">{sides.length > 1 ? ownerOf(place) : writerOf(project, side)}</AppText>
            <AppText variant="meta" tone="label">
              {momentLabel(side.updatedAt)}
            </AppText>
          </View>
        ))}
      </View>
      {fields.map((field) => {
        const difference = field.differs ? differences.get(field.name) : undefined;
        return (
          <ComparedRow
            key={field.name}
            field={field}
            owners={sides.map((_, place) => ownerOf(place))}
            difference={difference}
            picked={picks[field.name] ?? difference?.suggested}
            onPick={(place) => setPicks((last) => ({ ...last, [field.name]: place }))}
          />
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: size.gap },
  columns: { flexDirection: 'row', gap: size.gap },
  column: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { comparedFields, separateCopy, writerOf } from '@/exchange/archive/review';
import { DISPUTE_LABELS } from '@/geology/dispute';
import type { AnyRecord } from '@/geology/records';
import { recordTitle } from '@/geology/recordTitle';
import { sidesOf } from '@/geology/versions';
import { capitalised, momentLabel } from '@/geology/wording';
import { useLongJob } from '@/hooks/useLongJob';
import { useProject, useProjectRevision } from '@/hooks/useProject';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/routes';
import { notify } from '@/state/notify';

export function CompareScreen({ navigation, route }: ScreenProps<'Compare'>): ReactElement {
  const project = useProject();
  useProjectRevision();
  const { lengthUnit } = useSettings();
  const job = useLongJob();
  const record = project.index.find(route.params.recordId);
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
  const isMine = (side: AnyRecord): boolean => side.deviceId === project.author.deviceId;
  const keep = (kept: AnyRecord, others: AnyRecord[] = []): Promise<void> =>
    job.run('Saving', async () => {
      await project.resolve(
        kept,
        others.map((side) => separateCopy(project, side)),
      );
      notify.saved('Conflict resolved');
      navigation.goBack();
    });

  const footer = (
    <>
      {job.failure && <Banner kind="error" message={job.failure} />}
      {sides.map((side) => (
        <ActionButton
          key={side.version}
          kind="secondary"
          label={
            sides.length === 1
              ? 'Keep it'
              : isMine(side)
                ? 'Keep mine'
                : `Keep theirs (${writerOf(project, side)})`
          }
          onPress={() => keep(side)}
        />
      ))}
      {sides.length > 1 && record.kind !== 'project' && (
        <ActionButton
          label={sides.length > 2 ? 'Keep all' : 'Keep both'}
          onPress={() => keep(sides[0], sides.slice(1))}
        />
      )}
      {sides.length === 1 && (
        <ActionButton
          kind="destructive"
          label="Delete it, with all in it"
          onPress={() => keep({ ...record, deleted: true })}
        />
      )}
    </>
  );
  return (
    <Screen
      title="Compare"
      subtitle={capitalised(recordTitle(record, lengthUnit))}
      onBack={navigation.goBack}
      scroll
      footer={footer}
    >
      {deletion && (
        <Banner
          kind="warning"
          message={`${DISPUTE_LABELS[dispute]}. It was deleted on ${writerOf(project, deletion)}.`}
        />
      )}
      <View style={[styles.columns, styles.heading]}>
        {live.map((side) => (
          <View key={side.version} style={styles.column}>
            <AppText variant="strong">{isMine(side) ? 'Mine' : writerOf(project, side)}</AppText>
            <AppText variant="meta" tone="label">
              {momentLabel(side.updatedAt)}
            </AppText>
          </View>
        ))}
      </View>
      {comparedFields(project, sides).map(({ label, texts, differs }) => (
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

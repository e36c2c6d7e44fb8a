import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { Banner } from '@/components/controls/Banner';
import { IconAction } from '@/components/controls/IconAction';
import { Segmented } from '@/components/form/Segmented';
import { RecordCard } from '@/components/records/RecordCard';
import type { DipSense, FilePlan } from '@/exchange/tables/importing/importPlan';
import { countsText, notesOf } from '@/exchange/tables/importing/planText';

import { LineList } from './LineList';

const DIP_SENSES = [
  { value: 'down', label: 'Down' },
  { value: 'up', label: 'Up' },
] as const;

interface Props {
  plan: FilePlan;
  onRemove: () => void;
  onAnswerDips: (dips: DipSense) => void;
}

export function FilePreview({ plan, onRemove, onAnswerDips }: Props): ReactElement {
  const { fileName, table, refusal, positiveDips } = plan;
  const sound = table !== null && plan.refused.length + plan.different.length === 0;
  return (
    <View role="group" aria-label={fileName} style={styles.file}>
      <RecordCard
        title={table?.title ?? 'Cannot be imported'}
        subtitle={fileName}
        facts={
          table
            ? [
                {
                  icon: sound ? 'checkmark-circle' : 'warning',
                  text: countsText(plan),
                  tone: sound ? 'accent' : 'warning',
                },
              ]
            : []
        }
        trailing={<IconAction icon="close" label={`Remove ${fileName}`} onPress={onRemove} />}
      />
      {refusal && <Banner kind="error" message={refusal} />}
      {positiveDips && (
        <Segmented
          label="The dips are all positive. Which way do the holes point?"
          options={DIP_SENSES}
          value={positiveDips}
          onChange={onAnswerDips}
        />
      )}
      <LineList title="Refused" outcome="Not imported." tone="error" lines={plan.refused} />
      <LineList
        title="Different"
        outcome="The project keeps its own."
        tone="warning"
        lines={plan.different}
      />
      {notesOf(plan).map((note) => (
        <Banner key={note} message={note} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ file: { gap: size.gap, marginBottom: size.gap } });

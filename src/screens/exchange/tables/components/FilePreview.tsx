import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { Banner } from '@/components/controls/Banner';
import { IconAction } from '@/components/controls/IconAction';
import { PickerField } from '@/components/form/PickerField';
import { RecordCard } from '@/components/records/RecordCard';
import { type FilePlan, openQuestions } from '@/exchange/tables/importing/filePlan';
import { countsText, notesOf } from '@/exchange/tables/importing/planText';
import { type Corrections, withColumn } from '@/exchange/tables/reading/corrections';
import { EXPORT_TABLES } from '@/exchange/tables/register';

import { ColumnList } from './ColumnList';
import { LineList } from './LineList';
import { PositionPlot } from './PositionPlot';
import { Questions } from './Questions';

const TABLE_OPTIONS = EXPORT_TABLES.map(({ name, title }) => ({ value: name, label: title }));

interface Props {
  plan: FilePlan;
  /** False while its corrections are only those remembered from an earlier import. */
  corrected: boolean;
  onRemove: () => void;
  onCorrect: (corrections: Corrections) => void;
}

export function FilePreview({ plan, corrected, onRemove, onCorrect }: Props): ReactElement {
  const { fileName, table, refusal, corrections } = plan;
  const sound = !refusal && plan.refused.length + plan.different.length + openQuestions(plan).length === 0;

  return (
    <View role="group" aria-label={fileName} style={styles.file}>
      <RecordCard
        title={fileName}
        facts={[
          {
            icon: sound ? 'checkmark-circle' : 'warning',
            text: refusal ? 'Cannot be imported' : countsText(plan),
            tone: sound ? 'accent' : 'warning',
          },
        ]}
        trailing={<IconAction icon="close" label={`Remove ${fileName}`} onPress={onRemove} />}
      />
      {refusal && <Banner kind="error" message={refusal} />}
      {!corrected && Object.keys(corrections).length > 0 && (
        <Banner
          message="Read as you corrected the last file with this header."
          action={{ label: 'Read it afresh', onPress: () => onCorrect({}) }}
        />
      )}
      {plan.columns.length > 0 && (
        <PickerField
          label="Kind of table"
          options={TABLE_OPTIONS}
          value={table?.exported.name ?? null}
          onChange={(name) => onCorrect({ ...corrections, table: name })}
        />
      )}
      <Questions
        questions={plan.questions}
        onAnswer={(id, answer) =>
          onCorrect({ ...corrections, answers: { ...corrections.answers, [id]: answer } })
        }
      />
      {plan.places.length > 0 && <PositionPlot places={plan.places} />}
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
      {table && (
        <ColumnList
          columns={plan.columns}
          meanings={table.meanings}
          onChange={(change) => onCorrect({ ...withColumn(corrections, change), table: table.exported.name })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ file: { gap: size.gap, marginBottom: size.gap } });

import type { ReactElement } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { Banner } from '@/components/controls/Banner';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { ProgressDialog } from '@/components/controls/ProgressDialog';
import { Screen } from '@/components/controls/Screen';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { HiddenAmong } from '@/components/visibility/HiddenAmong';
import { openQuestions } from '@/exchange/tables/importing/filePlan';
import { useLongJob } from '@/hooks/useLongJob';
import type { ScreenProps } from '@/navigation/routes';
import { counted } from '@/util/wording';

import { ExportList } from './components/ExportList';
import { FilePreview } from './components/FilePreview';
import { useTableImport } from './useTableImport';

export function TablesScreen({ navigation }: ScreenProps<'Tables'>): ReactElement {
  const job = useLongJob();
  const { plan, newCount, importedMarkerIds, addFile, removeFile, correct, isCorrected, apply, cancel } =
    useTableImport(job);
  const failure = job.failure && <Banner kind="error" message={job.failure} />;

  if (!plan) {
    return (
      <Screen key="tables" title="Tables" onBack={navigation.goBack} scroll footer={failure}>
        <HiddenAmong ids={importedMarkerIds} where="in this import" />
        <SectionTitle title="Import" />
        <AppText tone="label">
          CSV tables of collars, surveys, logs, points, samples or codes. You see how each was read and can
          correct it. Nothing is overwritten.
        </AppText>
        <ActionButton label="Choose a file" icon="document-outline" onPress={addFile} />
        <SectionTitle title="Export" />
        <ExportList job={job} />
        <ProgressDialog {...job.dialog} />
      </Screen>
    );
  }

  const footer = (
    <>
      {failure}
      <ButtonRow>
        <ActionButton kind="secondary" label="Cancel" disabled={job.busy} onPress={cancel} />
        <ActionButton label="Import" disabled={job.busy || plan.records.length === 0} onPress={apply} />
      </ButtonRow>
    </>
  );
  const openCount = plan.files.flatMap(openQuestions).length;
  const ready = newCount > 0 ? `${counted(newCount, 'new row')} to import` : 'Nothing new to import';
  const subtitle = openCount > 0 ? `Answer ${counted(openCount, 'question')} first` : ready;
  return (
    <Screen key="preview" title="Preview" subtitle={subtitle} onBack={cancel} scroll footer={footer}>
      {plan.files.map((file, index) => (
        <FilePreview
          key={`${index} ${file.fileName}`}
          plan={file}
          onRemove={() => removeFile(index)}
          corrected={isCorrected(index)}
          onCorrect={(corrections) => correct(index, corrections)}
        />
      ))}
      <ActionButton kind="secondary" label="Add another file" icon="add" onPress={addFile} />
      <ProgressDialog {...job.dialog} />
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { Banner } from '@/components/controls/Banner';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Detail } from '@/components/controls/Detail';
import { FieldRow } from '@/components/controls/FieldRow';
import { ProgressDialog } from '@/components/controls/ProgressDialog';
import { Screen } from '@/components/controls/Screen';
import { faultList } from '@/exchange/archive/faults';
import { useBackButton } from '@/hooks/useBackButton';
import type { LongJob } from '@/hooks/useLongJob';
import { capitalised, countText, momentLabel } from '@/util/wording';

import type { ArchiveImport, PendingImport } from '../useArchiveImport';

const ROWS = [
  ['new', 'identical'],
  ['updated', 'deleted'],
  ['conflicting', 'new media files'],
] as const;

interface Props {
  pending: PendingImport;
  importing: ArchiveImport;
  job: LongJob;
}

export function MergePreview({ pending: { archive, plan, known }, importing, job }: Props): ReactElement {
  const { name, deviceName, exportedAt, scope, part, parts, projectId } = archive.manifest;
  useBackButton(importing.cancel);
  const foreign = plan !== null && plan.projectId !== projectId;
  const footer = (
    <>
      {job.failure && <Banner kind="error" message={job.failure} />}
      <ButtonRow>
        <ActionButton kind="secondary" label="Cancel" disabled={job.busy} onPress={importing.cancel} />
        {plan && (
          <ActionButton
            label={plan.project ? 'Merge' : 'Import'}
            disabled={job.busy}
            onPress={importing.apply}
          />
        )}
      </ButtonRow>
    </>
  );
  return (
    <Screen title="Merge preview" subtitle={name} onBack={importing.cancel} scroll footer={footer}>
      <AppText tone="label">
        Exported from {deviceName}, {momentLabel(exportedAt)}.
      </AppText>
      {plan ? (
        <>
          <AppText variant="strong">
            {plan.project
              ? `Into ${plan.project.settings.name}`
              : known
                ? `To mend ${name}`
                : 'As a new project'}
          </AppText>
          {ROWS.map((row) => (
            <FieldRow key={row[0]}>
              {row.map((outcome) => (
                <Detail
                  key={outcome}
                  large
                  label={capitalised(outcome)}
                  value={countText(outcome === 'new media files' ? plan.files.length : plan.counts[outcome])}
                />
              ))}
            </FieldRow>
          ))}
          {plan.leftOut.length > 0 && (
            <Banner
              kind="warning"
              message={`These cannot be read, and are left out. A sound archive adds them later.\n${faultList(plan.leftOut)}`}
            />
          )}
          {plan.counts.conflicting > 0 && (
            <Banner
              kind="warning"
              message="Both sides of a conflict are kept until you choose between them."
            />
          )}
          {foreign && (
            <Banner message="This project keeps its own name, coordinate system and declination." />
          )}
          {foreign && plan.synthetic && (
            <Banner
              kind="warning"
              message="The archive’s records are synthetic. They would mix with yours, unmarked."
            />
          )}
        </>
      ) : (
        <>
          <AppText>This archive is of a different project. Where should its records go?</AppText>
          <ActionButton
            label={known ? 'Merge into its own project' : 'Import as a new project'}
            onPress={() => importing.direct('itsOwn')}
          />
          <ActionButton
            kind="secondary"
            label="Merge into this project"
            onPress={() => importing.direct('thisOne')}
          />
        </>
      )}
      {scope === 'database' && (
        <Banner message="This archive has no media files. Those on this device stay." />
      )}
      {parts > 1 && <Banner message={`Part ${part} of ${parts}. Merge each part to get everything.`} />}
      <ProgressDialog {...job.dialog} />
    </Screen>
  );
}

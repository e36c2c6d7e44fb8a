import type { ReactElement } from 'react';

import { Icon } from '@/components/controls/Icon';
import { RecordCard } from '@/components/records/RecordCard';
import { useExportScope } from '@/components/visibility/ExportScope';
import { shareContent } from '@/device/files/sharing';
import { exportTable } from '@/exchange/tables/exportTable';
import { EXPORT_TABLES } from '@/exchange/tables/register';
import type { ExportTable } from '@/exchange/tables/table';
import { useProject, useRecords } from '@/hooks/project/useProject';
import type { LongJob } from '@/hooks/useLongJob';
import { notify } from '@/state/notify';
import { counted } from '@/util/wording';

function ExportCard({ table, job }: { table: ExportTable; job: LongJob }): ReactElement {
  const project = useProject();
  const ofKind = useRecords(table.kind);
  useRecords('hole');
  const records = table.rowRecords?.(project) ?? ofKind;
  const rowCount = records.length;
  const { chooseScope, scopeDialog } = useExportScope();

  async function share(): Promise<void> {
    if (rowCount === 0) return notify.info('That table has no rows yet.');
    const scope = await chooseScope(records, 'row');
    if (!scope) return;
    await job.run(`Exporting ${table.name}`, async (onProgress) => {
      const { text } = await exportTable(table, project, { includes: scope.includes, onProgress });
      const name = `${project.settings.name}-${table.name}${scope.nameSuffix}.csv`;
      await shareContent({ name, mimeType: 'text/csv' }, text);
    });
  }

  return (
    <>
      <RecordCard
        title={`Export ${table.title.toLowerCase()}`}
        facts={[{ icon: 'grid-outline', text: counted(rowCount, 'row') }]}
        leading={<Icon name="share-outline" tone={rowCount > 0 ? 'accent' : 'hint'} />}
        dimmed={rowCount === 0}
        onPress={share}
      />
      {scopeDialog}
    </>
  );
}

export function ExportList({ job }: { job: LongJob }): ReactElement[] {
  return EXPORT_TABLES.map((table) => <ExportCard key={table.name} table={table} job={job} />);
}

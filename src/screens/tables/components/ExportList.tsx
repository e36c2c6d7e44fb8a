import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { notify } from '@/state/notify';
import { RecordCard } from '@/components/RecordCard';
import { shareContent } from '@/device/sharing';
import { exportTable } from '@/exchange/tables/exportTable';
import { EXPORT_TABLES } from '@/exchange/tables/register';
import type { ExportTable } from '@/exchange/tables/table';
import { counted } from '@/geology/wording';
import type { LongJob } from '@/hooks/useLongJob';
import { useProject, useRecords } from '@/hooks/useProject';

function ExportCard({ table, job }: { table: ExportTable; job: LongJob }): ReactElement {
  const project = useProject();
  const rowCount = useRecords(table.kind).length;

  async function share(): Promise<void> {
    if (rowCount === 0) return notify.info('That table has no rows yet.');
    await job.run(`Exporting ${table.name}`, async (onProgress) => {
      const { text } = await exportTable(table, project, { onProgress });
      await shareContent({ name: `${project.settings.name}-${table.name}.csv`, mimeType: 'text/csv' }, text);
    });
  }

  return (
    <RecordCard
      title={`Export ${table.title.toLowerCase()}`}
      facts={[{ icon: 'grid-outline', text: counted(rowCount, 'row') }]}
      leading={<Icon name="share-outline" tone={rowCount > 0 ? 'accent' : 'hint'} />}
      dimmed={rowCount === 0}
      onPress={share}
    />
  );
}

export function ExportList({ job }: { job: LongJob }): ReactElement[] {
  return EXPORT_TABLES.map((table) => <ExportCard key={table.name} table={table} job={job} />);
}

import type { ReactElement } from 'react';

import { Banner } from '@/components/controls/Banner';
import { Icon, type IconName } from '@/components/controls/Icon';
import { ProgressDialog } from '@/components/controls/ProgressDialog';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { PickerField } from '@/components/form/PickerField';
import { RecordCard } from '@/components/records/RecordCard';
import { type ExportScope, useExportScope } from '@/components/visibility/ExportScope';
import { sharePdf } from '@/device/files/printing';
import { shareContent } from '@/device/files/sharing';
import { pointListPage } from '@/exchange/handOver/pointListPage';
import { projectKmz } from '@/exchange/handOver/projectKmz';
import { tablesZip } from '@/exchange/handOver/tablesZip';
import { KMZ_TYPE } from '@/exchange/kml/writeKml';
import { distinctName } from '@/geology/twins';
import { usePrintHoleLog } from '@/hooks/project/usePrintHoleLog';
import { useProject, useRecords } from '@/hooks/project/useProject';
import { useTracks } from '@/hooks/sensors/useTracks';
import { useAppState } from '@/hooks/useAppState';
import { useLongJob } from '@/hooks/useLongJob';
import { useSettings } from '@/hooks/useSettings';
import type { AnyRecord } from '@/records/register';
import { notify } from '@/state/notify';
import { inNameOrder } from '@/util/names';
import type { OnProgress } from '@/util/progress';

interface Product {
  title: string;
  subtitle: string;
  icon: IconName;
  records: readonly AnyRecord[];
  /** `stem` starts the file's name. */
  share(stem: string, scope: ExportScope, onProgress: OnProgress): Promise<void>;
}

/** Files for people who do not have the app. A section of a scrolling screen. */
export function HandOver(): ReactElement {
  const project = useProject();
  const [points, holes] = [useRecords('point'), useRecords('hole')];
  const tracks = useTracks().filter(({ vertices }) => vertices.count > 0);
  const looks = useAppState((state) => state.layers.looks);
  const { planeNotation } = useSettings();
  const job = useLongJob();
  const { chooseScope, scopeDialog } = useExportScope();
  const printHoleLog = usePrintHoleLog();

  const isOff = ({ id }: AnyRecord): boolean => looks[id]?.visible === false;

  const products: Product[] = [
    {
      title: 'All tables (CSV)',
      subtitle: 'One zip, with a note on units',
      icon: 'grid-outline',
      records: [...points, ...holes],
      share: async (stem, { includes }, onProgress) =>
        shareContent(
          { name: `${stem}-tables.zip`, mimeType: 'application/zip' },
          await tablesZip(project, includes, onProgress),
        ),
    },
    {
      title: 'Map (KMZ)',
      subtitle: 'Points, drillholes and tracks',
      icon: 'earth-outline',
      records: [...points, ...holes, ...tracks],
      async share(stem, { includes, nameSuffix }, onProgress) {
        const chosen = tracks.filter((track) => !nameSuffix || !isOff(track));
        await shareContent(
          { name: `${stem}.kmz`, mimeType: KMZ_TYPE },
          await projectKmz(project, includes, chosen, onProgress),
        );
      },
    },
    {
      title: 'List of points (PDF)',
      subtitle: 'Positions, geology and structures',
      icon: 'document-text-outline',
      records: points,
      share: async (stem, { includes }, onProgress) =>
        sharePdf(`${stem}-points`, await pointListPage(project, includes, planeNotation, onProgress)),
    },
  ];

  async function handOver({ title, records, share }: Product): Promise<void> {
    if (records.length === 0) return notify.info('Nothing has been logged for that file yet.');
    const scope = await chooseScope(records, 'record', isOff);
    if (scope)
      await job.run(title, (onProgress) =>
        share(project.settings.name + scope.nameSuffix, scope, onProgress),
      );
  }

  return (
    <>
      <SectionTitle title="Hand-over" />
      {job.failure && <Banner kind="error" message={job.failure} />}
      {products.map((product) => (
        <RecordCard
          key={product.title}
          title={product.title}
          subtitle={product.subtitle}
          leading={<Icon name={product.icon} tone={product.records.length > 0 ? 'accent' : 'hint'} />}
          dimmed={product.records.length === 0}
          onPress={() => handOver(product)}
        />
      ))}
      {holes.length > 0 && (
        <PickerField
          label="Log of a drillhole (PDF)"
          placeholder="Choose a drillhole"
          value={null}
          options={inNameOrder(holes).map((hole) => ({ value: hole.id, label: distinctName(hole, project) }))}
          onChange={(id) => {
            const hole = project.get('hole', id);
            if (hole) void printHoleLog(hole);
          }}
        />
      )}
      {scopeDialog}
      <ProgressDialog {...job.dialog} />
    </>
  );
}

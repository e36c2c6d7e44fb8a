import type { StackNavigationProp } from '@react-navigation/stack';

import type { AnyRecord } from '@/records/register';
import type { Routes } from './routes';

/** What opens a logged record's form. Null for the kinds that are edited elsewhere. */
export function editorOpener(
  { navigate }: Pick<StackNavigationProp<Routes>, 'navigate'>,
  record: AnyRecord,
): (() => void) | null {
  const { id } = record;
  switch (record.kind) {
    case 'point':
      return () => navigate('PointEditor', { pointId: id });
    case 'hole':
      return () => navigate('HoleEditor', { holeId: id });
    case 'run':
      return () => navigate('RunEditor', { holeId: record.holeId, runId: id });
    case 'domain':
      return () => navigate('DomainEditor', { holeId: record.holeId, domainId: id });
    case 'coreBox':
      return () => navigate('CoreBoxEditor', { holeId: record.holeId, boxId: id });
    case 'sample':
      return () => navigate('SampleEditor', { sampleId: id });
    case 'structure': {
      const parent = { holeId: record.holeId ?? undefined, pointId: record.pointId ?? undefined };
      return () => navigate('StructureEditor', { ...parent, structureId: id });
    }
    default:
      return null;
  }
}

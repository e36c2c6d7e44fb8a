import type { StackNavigationProp } from '@react-navigation/stack';

import type { Kind, Stored } from '@/records/register';

import type { Routes } from './routes';

type Navigate = StackNavigationProp<Routes>['navigate'];

/** Null for the kinds that are edited elsewhere: in Settings, on the map or in their own viewer. */
const EDITORS: { [K in Kind]: ((navigate: Navigate, record: Stored<K>) => void) | null } = {
  point: (navigate, { id }) => navigate('PointEditor', { pointId: id }),
  hole: (navigate, { id }) => navigate('HoleEditor', { holeId: id }),
  run: (navigate, { id, holeId }) => navigate('RunEditor', { holeId, runId: id }),
  domain: (navigate, { id, holeId }) => navigate('DomainEditor', { holeId, domainId: id }),
  coreBox: (navigate, { id, holeId }) => navigate('CoreBoxEditor', { holeId, boxId: id }),
  sample: (navigate, { id }) => navigate('SampleEditor', { sampleId: id }),
  structure: (navigate, { id, holeId, pointId }) =>
    navigate('StructureEditor', {
      holeId: holeId ?? undefined,
      pointId: pointId ?? undefined,
      structureId: id,
    }),
  surveyStation: (navigate, { id, holeId }) => navigate('StationEditor', { holeId, stationId: id }),
  project: null,
  device: null,
  collection: null,
  specimen: null,
  layer: null,
  shape: null,
  media: null,
  code: null,
  markerStyle: null,
  track: null,
};

/** What opens a logged record's form, if it has one. */
export function editorOpener<K extends Kind>(
  { navigate }: { navigate: Navigate },
  record: Stored<K> & { kind: K },
): (() => void) | null {
  const open = EDITORS[record.kind as K];
  return open && (() => open(navigate, record));
}

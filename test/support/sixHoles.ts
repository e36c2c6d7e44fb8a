// Six holes whose answers can be worked out by hand. Runs are 50 m long.
import { blankDomain } from '@/geology/intervals/domains/domainForm';
import { blankStructure } from '@/geology/structures/structureForm';

import { holeFields, runFields } from './fields';

const PY = { mineralization: 'PY' };
const HOLES = {
  // The only granite: with sericite at 112-140.5 m. Its weathered top is its only bad run.
  H1: {
    rqd: [10, 80, 80, 80, 80, 80],
    domains: [
      [0, 112, 'BAS'],
      [112, 140.5, 'GRT', { alteration: 'SER' }],
      [140.5, 200, 'BAS'],
      [200, 220, 'GRT'],
      [220, 260, 'BAS', { alteration: 'CHL', description: 'Cut by tourmaline breccia' }],
      [260, 300, 'GRT', { strength: 'R5' }],
    ],
    faultsM: [40, 210],
  },
  H2: {
    rqd: [10, 40, 20, 40, 40, 40],
    domains: [[0, 300, 'BAS', { ...PY, extraMineralization: ['CPY'] }]],
    faultsM: [100],
  },
  // Pyrite and chalcopyrite, but not together.
  H3: {
    rqd: [20, 90, 90, 90, 15, 10],
    domains: [
      [0, 150, 'BAS', PY],
      [150, 300, 'SHL', { mineralization: 'CPY' }],
    ],
  },
  // Its bad run ends at 100 m exactly.
  H4: { rqd: [40, 20, 40, 40], domains: [[0, 200, 'SHL', PY]], faultsM: [60] },
  H5: { rqd: [20, 90], domains: [[0, 100, 'SHL']] },
  H6: { rqd: [], domains: [] },
};

export const SIX_HOLES = Object.keys(HOLES);

/** A run's fractures per metre are a tenth of what its RQD lacks of 100. */
export const sixHoleRecords = () =>
  Object.entries(HOLES).flatMap(([id, { rqd, domains, faultsM = [] }]: any, column) => [
    { kind: 'hole', id, fields: holeFields({ name: id, lon: 121.47 + column * 0.001, azimuthDeg: 0 }) },
    ...rqd.map((pct, place) => ({
      kind: 'run',
      id: `${id} run ${place}`,
      fields: runFields(id, place * 50, place * 50 + 50, {
        piecesM: pct / 2,
        fractureCount: (100 - pct) * 5,
      }),
    })),
    ...domains.map(([fromM, toM, lithology, fields]) => ({
      kind: 'domain',
      id: `${id} domain ${fromM}`,
      fields: { ...blankDomain(id, fromM, toM), lithology, ...fields },
    })),
    ...faultsM.map((depthM) => ({
      kind: 'structure',
      id: `${id} fault ${depthM}`,
      fields: {
        ...blankStructure({ holeId: id, pointId: null }, 'fault'),
        depthM,
        dipDeg: 60,
        dipDirDeg: depthM,
      },
    })),
  ]);

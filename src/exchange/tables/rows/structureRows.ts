import { isMeasuredOnCore } from '@/geology/structures/orientation';
import { structureFlags } from '@/geology/structures/structureChecks';
import { CONFIDENCES, STRUCTURE_TYPE_LABELS, type StructureFields } from '@/records/kinds/structure';
import { lengthLabel } from '@/util/units';

import { cellText } from '../columns';
import { KEY_COLUMNS, structureCells, structuresTable } from '../kinds/structuresTable';
import type { ImportTable, RecordReader } from '../reading/importTable';
import { ROW_UNITS } from '../reading/lengthUnits';
import { meaning } from '../reading/meaning';
import type { Reading } from '../reading/reading';
import { byText } from '../reading/row';
import { says } from '../sheet/words';
import { CodeReader } from './codeColumns';
import { HOLE_ID, NOTES, PARENT_POINT_ID } from './commonMeanings';
import { flagCounter, isDownHoles, type ReadSite, siteReader } from './inHoles';
import { trueDirections } from './position/north';
import { namesPlace } from './position/positionMeanings';
import { anglesReader } from './structureAngles';
import { hasPlaneOrLine, namesStructures, STRUCTURE_MEANINGS, typeNamed } from './structureMeanings';

/** The values that are not in a structure's key. */
const COMPARED = ['trend', 'plunge', 'roughness', 'infill', 'width_mm', 'confidence'];

/** Only the values that the file has, so that a table without notes still finds its structures. */
function keyMaker({ has, staging }: Reading): (structure: StructureFields) => string {
  let counted: boolean[] | undefined;
  return (structure) => {
    counted ??= KEY_COLUMNS.map(({ name }) => has(name) || (name === 'dip_dir' && has('strike')));
    const onCore = isMeasuredOnCore(structure);
    // Without the hole, alpha and beta give no plane, and editing the collar cannot change the key.
    const cells = structureCells(
      structure,
      onCore && !has('alpha') ? staging.surveyedHole(structure.holeId) : undefined,
    );
    const values = [structure.holeId ?? structure.pointId];
    for (let place = 0; place < KEY_COLUMNS.length; place++) {
      const { name, type } = KEY_COLUMNS[place];
      values.push(
        counted[place] || (name === 'notes' && structure.type === 'other') ? cellText(cells[name], type) : '',
      );
    }
    // A line with no plane has nothing else to tell it from the next.
    if (!onCore && structure.dipDeg === null && structure.plungeDeg !== null)
      values.push(cellText(cells.trend, 'angle'), cellText(cells.plunge, 'angle'));
    return JSON.stringify(values);
  };
}

export function structureReader(reading: Reading, siteOf: ReadSite): RecordReader<'structure'> {
  const { staging } = reading;
  const [anglesOf, trendOf, codes] = [
    anglesReader(reading),
    trueDirections(reading, 'trend'),
    new CodeReader(reading),
  ];
  const [roughnessOf, infillOf] = [codes.column('roughness'), codes.column('infill')];
  const typeOf = byText('type', (row) => {
    const type = typeNamed(row.text('type'));
    const unlisted = type === 'other' && !['', 'other'].includes(row.word('type')) ? row.text('type') : '';
    if (unlisted) reading.note('Types that are not listed become Other, and their text goes in the notes.');
    return { type, unlisted };
  });
  const confidenceOf = byText('confidence', (row) => {
    const word = row.word('confidence');
    const confidence = word && CONFIDENCES.find((each) => each.startsWith(word));
    if (word && !confidence) reading.note('A confidence that is not high, medium or low is left out.');
    return confidence || null;
  });
  const countFlags = flagCounter(
    reading,
    'structure',
    (_, hole) => (structure) => structureFlags(structure, hole, 'm').length,
  );
  return {
    kind: 'structure',
    read(row) {
      const site = siteOf(row);
      if (!site) return null;
      const { pointId, holeId } = site;
      const place = holeId ? staging.get('hole', holeId)! : staging.get('point', pointId)!;
      const { type, unlisted } = typeOf(row);
      const { dipDeg, dipDirDeg, alphaDeg, betaDeg } = anglesOf(row, place, holeId !== null);
      const notes = row.text('notes');
      return {
        pointId,
        holeId,
        depthM: holeId ? row.requiredNumber('depth_m') : null,
        type,
        dipDeg,
        dipDirDeg,
        alphaDeg,
        betaDeg,
        compass: null,
        trendDeg: trendOf(row, place),
        plungeDeg: row.number('plunge'),
        roughness: roughnessOf(row),
        infill: infillOf(row),
        widthMm: row.number('width_mm'),
        confidence: confidenceOf(row),
        veinThicknessCm: row.number('vein_thickness_cm'),
        veinMineralogy: row.text('vein_mineralogy'),
        veinDensityPerM: row.number('vein_density_per_m'),
        notes: unlisted && notes ? `${unlisted}: ${notes}` : unlisted || notes,
      };
    },
    key: keyMaker(reading),
    keyRepeats: () => true,
    label({ type, pointId, holeId, depthM }) {
      const site = staging.get('hole', holeId) ?? staging.get('point', pointId);
      return `${STRUCTURE_TYPE_LABELS[type]} at ${site?.name}${holeId ? ` ${lengthLabel(depthM, 'm')}` : ''}`;
    },
    cells: (structure) => structureCells(structure, staging.surveyedHole(structure.holeId)),
    columns: structuresTable.columns,
    compares: (name) => COMPARED.includes(name) && reading.has(name),
    async finish(added, tick) {
      await countFlags(added, tick);
      await codes.finish(added);
    },
  };
}

/** A survey has a depth, a dip and an azimuth too. */
function isLikely(reading: Reading, namedSo: boolean): boolean {
  const { has, columns } = reading;
  if (!has('hole_id')) return !namesPlace(reading);
  if (reading.holds('alpha') || (columns.type && namesStructures(columns.type))) return true;
  return isDownHoles(reading) && (namedSo || has('strike') || says(columns.dip_dir, 'dip dd'));
}

export const structureRows: ImportTable = {
  exported: structuresTable,
  fileTerms: 'structure joint vein',
  meanings: [
    PARENT_POINT_ID,
    HOLE_ID,
    meaning('depth_m', 'Depth', 'depth, distance!, from!', { unit: 'm', beside: 'structure survey depth' }),
    ...STRUCTURE_MEANINGS,
    NOTES,
    ROW_UNITS,
  ],
  needs: 'point_id, or hole_id and depth_m, with dip and dip_dir or strike, or alpha',
  isComplete(reading) {
    const { has, columns, staging } = reading;
    if (has('hole_id') && has('depth_m'))
      return has('alpha') || hasPlaneOrLine(reading) || (has('type') && namesStructures(columns.type!));
    // With coordinates, the table brings its points with it.
    const isKnown = (name: string): boolean => staging.idsNamed('point', name).length > 0;
    return (
      has('point_id') &&
      hasPlaneOrLine(reading) &&
      (!namesPlace(reading) || columns.point_id!.values.shareThat(isKnown) === 1)
    );
  },
  isLikely,
  readers: (reading) => [structureReader(reading, siteReader(reading))],
};

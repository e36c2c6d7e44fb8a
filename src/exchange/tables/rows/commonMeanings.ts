// The meanings that several tables share.
import { meaning } from '../reading/meaning';

export const NAMING = 'id name code number';

export const HOLE_ID = meaning(
  'hole_id',
  'Hole ID',
  'hole id, hole!, hole name, hole code, hole number, collar!, name!, id!, site!, code!',
  { beside: NAMING },
);

export const SAMPLE_ID = meaning(
  'sample_id',
  'Sample ID',
  'sample id, sample!, sample number, sample name, sample code',
  {
    beside: NAMING,
    confirm: ({ words, values }) => words.terms.length > 1 || values.areDistinct,
  },
);

const OF_AN_INTERVAL = 'depth interval run core sample lithology geology survey structure';
export const FROM = meaning('from_m', 'From', 'from!, from depth', { unit: 'm', beside: OF_AN_INTERVAL });
export const TO = meaning('to_m', 'To', 'to!, to depth, end!, final!', { unit: 'm', beside: OF_AN_INTERVAL });

export const DESCRIPTION = meaning(
  'description',
  'Description',
  'description, notes, lithology!, geology!, rock!',
  {
    beside: 'lithology geology rock point site field code 1',
    // A lithology in whole sentences is no code.
    confirm: ({ words, values }) =>
      /description|notes/.test(words.terms.join()) || values.shareThat((text) => text.includes(' ')) > 0.5,
  },
);

export const NOTES = meaning('notes', 'Notes', 'notes, description', { beside: 'structure sample field' });

/** An export's flags hold what its other cells cannot: a percentage over 100, or that a sample is a twin. */
export const FLAGS = meaning('flags', 'Flags of an export', '');

/** In a table of structures or samples, a bare ID is the row's own, unless its values name points. */
export const PARENT_POINT_ID = meaning('point_id', 'Point ID', 'point id, point!, site!', { beside: NAMING });

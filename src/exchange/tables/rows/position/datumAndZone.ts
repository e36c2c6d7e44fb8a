// The datum, grid and zone that a file's positions are in. The user's word comes first, then what the file
// states in a column, a heading or its title, and then the project's.
import { ZONE_PREFIX_M } from '@/coordinates/grid';
import { type CoordinateSystem, type Hemisphere, systemLabel } from '@/coordinates/system';
import { systemAs } from '@/coordinates/typedCoordinates';

import { meaning } from '../../reading/meaning';
import type { Reading } from '../../reading/reading';
import type { Row } from '../../reading/row';
import { FileRefusal, Refusal } from '../../refusal';
import type { FileColumn } from '../../sheet/sheet';
import { datumTakenAs, hemisphereNamed, type StatedSystem, statedSystem } from '../../sheet/statedSystem';
import { says } from '../../sheet/words';

const ZONE_CELL = /^(\d+)(?:[.,]0*)?\s*([a-z]*)$/i;
/** Heights are measured from these, and positions are not. */
const VERTICAL_DATUM = /^(ahd|a?msl|m?a?od|gl|kb|rt|ground|navd|ngvd|egm|cgvd|sea|\d+[./-])/i;
/** The northings of the band S, 32 to 40 degrees north. */
const BAND_S_M = [3_540_000, 4_440_000];
const NEARBY_ZONES = 7;
const PROJECT = 'the project';

const statesAny = (stated: StatedSystem): boolean => Object.values(stated).some(Boolean);

function systemInCell(text: string): StatedSystem {
  if (/\b(local|mine)\b/i.test(text.replace(/_/g, ' '))) return { grid: text };
  return statedSystem(/^\d{4,6}(\.0)?$/.test(text) ? `EPSG:${text}` : text);
}

function zoneInCell(text: string): StatedSystem {
  const [, digits, letters] = ZONE_CELL.exec(text) ?? [];
  const hemisphere = hemisphereNamed(letters ?? '');
  return digits && (hemisphere || !letters) ? { zone: Number(digits), hemisphere } : statedSystem(text);
}

const someState = ({ values }: FileColumn, read: (text: string) => StatedSystem): boolean =>
  values.firstFew.some((text) => statesAny(read(text)));

export const SYSTEM_MEANINGS = [
  // An ore zone is no grid zone.
  meaning('zone', 'Zone', 'zone!', {
    beside: 'grid number',
    confirm: (column) => someState(column, zoneInCell),
  }),
  meaning('hemisphere', 'Hemisphere', 'hemisphere'),
  meaning('crs', 'Coordinate system', 'system!, grid!, system, grid', {
    beside: 'id name code type grid system horizontal zone',
    confirm: (column) => someState(column, systemInCell) || /crs|srs|projection|coord/i.test(column.heading),
  }),
  meaning('datum', 'Datum', 'datum', {
    beside: 'horizontal name code grid',
    confirm: ({ values }) =>
      values.shareThat((text) => VERTICAL_DATUM.test(text)) < 0.5 && !values.areNumbers,
  }),
];
export const SYSTEM_COLUMNS = SYSTEM_MEANINGS.map(({ name }) => name);

/** A column of names such as "NAD27 zone 11" gives the system, whatever its heading. */
export function guessSystem(reading: Reading): void {
  const names = (text: string): boolean =>
    text.length < 40 && !!(statedSystem(text).datum ?? statedSystem(text).grid);
  const column = reading.unused.find(
    (each) =>
      !says(each, 'elevation azimuth grid datum system') &&
      !each.values.isEmpty &&
      each.values.firstFew.every(names),
  );
  if (column && !reading.holds('crs datum'))
    reading.use(column, SYSTEM_MEANINGS[SYSTEM_COLUMNS.indexOf('crs')], 'values');
}

interface Statement extends StatedSystem {
  source: string;
  /** In a heading or the title. */
  ofFile?: boolean;
}

function statementIn(row: Row, name: string): StatedSystem {
  const text = row.text(name);
  if (name === 'hemisphere')
    return {
      hemisphere: (/^(n|s)(orth|outh)?(ern)?$/i.test(text)
        ? text[0].toUpperCase()
        : row.refuse(name, 'must be N or S')) as Hemisphere,
    };
  const stated = name === 'zone' ? zoneInCell(text) : systemInCell(text);
  if (statesAny(stated) || /^(geographic|lat|ll$)/i.test(text)) return stated;
  return name === 'zone'
    ? row.refuse(name, 'must be 1 to 60')
    : { [name === 'datum' ? 'datum' : 'grid']: text };
}

/** All that the file says about these coordinate columns of a row. */
export function statementsFor(row: Row, names: readonly string[]): Statement[] {
  const { columns, sheet } = row.reading;
  const inHeading = (column: FileColumn): Statement => ({
    ...statedSystem(column.heading),
    ...(says(column, 'local') && { grid: 'a local grid' }),
    source: `the heading "${column.heading}"`,
    ofFile: true,
  });
  const inTitle = statedSystem(sheet.title);
  const own = [
    ...(names.includes('lat') ? ['crs', 'datum'] : SYSTEM_COLUMNS)
      .filter((name) => row.word(name))
      .map((name) => ({
        ...statementIn(row, name),
        source: `the column "${row.heading(name)}"`,
      })),
    ...names.map((name) => inHeading(columns[name]!)),
  ];
  // A title's "Zone 3" alone may be a part of the deposit.
  const titleCounts = (inTitle.datum || inTitle.grid) && !own.some(({ datum }) => datum);
  return titleCounts ? [...own, { ...inTitle, source: 'the title', ofFile: true }] : own;
}

function refuse(message: string, ...statements: Statement[]): never {
  throw statements.every(({ ofFile }) => ofFile) ? new FileRefusal(message) : new Refusal(message);
}

/** The first statement of one part of the system. The others must agree with it. */
function agreed(
  statements: Statement[],
  part: string,
  valueOf: (stated: Statement) => unknown,
): Statement | undefined {
  const [first, ...rest] = statements.filter(valueOf);
  const other = rest.find((statement) => valueOf(statement) !== valueOf(first));
  return other
    ? refuse(
        `The ${part} in ${first.source} is not that in ${other.source}. Correct one of them.`,
        first,
        other,
      )
    : first;
}

export function datumOf(
  reading: Reading,
  statements: Statement[],
  usual: string,
  usualSource?: string,
): string {
  if (reading.answers.datum) return reading.ask('datum', 'Datum')!;
  const foreign = statements.find(({ datum }) => datum && !datumTakenAs(datum));
  if (foreign) {
    reading.ask('datum', 'Datum', foreign.datum, foreign.source);
    refuse(
      `The positions are on ${foreign.datum}, says ${foreign.source}, and the app does not convert that datum. Convert them to WGS 84 first.`,
      foreign,
    );
  }
  const stated = agreed(statements, 'datum', ({ datum }) => datum && datumTakenAs(datum));
  const taken = stated ? datumTakenAs(stated.datum!) : usual;
  if (taken === 'wgs84' && stated && !/^wgs/i.test(stated.datum!))
    reading.note(`${stated.datum} is taken as WGS 84, which it is within a few metres of.`);
  return reading.ask('datum', 'Datum', taken, stated?.source ?? usualSource)!;
}

/** UTM on WGS 84, or Gauss-Krüger on Pulkovo. */
export function gridOf(reading: Reading, statements: Statement[]): 'UTM' | 'GK' {
  const foreign = statements.find(({ grid }) => grid && grid !== 'UTM' && grid !== 'GK');
  if (foreign)
    refuse(
      `The positions are on ${foreign.grid}, says ${foreign.source}. The app reads UTM and Gauss-Krüger, and no local or national grid.`,
      foreign,
    );
  const stated = agreed(statements, 'grid', ({ grid }) => grid);
  // A hemisphere marks UTM, and an easting that starts with its zone marks Gauss-Krüger.
  const prefixes = ['easting', 'northing'].map((name) =>
    Math.floor(reading.columns[name]!.values.median / ZONE_PREFIX_M),
  );
  const marked = statements.find(
    ({ hemisphere, zone }) => hemisphere || (!prefixes.includes(0) && prefixes.includes(zone!)),
  );
  const usual = stated?.grid ?? (marked ? (marked.hemisphere ? 'UTM' : 'GK') : reading.staging.system.crs);
  const datum = datumOf(
    reading,
    statements,
    usual === 'GK' ? 'pulkovo' : 'wgs84',
    (stated ?? marked)?.source ?? PROJECT,
  );
  const grid = datum === 'pulkovo' ? 'GK' : 'UTM';
  if (stated && stated.grid !== grid && !reading.answers.datum)
    refuse(
      'The app reads UTM on WGS 84 only, and Gauss-Krüger on Pulkovo 1942 only. Convert the positions first.',
      stated,
    );
  return grid;
}

export function askZone(reading: Reading, proposed: number | null, source = PROJECT): number | null {
  const answer = reading.ask('file-zone', 'Zone', proposed?.toString(), source);
  return answer === null ? null : Number(answer);
}

function hemisphereOf(
  reading: Reading,
  statements: Statement[],
  project: Hemisphere | null,
): Hemisphere | null {
  const stated = agreed(statements, 'hemisphere', ({ hemisphere }) => hemisphere !== 'S?' && hemisphere);
  const lettered = statements.find(({ hemisphere }) => hemisphere === 'S?');
  const { median } = reading.columns.northing!.values;
  const mayBeBand = project !== 'S' && median > BAND_S_M[0] && median < BAND_S_M[1];
  const proposed = stated?.hemisphere ?? (lettered ? (mayBeBand ? null : 'S') : project);
  const source = (stated ?? lettered)?.source ?? PROJECT;
  return reading.ask('file-hemisphere', 'Hemisphere', proposed, source) as Hemisphere | null;
}

/** Null while the zone or the hemisphere is an open question. A Gauss-Krüger easting may carry its own zone. */
export function zonedSystem(
  reading: Reading,
  statements: Statement[],
  crs: 'UTM' | 'GK',
): CoordinateSystem | null {
  const project = systemAs(crs, reading.staging.system);
  const stated = reading.answers['file-zone'] ? undefined : agreed(statements, 'zone', ({ zone }) => zone);
  if (crs === 'GK' && !stated && reading.columns.easting!.values.median >= ZONE_PREFIX_M)
    return { ...project, zone: null };
  const zone = askZone(reading, stated?.zone ?? project.zone, stated?.source);
  // The project says nothing about a zone far from its own, which may even be an ore zone's number.
  const isFar = !!stated && Math.abs(stated.zone! - project.zone!) > NEARBY_ZONES;
  const hemisphere =
    crs === 'GK' ? null : hemisphereOf(reading, statements, isFar ? null : project.hemisphere);
  if (stated && project.zone !== null && zone !== project.zone)
    reading.note(
      `The file's zone ${zone} is not the project's ${systemLabel(project)}. Its positions are converted.`,
    );
  return zone === null || (crs === 'UTM' && !hemisphere) ? null : { ...project, zone, hemisphere };
}

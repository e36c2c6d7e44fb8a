// What a heading, a title or a cell says of the coordinate system: "MGA94 Zone 50", "NAD27", "EPSG:32712".
import { bandHemisphere, type Hemisphere } from '@/coordinates/system';

export interface StatedSystem {
  /** As the file names it. */
  datum?: string;
  /** UTM, GK, or the name of a grid that the app does not read. */
  grid?: string;
  zone?: number;
  /** "S?" is the S of 50S, which may be south or the northern band S. */
  hemisphere?: Hemisphere | 'S?';
}

const year = (years: string): string => `[ -]?(?:19|20)?(?:${years})`;
/** Within a few metres of WGS 84. */
const NEAR_WGS84 = `wgs(?:${year('84')})?|nad${year('83')}|gda(?:${year('94|20')})?|etrs(?:${year('89')})?|sirgas(?:${year('00')})?|itrf\\d*`;
const PULKOVO = `pulkovo(?:${year('42')})?|[sc]k${year('42')}|ск${year('42')}|пулково`;
const OTHER_DATUMS =
  `nad${year('27')}|wgs${year('72')}|(?:agd|amg)(?:${year('66|84')})?|ed${year('50')}|psad(?:${year('56')})?|sad${year('69')}|` +
  `arc${year('50|60')}|(?:pulkovo|sk|ск)${year('95')}|osgb(?:${year('36')})?|nzgd${year('49')}|beijing${year('54')}|xian${year('80')}|` +
  'dhdn|corrego alegre|campo inchauspe|adindan|kalianpur|tokyo|cape datum';
const OTHER_GRIDS =
  '(?:local|mine|national|irish) (?:grid|coordinates)|state ?plane|lambert|albers|(?:web|pseudo).mercator|bng|nztm|nzmg|mtm';
const UTM = `utm|mga(?:${year('94|20')})?`;
const GAUSS_KRUGER = 'gk|gauss(?:.kr(?:ü|ue?)ger)?';

/** Not inside a longer word, though a letter for the axis may be joined to it, as in UTME. */
const named = (names: string): RegExp =>
  new RegExp(`(?:^|[^a-zа-я])[xy]?(${names})(?=[enxyz]?(?:[^a-zа-я]|$))`, 'i');
const DATUM = named(`${OTHER_DATUMS}|${NEAR_WGS84}|${PULKOVO}`);
const [OTHER_GRID, UTM_GRID, GK_GRID] = [OTHER_GRIDS, UTM, GAUSS_KRUGER].map(named);
const ZONE_NUMBER = '(\\d\\d?)(?!\\d)(?: ?(north|south|norte|sur|sul|[ns])(?![a-z])|([c-x])(?![a-z]))?';
const ZONE = new RegExp(`(?:zon[ae]|[hf]uso|зона|§ *z?|\\bz(?=\\d\\d))[ :=]*${ZONE_NUMBER}`, 'i');
const EPSG = /(?:epsg|srid)\D{0,3}(\d{4,6})/i;
const SYSTEM_NAME = new RegExp(
  `(^|[^a-zа-я]|\\b[xy])(?:${OTHER_DATUMS}|${NEAR_WGS84}|${PULKOVO}|${UTM}|${GAUSS_KRUGER}|${OTHER_GRIDS})(?=[enxyz]?(?:[^a-zа-я]|$)|east|north|zon)`,
  'gi',
);

/** The first and last code of a series, and what the first stands for. Zones count up from there. */
const EPSG_SERIES: [first: number, last: number, system: string][] = [
  [4326, 4326, 'WGS 84'],
  [4269, 4269, 'NAD83'],
  [4283, 4283, 'GDA94'],
  [7844, 7844, 'GDA2020'],
  [4258, 4258, 'ETRS89'],
  [4674, 4674, 'SIRGAS 2000'],
  [4284, 4284, 'Pulkovo 1942'],
  [32601, 32660, 'WGS 84 UTM 1 north'],
  [32701, 32760, 'WGS 84 UTM 1 south'],
  [26901, 26923, 'NAD83 UTM 1 north'],
  [28348, 28358, 'GDA94 UTM 48 south'],
  [7846, 7859, 'GDA2020 UTM 46 south'],
  [25828, 25838, 'ETRS89 UTM 28 north'],
  [31965, 31976, 'SIRGAS 2000 UTM 11 north'],
  [31977, 31985, 'SIRGAS 2000 UTM 17 south'],
  [28402, 28432, 'Pulkovo 1942 GK 2'],
  [4267, 4267, 'NAD27'],
  [26701, 26722, 'NAD27'],
  [20248, 20258, 'AGD66'],
  [20348, 20358, 'AGD84'],
  [23028, 23038, 'ED50'],
  [27700, 27700, 'OSGB36'],
];

function epsgSystem(code: number): StatedSystem {
  const [first, , name] = EPSG_SERIES.find(([from, to]) => from <= code && code <= to) ?? [];
  if (!first || !name) return { datum: `EPSG:${code}` };
  const { datum, zone, ...rest } = statedSystem(name);
  return { ...rest, datum: `${datum} (EPSG:${code})`, zone: zone && zone + code - first };
}

/** The letter or word after a zone's number. */
export function hemisphereNamed(word: string): StatedSystem['hemisphere'] {
  if (/^s$/i.test(word)) return 'S?';
  if (/^(south|sur|sul)/i.test(word)) return 'S';
  return /^nor/i.test(word) ? 'N' : (bandHemisphere(word) ?? undefined);
}

/** "MGA94_51" and "latwgs84" as words. */
const spaced = (text: string): string =>
  text.replace(/([a-z])(?=(wgs|nad|gda|agd|amg)\d|utm|mga)/gi, '$1 ').replace(/_/g, ' ');

/** With § for each name, so that a zone can be found after one and its year is not taken for it. */
const marked = (text: string): string => spaced(text).replace(SYSTEM_NAME, '$1§').replace(SYSTEM_NAME, '$1§');

export function statedSystem(written: string): StatedSystem {
  const text = spaced(written.replace(/([a-z])([A-Z])/g, '$1 $2'));
  const code = EPSG.exec(text)?.[1];
  if (code) return epsgSystem(Number(code));
  const utm = UTM_GRID.exec(text)?.[1] ?? '';
  const australian = /^mga/i.test(utm);
  const datum = DATUM.exec(text)?.[1] ?? (australian ? utm.replace(/^mga/i, 'GDA') : undefined);
  const [, zone, word, band] = ZONE.exec(marked(text)) ?? [];
  const lettered = hemisphereNamed(word ?? band ?? '');
  // Beside a datum, as in "WGS 84 / UTM zone 50S", S is never a band.
  const south = /^gda/i.test(datum ?? '') || (datum && lettered === 'S?');
  return {
    datum,
    grid: OTHER_GRID.exec(text)?.[1] ?? (utm ? 'UTM' : GK_GRID.test(text) ? 'GK' : undefined),
    zone: zone ? Number(zone) : undefined,
    hemisphere: /^(nad|etrs)/i.test(datum ?? '') ? 'N' : south ? 'S' : lettered,
  };
}

const datumTest = (names: string): RegExp => new RegExp(`^(${names})( \\(|$)`, 'i');

/** Which of the app's two datums a named one is taken as. Null for any other. */
export function datumTakenAs(name: string): 'wgs84' | 'pulkovo' | null {
  return datumTest(NEAR_WGS84).test(name) ? 'wgs84' : datumTest(PULKOVO).test(name) ? 'pulkovo' : null;
}

/** The rest of a heading, which says what the column is. "UTM 50 North" keeps its last word. */
export function withoutSystemNames(heading: string): string {
  const rest = marked(heading).replace(EPSG, ' ');
  const bare = rest.replace(ZONE, ' ');
  return /[a-zа-я]/i.test(bare) ? bare : rest.replace(ZONE, ' $2$3 ');
}

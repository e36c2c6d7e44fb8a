// A code's colour comes from the code alone, so it is the same in every view, on every device and in the
// strip log. There are far more codes than colours that eyes can tell apart, so a colour is always shown
// with its code.
import { NO_VALUE_COLOR, valueColors } from '@/assets/theme';
import { ROCK_CODE_FIELDS } from '@/records/kinds/code';
import { nameKey } from '@/util/names';

import { BUILT_IN_CODES } from './codeLists';

/**
 * Codes that are met together differ: the test lists those suites. Where it can be, a colour is the one
 * that geological maps use. Weathering and strength grades run from warm and weak to cool and sound.
 */
const CODES: Record<keyof typeof valueColors, string> = {
  pink: 'ARK CCT COL CU FL GRT GTH IGN PER POT TUR',
  red: 'ALB ARG AU BIF CGL CIN GRN LAT MSU SKN W5 R1',
  orange: 'AAR CPY KIM LIM MRL MZN QZT RHY SAP W4 R2',
  yellow: 'MBL POR PY SER SND SST VBX W3 R3',
  cream: 'ALV ANO APL BRT CHK CHR EVP MO QVN SIL',
  brown: 'CLY CST MAG PEG SHL SRP W6 R0',
  green: 'BAS CHL GN GR GRD GVL MAL MIG MST',
  lime: 'AND CV DST DUN EPI GRE GWK MYL PN SP SYE TIL URN',
  teal: 'BRX CCL DOL FUC PHY PO TUF WF W2 R4',
  cyan: 'AG AMP APY CAR CC GOS ILM KOM LAM LST PRO',
  blue: 'CBT CHT CLV DIO ECL FBX GNS HEM W1 R5',
  indigo: 'AZ BIO DAC FIL GAB HFL SLA SPD STB R6',
  purple: 'BN HBX KAO MNO PYX SCH SLT SOL TLC TON TRA',
};

const COLORS: readonly string[] = Object.values(valueColors);

const known = new Map<string, string>([[nameKey('NIL'), NO_VALUE_COLOR]]);
for (const [name, color] of Object.entries(valueColors)) {
  for (const code of CODES[name as keyof typeof CODES].split(' ')) known.set(nameKey(code), color);
}
// An imported log may spell the rock out.
for (const { code, label } of ROCK_CODE_FIELDS.flatMap((field) => BUILT_IN_CODES[field])) {
  known.set(nameKey(label), codeColor(code));
}

/** The palette in turn, without end. */
export function colorInTurn(place: number): string {
  return COLORS[place % COLORS.length];
}

export function codeColor(code: string): string {
  const key = nameKey(code);
  const color = known.get(key);
  if (color) return color;
  // The palette's size is prime, so a series such as V1, V2, V3 never repeats a colour.
  let place = 0;
  for (const letter of key) place = (place * 7 + letter.codePointAt(0)!) % COLORS.length;
  return COLORS[place];
}

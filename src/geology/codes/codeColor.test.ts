import { NO_VALUE_COLOR } from '@/assets/theme';

import { codeColor } from './codeColor';

it.each([
  ['everyday rocks', 'GRT BAS SST LST SHL SCH GNS AND RHY GAB DOL CGL QVN'],
  ['a greenstone belt', 'GRT KOM BAS DOL GAB BIF SHL CHT POR SCH QVN SAP GWK'],
  ['a porphyry', 'GRT GRD DIO MZN POR AND DAC TUF HBX QVN LST SKN'],
  ['a volcanic pile', 'BAS AND DAC RHY TRA TUF IGN VBX MSU GOS CHT SHL'],
  ['a basin', 'CGL BRX SST SLT MST SHL MRL LST DST CHT COL EVP'],
  ['clastic rocks and their slates', 'SST ARK GWK SLT MST SHL CGL SLA PHY QZT CHK LST'],
  ['a metamorphic belt', 'SLA PHY SCH GNS MIG AMP GRN QZT MBL GRT PEG MYL QVN'],
  ['a contact aureole', 'GRT GRD HFL SKN MBL LST DST SHL QZT FBX HBX BRX'],
  ['a batholith', 'GRT GRD TON DIO MZN SYE GAB DOL PEG APL LAM'],
  ['an ultramafic complex', 'GAB DOL ANO PER DUN PYX SRP KOM BAS MSU KIM ECL'],
  ['the regolith', 'SOL ALV CLV TIL GVL SND CLY LAT SAP CCT GOS FIL'],
  ['cover over bedrock', 'SOL ALV LAT SAP CLY GRT BAS SST'],
  ['a gold lode', 'AU PY APY PO CPY GN SP STB SCH MAG HEM GTH'],
  ['a copper deposit', 'PY CPY BN CC CV MO MAL AZ CCL CU MAG HEM'],
  ['a nickel deposit', 'PN PO PY CPY MAG CHR ILM GR'],
  ['base-metal veins', 'GN SP PY CPY PO AG BRT FL CIN STB MNO'],
  ['a tin granite', 'CST WF SCH MO SPD FL APY URN PY CPY'],
  ['porphyry alteration', 'POT PHY PRO ARG AAR SER SIL CHL EPI KAO BIO MAG HEM'],
  ['lode alteration', 'SER SIL CHL CAR ALB BIO FUC TLC SRP TUR HEM LIM EPI'],
  ['replacement alteration', 'SKN GRE DOL CAR SIL SER TUR KAO LIM MAG CHL'],
  ['an alkaline complex', 'CBT SYE KIM LAM PYX'],
  ['weathering grades', 'W1 W2 W3 W4 W5 W6'],
  ['strength grades', 'R0 R1 R2 R3 R4 R5 R6'],
  ['a series of a project’s own', 'V1 V2 V3 V4 V5 V6 V7 V8 V9'],
])('no two codes of %s share a colour, and none looks like no code', (_, suite) => {
  const colors = [...suite.split(' ').map(codeColor), NO_VALUE_COLOR];
  expect(new Set(colors).size).toBe(colors.length);
});

it('gives a code one colour, however it is spelt', () => {
  expect([' grt', 'Granite', 'GRANITE'].map(codeColor)).toEqual(Array(3).fill(codeColor('GRT')));
  expect(codeColor('грн')).toBe(codeColor('ГРН'));
});

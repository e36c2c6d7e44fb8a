// The units that a file's numbers may be in. Each has a size in the first unit of its quantity.
const UNITS = {
  m: ['length', 1, /^(m|met(re|er|ro)s?|mbgl|maod|masl|mrl|msnm|м)$/],
  ft: ['length', 0.3048, /^(ft|feet|foot|pies|pieds|'|′)$/],
  cm: ['length', 0.01, /^(cm|centimet(re|er)s?|см)$/],
  mm: ['length', 0.001, /^(mm|millimet(re|er)s?|мм)$/],
  in: ['length', 0.0254, /^(in|inch|inches|"|″)$/],
  yd: ['length', 0.9144, /^(yd|yards?)$/],
  km: ['length', 1000, /^km$/],
  '%': ['share', 1, /^(%|pct|pc|perc|percent|percentage)$/],
  fraction: ['share', 100, /^fractions?$/],
  deg: ['angle', 1, /^(°|º|deg|degrees?)$/],
  gon: ['angle', 0.9, /^gons?$/],
  rad: ['angle', 180 / Math.PI, /^(rad|radians)$/],
  kg: ['mass', 1, /^(kg|кг)$/],
  g: ['mass', 0.001, /^(g|grams?)$/],
  lb: ['mass', 0.45359237, /^lbs?$/],
} as const;

export type Unit = keyof typeof UNITS;
export const UNIT_NAMES = Object.keys(UNITS) as Unit[];

export function unitNamed(word: string): Unit | null {
  return UNIT_NAMES.find((unit) => UNITS[unit][2].test(word.toLowerCase())) ?? null;
}

export function sameQuantity(a: Unit | null, b: Unit | null): boolean {
  return a !== null && b !== null && UNITS[a][0] === UNITS[b][0];
}

export function unitFactor(from: Unit, to: Unit): number {
  return UNITS[from][1] / UNITS[to][1];
}

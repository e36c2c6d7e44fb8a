const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/** Reads a number with a decimal point or comma. Blank is null, not zero; anything else is NaN. */
export function parseTypedNumber(text: string): number | null {
  const typed = text.trim().replace('−', '-');
  if (typed === '') return null;
  // Adding zero turns -0 into 0.
  return DECIMAL.test(typed) ? Number(typed.replace(',', '.')) + 0 : NaN;
}

/** A stored number as a field's text, without trailing zeros. A blank is an empty string. */
export function numberText(value: number | null, decimals = 3): string {
  return value === null ? '' : String(Number(value.toFixed(decimals)));
}

// The RQD field takes a total, or a sum of single pieces such as 0.10+0.09+0.45.
import type { RunFields } from '@/records/kinds/run';
import { parseTypedNumber } from '@/util/typedNumber';
import { lengthLabel, lengthText, type LengthUnit, toMetres, wholeMm } from '@/util/units';

const SHORTEST_PIECE_M = 0.1;

type Pieces = Pick<RunFields, 'piecesM' | 'pieceLengthsM'>;

const counts = (lengthM: number): boolean => wholeMm(lengthM) >= wholeMm(SHORTEST_PIECE_M);
const isTooShort = (lengthM: number): boolean => lengthM > 0 && !counts(lengthM);

/** Undefined where a term is not a length. A spare + is ignored, since a sum ends in one while it is typed. */
export function parsePieces(text: string, unit: LengthUnit): Pieces | undefined {
  const terms = text.split('+').flatMap((term) => parseTypedNumber(term) ?? []);
  if (!terms.every((length) => length >= 0)) return undefined;
  if (terms.length === 0) return { piecesM: null, pieceLengthsM: null };
  const lengthsM = terms.map((length) => toMetres(length, unit));
  const sumM = lengthsM.filter(counts).reduce((sum, lengthM) => sum + lengthM, 0);
  const oneByOne = text.includes('+') || lengthsM.some(isTooShort);
  return { piecesM: toMetres(sumM, 'm'), pieceLengthsM: oneByOne ? lengthsM : null };
}

/** A lone piece keeps its +, which tells it from a total. */
export function piecesText({ piecesM, pieceLengthsM }: Pieces, unit: LengthUnit): string {
  if (!pieceLengthsM?.length) return lengthText(piecesM, unit);
  const sum = pieceLengthsM.map((lengthM) => lengthText(lengthM, unit)).join('+');
  return pieceLengthsM.length === 1 ? `${sum}+` : sum;
}

/** What became of a typed sum, with its terms once they outgrow the field. Nothing for a plain total. */
export function piecesNote(text: string, unit: LengthUnit): string | undefined {
  const pieces = parsePieces(text, unit);
  const lengthsM = pieces?.pieceLengthsM ?? [];
  const [counted, tooShort] = [counts, isTooShort].map((test) =>
    lengthsM.filter(test).map((lengthM) => lengthText(lengthM, unit)),
  );
  if (!pieces || (counted.length < 2 && tooShort.length === 0)) return undefined;
  const total = `Sum ${lengthLabel(pieces.piecesM, unit)}${counted.length > 2 ? `: ${counted.join(' + ')}` : ''}`;
  if (tooShort.length === 0) return total;
  return `${total}. Under ${lengthLabel(SHORTEST_PIECE_M, unit)}, not counted: ${tooShort.join(', ')}`;
}

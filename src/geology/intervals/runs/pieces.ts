// The RQD field takes a total, or a sum of single pieces such as 0.10+0.09+0.45.
import { parseTypedNumber } from '@/util/typedNumber';
import { type LengthUnit, toMetres, wholeMm } from '@/util/units';

export const SHORTEST_PIECE_M = 0.1;

interface PiecesSum {
  /** Null where nothing is typed. */
  piecesM: number | null;
  counted: number;
  /** Terms that are too short to count. */
  tooShortM: number[];
}

/** Undefined where a term is not a length. A spare + is ignored, since a sum ends in one while it is typed. */
export function sumPieces(text: string, unit: LengthUnit): PiecesSum | undefined {
  const sum: PiecesSum = { piecesM: null, counted: 0, tooShortM: [] };
  for (const term of text.split('+')) {
    const length = parseTypedNumber(term);
    if (length === null) continue;
    if (!(length >= 0)) return undefined;
    const lengthM = toMetres(length, unit);
    sum.piecesM ??= 0;
    if (wholeMm(lengthM) >= wholeMm(SHORTEST_PIECE_M)) {
      sum.piecesM = toMetres(sum.piecesM + lengthM, 'm');
      sum.counted += 1;
    } else if (lengthM > 0) sum.tooShortM.push(lengthM);
  }
  return sum;
}

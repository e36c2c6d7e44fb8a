// A run is [fromM, toM) down the hole. Null is "not measured", which is not zero.
import { z } from 'zod';

export const runSchema = z.object({
  holeId: z.string(),
  fromM: z.number(),
  toM: z.number(),
  recoveredM: z.number().nullable(),
  solidM: z.number().nullable(),
  /** The summed length of intact pieces of 10 cm or more. */
  piecesM: z.number().nullable(),
  /** The pieces as they were typed, short ones included. Null where only their total was. */
  pieceLengthsM: z.array(z.number()).nullable(),
  /** Natural fractures only. */
  fractureCount: z.number().nullable(),
  // Percentages as an imported log gave them. Each is used only where its length is null.
  givenTcrPct: z.number().nullable(),
  givenScrPct: z.number().nullable(),
  givenRqdPct: z.number().nullable(),
});
export type RunFields = z.infer<typeof runSchema>;

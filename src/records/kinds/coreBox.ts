// A core tray. Its photos are media records that it owns; the newest stands for the box.
import { z } from 'zod';

export const coreBoxSchema = z.object({
  holeId: z.string(),
  number: z.number(),
  fromM: z.number(),
  toM: z.number(),
  rows: z.number(),
});
export type CoreBoxFields = z.infer<typeof coreBoxSchema>;

// Positions are stored once, as WGS 84 degrees. Grids exist only at entry and display.
import { z } from 'zod';

export interface LatLon {
  lat: number;
  lon: number;
}

/** The copy of a longitude that is nearest another, which may lie past 180. */
export function lonNear(lon: number, other: number): number {
  return lon + 360 * Math.round((other - lon) / 360);
}

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  elevM: z.number().nullable(),
  accuracyM: z.number().nullable(),
  source: z.enum(['gps', 'manual']),
});
export type Position = z.infer<typeof positionSchema>;

// Positions are stored once, as WGS 84 degrees. Grids exist only at entry and display.
import { z } from 'zod';

export interface LatLon {
  lat: number;
  lon: number;
}

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  elevM: z.number().nullable(),
  accuracyM: z.number().nullable(),
  source: z.enum(['gps', 'manual']),
});
export type Position = z.infer<typeof positionSchema>;

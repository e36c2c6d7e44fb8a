import { z } from 'zod';

/** Pulkovo 1942 to WGS 84, with rotations in the coordinate-frame convention. */
export const datumShiftSchema = z.object({
  dxM: z.number(),
  dyM: z.number(),
  dzM: z.number(),
  rxArcsec: z.number(),
  ryArcsec: z.number(),
  rzArcsec: z.number(),
  scalePpm: z.number(),
});
export type DatumShift = z.infer<typeof datumShiftSchema>;

/** EPSG:5044, GOST R 51794-2008. */
export const DEFAULT_PULKOVO_SHIFT: DatumShift = {
  dxM: 23.57,
  dyM: -140.95,
  dzM: -79.8,
  rxArcsec: 0,
  ryArcsec: -0.35,
  rzArcsec: -0.79,
  scalePpm: -0.22,
};

export const coordinateSystemSchema = z.object({
  crs: z.enum(['WGS84', 'UTM', 'GK']),
  /** The UTM or Gauss-Krüger zone that the project fixes. Null: each position takes its own. */
  zone: z.number().int().min(1).max(60).nullable(),
  /** Set together with a fixed UTM zone. */
  hemisphere: z.enum(['N', 'S']).nullable(),
  pulkovoShift: datumShiftSchema,
});
export type CoordinateSystem = z.infer<typeof coordinateSystemSchema>;
export type Crs = CoordinateSystem['crs'];
export type Hemisphere = NonNullable<CoordinateSystem['hemisphere']>;

export const CRS_LABELS: Record<Crs, string> = { WGS84: 'WGS 84', UTM: 'UTM', GK: 'Gauss-Krüger' };
export const HEMISPHERE_LABELS: Record<Hemisphere, string> = { N: 'north', S: 'south' };

/** The hemisphere of a UTM latitude band, as in 51J. Null for S, which is a northern band but may mean south. */
export function bandHemisphere(letter: string): Hemisphere | null {
  const band = letter.toUpperCase();
  if (!/^[C-HJ-NP-RT-X]$/.test(band)) return null;
  return band < 'N' ? 'S' : 'N';
}

/** "UTM zone 51 south", or just the system where no zone is fixed. */
export function systemLabel({ crs, zone, hemisphere }: Omit<CoordinateSystem, 'pulkovoShift'>): string {
  if (crs === 'WGS84' || zone === null) return CRS_LABELS[crs];
  const half = crs === 'UTM' && hemisphere ? ` ${HEMISPHERE_LABELS[hemisphere]}` : '';
  return `${CRS_LABELS[crs]} zone ${zone}${half}`;
}

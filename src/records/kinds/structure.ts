// A structure has one parent: a point, or a hole and a depth. It stores what was measured, either
// dip and dip direction (true north) or alpha and beta on core, and the rest is derived.
// It may carry a line, with or without a plane: trend from true north, and plunge positive downward.
import { z } from 'zod';

export const STRUCTURE_TYPES = ['bedding', 'joint', 'fault', 'shear', 'vein', 'foliation', 'other'] as const;
export type StructureType = (typeof STRUCTURE_TYPES)[number];

export const STRUCTURE_TYPE_LABELS: Record<StructureType, string> = {
  bedding: 'Bedding',
  joint: 'Joint',
  fault: 'Fault',
  shear: 'Shear zone',
  vein: 'Vein',
  foliation: 'Foliation',
  other: 'Other',
};

/** How far the orientation line on the core can be trusted. */
export const CONFIDENCES = ['high', 'medium', 'low'] as const;

export const structureSchema = z.object({
  pointId: z.string().nullable(),
  holeId: z.string().nullable(),
  depthM: z.number().nullable(),
  type: z.enum(STRUCTURE_TYPES),
  dipDeg: z.number().nullable(),
  dipDirDeg: z.number().nullable(),
  alphaDeg: z.number().nullable(),
  betaDeg: z.number().nullable(),
  /** On a compass reading: the raw direction, and the declination that was added to it. */
  compass: z.object({ magneticDipDirDeg: z.number(), declinationDeg: z.number() }).nullable(),
  trendDeg: z.number().nullable(),
  plungeDeg: z.number().nullable(),
  roughness: z.string().nullable(),
  infill: z.string().nullable(),
  widthMm: z.number().nullable(),
  confidence: z.enum(CONFIDENCES).nullable(),
  veinThicknessCm: z.number().nullable(),
  veinMineralogy: z.string(),
  veinDensityPerM: z.number().nullable(),
  notes: z.string(),
});
export type StructureFields = z.infer<typeof structureSchema>;

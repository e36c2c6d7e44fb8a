// A geotechnical domain is [fromM, toM) down a hole. Null is "not logged", which is not zero.
// Fracture angles are to the core axis, in the classes [0, 30), [30, 60) and [60, 90].
import { z } from 'zod';

import { rockCodesSchema } from './rockCodes';

export const STRENGTHS = ['R0', 'R1', 'R2', 'R3', 'R4', 'R5', 'R6'] as const;
type Strength = (typeof STRENGTHS)[number];

/** The ISRM grades, with the uniaxial compressive strength that each stands for. */
export const STRENGTH_GRADES: Record<Strength, { label: string; rangeMpa: string }> = {
  R0: { label: 'Extremely weak', rangeMpa: '0.25–1' },
  R1: { label: 'Very weak', rangeMpa: '1–5' },
  R2: { label: 'Weak', rangeMpa: '5–25' },
  R3: { label: 'Medium strong', rangeMpa: '25–50' },
  R4: { label: 'Strong', rangeMpa: '50–100' },
  R5: { label: 'Very strong', rangeMpa: '100–250' },
  R6: { label: 'Extremely strong', rangeMpa: 'over 250' },
};

export const FRACTURE_CLASSES = [
  { key: 'fractures0To30', label: '0 to <30°' },
  { key: 'fractures30To60', label: '30 to <60°' },
  { key: 'fractures60To90', label: '60 to 90°' },
] as const;
export type FractureClass = (typeof FRACTURE_CLASSES)[number]['key'];

export const domainSchema = z.object({
  holeId: z.string(),
  fromM: z.number(),
  toM: z.number(),
  ...rockCodesSchema.shape,
  description: z.string(),
  strength: z.enum(STRENGTHS).nullable(),
  jointCondition: z.string(),
  fractures0To30: z.number().nullable(),
  fractures30To60: z.number().nullable(),
  fractures60To90: z.number().nullable(),
  /** Overrides the RQD of the runs, which is derived and never stored. */
  typedRqdPct: z.number().nullable(),
});
export type DomainFields = z.infer<typeof domainSchema>;

// A hole's direction, measured at a depth. Azimuth is from true north, and dip is negative downward.
import { z } from 'zod';

export const surveyStationSchema = z.object({
  holeId: z.string(),
  depthM: z.number(),
  /** A vertical station needs none. */
  azimuthDeg: z.number().nullable(),
  dipDeg: z.number(),
});
export type SurveyStationFields = z.infer<typeof surveyStationSchema>;

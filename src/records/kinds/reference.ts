// Reference collections. A specimen's photos are media records that it owns.
// Feature vectors are not stored here: they follow from the photos, and each device keeps its own.
import { z } from 'zod';

export const collectionSchema = z.object({
  name: z.string(),
});

export const specimenSchema = z.object({
  collectionId: z.string(),
  rockName: z.string(),
  description: z.string(),
  notes: z.string(),
});

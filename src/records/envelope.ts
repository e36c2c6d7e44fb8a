// What every stored version of every record carries. Times are ISO 8601 in UTC, and for display
// only: phone clocks cannot be trusted, so `version` and `replaces` alone order the versions.
import { z } from 'zod';

export const envelopeSchema = z.object({
  id: z.string().min(1),
  projectId: z.string().min(1),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** The device that logged the record. */
  createdBy: z.string(),
  /** The device that wrote this version. */
  deviceId: z.string(),
  version: z.string().min(1),
  /** Every earlier version of this record, back to the first. */
  replaces: z.array(z.string()),
  /** For each field, the version that last changed it. See fieldChanges.ts. */
  changedIn: z.record(z.string(), z.string()).optional(),
  deleted: z.boolean(),
  /** On a record that went with a deleted ancestor: that ancestor's id. */
  deletedWith: z.string().optional(),
  /** On a deletion whose content was removed for good. Only its name is left. */
  purged: z.literal(true).optional(),
  /** The device that purged it, which does not take the content back unless it is needed. */
  purgedBy: z.string().optional(),
  /** On a deletion that arrived purged: the earlier version whose content it holds instead. */
  contentOf: z.string().optional(),
});
export type Envelope = z.infer<typeof envelopeSchema>;

import { z } from 'zod';

import { coordinateSystemSchema, DEFAULT_PULKOVO_SHIFT } from '@/coordinates/system';

import { CODE_FIELDS } from './code';

export const projectSchema = coordinateSystemSchema.extend({
  name: z.string(),
  /** East-positive. Null until the user sets it: zero is never assumed. */
  declinationDeg: z.number().nullable(),
  /** The fields whose starter codes have given way to the project's own list. */
  replacedCodeLists: z.array(z.enum(CODE_FIELDS)),
  /** The sample project, whose records are invented and are marked so on screen. */
  synthetic: z.boolean(),
});
export type ProjectFields = z.infer<typeof projectSchema>;

export const BLANK_PROJECT: ProjectFields = {
  name: '',
  crs: 'UTM',
  zone: null,
  hemisphere: null,
  pulkovoShift: DEFAULT_PULKOVO_SHIFT,
  declinationDeg: null,
  replacedCodeLists: [],
  synthetic: false,
};

/** Names a device that has written to the project. Its record id is the device's id. */
export const deviceSchema = z.object({ name: z.string() });

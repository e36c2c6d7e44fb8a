// What is typed in each open form. A draft that is still here at launch was interrupted by a kill.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { projectOpened } from './projectOpened';

const draftSchema = z.object({
  recordId: z.string(),
  values: z.record(z.string(), z.unknown()),
  /** The unit that its lengths were typed in. */
  unit: z.enum(['m', 'ft']).optional(),
  /** The screens from the project's home up to this form. */
  routes: z.array(z.object({ key: z.string(), name: z.string(), params: z.looseObject({}).optional() })),
});
export type Draft = z.infer<typeof draftSchema>;

/** By the form's route key, followed by its part's name for a form inside another. */
export const draftsSchema = z.record(z.string(), draftSchema);
type Drafts = z.infer<typeof draftsSchema>;

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Drafts,
  reducers: {
    draftKept: (drafts, { payload }: PayloadAction<{ key: string; draft: Draft }>) => {
      drafts[payload.key] = payload.draft;
    },
    draftDropped: (drafts, { payload: key }: PayloadAction<string>) => {
      delete drafts[key];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(projectOpened, (_, { payload }) => (payload.drafts ?? {}) as Drafts),
});

export const { draftKept, draftDropped } = draftsSlice.actions;

/** The topmost interrupted form. Reopening its screens brings back those beneath it too. */
export function interruptedDraft(drafts: Drafts): Draft | undefined {
  return Object.values(drafts)
    .sort((a, b) => b.routes.length - a.routes.length)
    .at(0);
}

import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { z } from 'zod';

import { layerViewSchema } from '@/mapping/layers/layerView';
import { shapeDraftSchema } from '@/mapping/layers/shapeDraft';
import { visibilitySchema } from '@/visibility/view';

import { draftsSchema, draftsSlice } from './drafts';
import { shapeDraftSlice } from './drawing';
import { layersSlice } from './layers';
import { settingsSlice } from './settings';
import { here, visibility } from './visibility';

const reducer = combineSlices(settingsSlice, draftsSlice, layersSlice, shapeDraftSlice, { visibility, here });

export type AppState = ReturnType<typeof reducer>;

interface ProjectSlice {
  schema: z.ZodType;
  select(state: AppState): unknown;
}

/** The state that is kept in the open project's folder, each part as a sidecar file of its name. */
export const PROJECT_SLICES: Record<string, ProjectSlice> = {
  drafts: { schema: draftsSchema, select: (state) => state.drafts },
  layers: { schema: layerViewSchema, select: (state) => state.layers },
  drawing: { schema: shapeDraftSchema.nullable(), select: (state) => state.drawing },
  visibility: { schema: visibilitySchema, select: (state) => state.visibility.present },
};

export const store = configureStore({
  reducer,
  // These development checks walk the whole state on each action, which can hold 10,000 ids.
  middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
});

export type AppDispatch = typeof store.dispatch;

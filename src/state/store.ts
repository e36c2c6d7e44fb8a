import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { z } from 'zod';

import { draftsSchema, draftsSlice } from './drafts';
import { settingsSlice } from './settings';

const reducer = combineSlices(settingsSlice, draftsSlice);

export type AppState = ReturnType<typeof reducer>;

/** The slices that are kept in the open project's folder, each as a side file of its name. */
export const PROJECT_SLICES: { [Name in keyof AppState]?: z.ZodType<AppState[Name]> } = {
  drafts: draftsSchema,
};

export const store = configureStore({
  reducer,
  // These development checks walk the whole state on each action, which can hold 10,000 ids.
  middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
});

export type AppDispatch = typeof store.dispatch;

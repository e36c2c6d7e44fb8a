import { createAction } from '@reduxjs/toolkit';

/** Carries what was kept in the project's folder, by slice name. Slices with nothing kept start afresh. */
export const projectOpened = createAction<Record<string, unknown>>('projectOpened');

// The shape in hand. It is kept in the project's folder, so that it survives a kill.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ShapeDraft } from '@/mapping/layers/shapeDraft';

import { projectOpened } from './projectOpened';

export const shapeDraftSlice = createSlice({
  name: 'drawing',
  initialState: null as ShapeDraft | null,
  reducers: { drawingKept: (_, { payload }: PayloadAction<ShapeDraft | null>) => payload },
  extraReducers: (builder) =>
    builder.addCase(projectOpened, (_, { payload }) => (payload.drawing ?? null) as ShapeDraft | null),
});

export const { drawingKept } = shapeDraftSlice.actions;

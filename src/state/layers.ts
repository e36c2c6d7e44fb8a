import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { FIRST_VIEW, type LayerLook, type LayerView, PLAIN_LOOK } from '@/mapping/layers/layerView';

import { projectOpened } from './projectOpened';

export const layersSlice = createSlice({
  name: 'layers',
  initialState: FIRST_VIEW,
  reducers: {
    layersOrdered: (view, { payload }: PayloadAction<string[]>) => {
      view.order = payload;
    },
    layerLookSet: (
      view,
      { payload: { id, ...look } }: PayloadAction<{ id: string } & Partial<LayerLook>>,
    ) => {
      view.looks[id] = { ...PLAIN_LOOK, ...view.looks[id], ...look };
    },
    layerViewSet: (_, { payload }: PayloadAction<LayerView>) => payload,
  },
  extraReducers: (builder) =>
    builder.addCase(projectOpened, (_, { payload }) => (payload.layers ?? FIRST_VIEW) as LayerView),
});

export const { layersOrdered, layerLookSet, layerViewSet } = layersSlice.actions;

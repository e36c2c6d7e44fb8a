// This device's settings. What belongs to a project, such as its declination, is in the project record.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { PLANE_NOTATIONS } from '@/geology/structures/orientation';

/** Each setting falls back on its own, so that one bad value does not reset the rest. */
export const settingsSchema = z.object({
  lengthUnit: z.enum(['m', 'ft']).catch('m'),
  planeNotation: z.enum(PLANE_NOTATIONS).catch('dipDirection'),
  gpsThresholdM: z.number().positive().catch(10),
  initials: z.string().catch(''),
  deviceName: z.string().catch(''),
  mapboxToken: z.string().catch(''),
  /** Where satellite tiles come from. Tests point it at a server of their own. */
  mapboxAddress: z.string().catch('https://api.mapbox.com'),
});
export type Settings = z.infer<typeof settingsSchema>;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsSchema.parse({}),
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;

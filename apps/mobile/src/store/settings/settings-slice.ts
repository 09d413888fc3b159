import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** Preferences of this tablet. Every field has a default, so adding one needs no migration. */
export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  isSoundEnabled: z.boolean().default(true),
  scanMode: z.enum(['camera', 'reader']).default('camera'),
  pairedReader: z
    .object({ bleId: z.string(), name: z.string(), lastSeen: z.string() })
    .nullable()
    .default(null),
  language: z.enum(['system', 'en', 'es']).default('system'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsSchema.parse({}),
  reducers: {
    settingsChanged: (state, { payload: changes }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...changes,
    }),
  },
  selectors: {
    selectSettings: (state) => state,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;

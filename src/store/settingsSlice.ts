import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import type { SyncedSettings } from '@/domain/records';
import { APPEARANCES, DEFAULT_THEME_ID, type Appearance } from '@/domain/themeOptions';
import { EPOCH_TIMESTAMP, type Timestamp } from '@/domain/timestamp';

import { recordsPulled, recordsReplaced } from './recordActions';

/** Only `themeId` and `themeUpdatedAt` are synced. */
export const settingsStateSchema = z.object({
  themeId: z.string(),
  themeUpdatedAt: z.string(),
  appearance: z.enum(APPEARANCES),
  activeBabyId: z.string().nullable(),
  disclaimerAcceptedAt: z.string().nullable(),
});

type SettingsState = z.infer<typeof settingsStateSchema>;

const initialState: SettingsState = {
  themeId: DEFAULT_THEME_ID,
  themeUpdatedAt: EPOCH_TIMESTAMP,
  appearance: 'system',
  activeBabyId: null,
  disclaimerAcceptedAt: null,
};

function setTheme(settings: SettingsState, { themeId, updatedAt }: SyncedSettings): void {
  settings.themeId = themeId;
  settings.themeUpdatedAt = updatedAt;
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    themeEdited(settings, action: PayloadAction<SyncedSettings>) {
      setTheme(settings, action.payload);
    },
    appearanceSelected(settings, action: PayloadAction<Appearance>) {
      settings.appearance = action.payload;
    },
    activeBabySelected(settings, action: PayloadAction<string | null>) {
      settings.activeBabyId = action.payload;
    },
    disclaimerAccepted(settings, action: PayloadAction<Timestamp>) {
      settings.disclaimerAcceptedAt ??= action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(recordsPulled, (settings, { payload }) => {
      if (payload.settings) setTheme(settings, payload.settings);
    });
    builder.addCase(recordsReplaced, (settings, { payload }) => {
      setTheme(settings, payload.settings);
      settings.activeBabyId = payload.settings.activeBabyId;
      settings.disclaimerAcceptedAt ??= payload.settings.disclaimerAcceptedAt;
    });
  },
});

export const { themeEdited, appearanceSelected, activeBabySelected, disclaimerAccepted } =
  settingsSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '@/data/settings';

import { allDataDeleted } from './actions';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(settings, action: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, action.payload);
    },
  },
  extraReducers(builder) {
    // The language survives, so that the owner can still read the app afterwards.
    builder.addCase(allDataDeleted, ({ isOnboardingComplete, language }) => ({
      ...DEFAULT_SETTINGS,
      isOnboardingComplete,
      language,
    }));
  },
  selectors: { selectSettings: (settings) => settings },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;

import type { Language } from '@cropprice/core/language';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountClosed } from './session';

interface PreferencesState {
  /** The device's; null until chosen on the first run. */
  language: Language | null;
  /** The account's filters and picks, by name. */
  remembered: Record<string, unknown>;
}

const initialState: PreferencesState = { language: null, remembered: {} };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
    choicesRemembered(state, { payload }: PayloadAction<Record<string, unknown>>) {
      Object.assign(state.remembered, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountClosed, (state) => ({ ...state, remembered: {} })),
});

export const { languageChosen, choicesRemembered } = preferencesSlice.actions;

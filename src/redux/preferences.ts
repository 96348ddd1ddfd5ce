import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@lerem/core/api/fields';

/** They belong to the phone, and stay when an employee signs out. */
export interface Preferences {
  theme: 'dark' | 'light';
  /** Null follows the phone's language. */
  language: Language | null;
  reminders: boolean;
}

const initialState: Preferences = {
  theme: 'dark',
  language: null,
  reminders: true,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferred: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferred } = preferencesSlice.actions;

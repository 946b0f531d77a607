import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Settings of this phone, which outlive a session. */
export interface Preferences {
  theme: 'dark' | 'light' | 'system';
  /** How long before each shift the phone reminds its worker; null for no reminder. */
  shiftReminderMinutes: number | null;
  isClockOutReminderOn: boolean;
}

const initialState: Preferences = {
  theme: 'dark',
  shiftReminderMinutes: null,
  isClockOutReminderOn: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

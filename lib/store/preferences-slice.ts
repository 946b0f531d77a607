import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Settings of this phone, which outlive a session. */
export interface Preferences {
  theme: 'dark' | 'light' | 'system';
}

const initialState: Preferences = { theme: 'dark' };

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

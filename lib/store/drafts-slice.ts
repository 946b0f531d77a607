import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './session-slice';

export interface DraftsState {
  /** The changed fields of each unsent form, by draft key. */
  valuesByKey: Record<string, object>;
}

const initialState: DraftsState = { valuesByKey: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsLoaded: (_state, action: PayloadAction<DraftsState>) => action.payload,
    draftChanged(state, { payload }: PayloadAction<{ key: string; values: object }>) {
      state.valuesByKey[payload.key] = payload.values;
    },
    draftDiscarded(state, action: PayloadAction<string>) {
      delete state.valuesByKey[action.payload];
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { draftsLoaded, draftChanged, draftDiscarded } = draftsSlice.actions;

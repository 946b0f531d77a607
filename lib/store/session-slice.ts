import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { api, type CurrentUser } from '@/api/generated';

interface SessionState {
  isRestored: boolean;
  user: CurrentUser | null;
  /** True when the server, not the user, ended the last session. */
  isExpired: boolean;
}

const initialState: SessionState = { isRestored: false, user: null, isExpired: false };

const isUserResponse = isAnyOf(
  api.endpoints.getCurrentUser.matchFulfilled,
  api.endpoints.updateCurrentUser.matchFulfilled,
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<CurrentUser>) => ({
      isRestored: true,
      user: action.payload,
      isExpired: false,
    }),
    sessionEnded: (_state, action: PayloadAction<{ isExpired: boolean }>) => ({
      isRestored: true,
      user: null,
      ...action.payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addMatcher(isUserResponse, (state, action) => {
      // An unchanged user keeps its identity, since every screen reads it.
      if (state.user && JSON.stringify(state.user) !== JSON.stringify(action.payload))
        state.user = action.payload;
    });
    builder.addMatcher(api.endpoints.updateOrganization.matchFulfilled, (state, action) => {
      if (state.user) state.user.organization = action.payload;
    });
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;

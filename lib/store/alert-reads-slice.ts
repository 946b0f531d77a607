import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api } from '@/api/generated';
import type { RequestFailure } from '@/api/http/request-failure';
import { sessionEnded } from './session-slice';

const initialState: Record<string, 'unconfirmed' | 'confirmed'> = {};

/**
 * The alerts that were opened in this session, by id, which count as read whatever a cached
 * response says. It is not stored: after a kill, an unconfirmed alert is unread again.
 */
export const alertReadsSlice = createSlice({
  name: 'alertReads',
  initialState,
  reducers: {
    alertOpened(state, { payload: alertId }: PayloadAction<string>) {
      state[alertId] = 'unconfirmed';
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(api.endpoints.markAlertRead.matchFulfilled, (state, { meta }) => {
        state[meta.arg.originalArgs.id] = 'confirmed';
      })
      .addMatcher(api.endpoints.markAlertRead.matchRejected, (state, { meta, payload }) => {
        if ((payload as RequestFailure | undefined)?.kind === 'refused')
          delete state[meta.arg.originalArgs.id];
      }),
});

export const { alertOpened } = alertReadsSlice.actions;

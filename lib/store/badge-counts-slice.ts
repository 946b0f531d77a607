import { createSlice } from '@reduxjs/toolkit';
import { api } from '@/api/generated';
import { sessionEnded } from './session-slice';

const initialState = { unreadAlerts: 0, timesheetDrafts: 0 };

/** The counts on the header's bell and in the drawer, taken from whichever response has them. */
export const badgeCountsSlice = createSlice({
  name: 'badgeCounts',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(api.endpoints.getDashboard.matchFulfilled, (state, { payload }) => {
        state.unreadAlerts = payload.unreadAlertCount;
        state.timesheetDrafts = payload.draftCount;
      })
      .addMatcher(api.endpoints.getCoordinatorHome.matchFulfilled, (state, { payload }) => {
        state.unreadAlerts = payload.unreadAlerts.totalCount;
      })
      .addMatcher(api.endpoints.listAlerts.matchFulfilled, (state, { payload }) => {
        state.unreadAlerts = payload.unreadCount;
      })
      .addMatcher(api.endpoints.getUnreadAlertCount.matchFulfilled, (state, { payload }) => {
        state.unreadAlerts = payload.count;
      }),
});

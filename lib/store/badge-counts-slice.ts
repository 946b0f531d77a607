import { createSlice } from '@reduxjs/toolkit';
import { api, type Dashboard } from '@/api/generated';
import { alertOpened } from './alert-reads-slice';
import { getCacheKey, readCacheLoaded } from './read-cache-slice';
import { sessionEnded } from './session-slice';

const initialState = { unreadAlerts: 0, timesheetDrafts: 0 };

function getDashboardCounts(dashboard: Dashboard): typeof initialState {
  return { unreadAlerts: dashboard.unreadAlertCount, timesheetDrafts: dashboard.draftCount };
}

/** The counts on the header's bell and in the drawer, taken from whichever response has them. */
export const badgeCountsSlice = createSlice({
  name: 'badgeCounts',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(readCacheLoaded, (state, { payload: { entries } }) => {
        const entry = entries[getCacheKey('getDashboard', undefined)];
        return entry ? getDashboardCounts(entry.data as Dashboard) : state;
      })
      .addCase(alertOpened, (state) => {
        state.unreadAlerts = Math.max(0, state.unreadAlerts - 1);
      })
      .addMatcher(api.endpoints.getDashboard.matchFulfilled, (_state, { payload }) =>
        getDashboardCounts(payload),
      )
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

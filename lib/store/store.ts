import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from '@/api/generated';
import type { HttpClient } from '@/api/http/http-client';
import { alertReadsSlice } from './alert-reads-slice';
import { badgeCountsSlice } from './badge-counts-slice';
import { connectionSlice } from './connection-slice';
import { draftsSlice } from './drafts-slice';
import { preferencesSlice } from './preferences-slice';
import { readCacheSlice } from './read-cache-slice';
import { sessionSlice } from './session-slice';
import { syncSlice } from './sync-slice';
import { toastSlice } from './toast-slice';

const rootReducer = combineSlices(
  api,
  alertReadsSlice,
  badgeCountsSlice,
  connectionSlice,
  draftsSlice,
  preferencesSlice,
  readCacheSlice,
  sessionSlice,
  syncSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export function createAppStore(httpClient: HttpClient): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both development checks walk the whole cache on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: { httpClient } },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}

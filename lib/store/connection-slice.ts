import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import { baseApi } from '@/api/http/base-api';
import type { RequestFailure } from '@/api/http/request-failure';

// A 409 shows that somebody else changed the record, so it outdates the screen as a success does.
function isOutdatingMutation({ type, payload }: UnknownAction): boolean {
  const prefix = `${baseApi.reducerPath}/executeMutation`;
  return (
    type === `${prefix}/fulfilled` ||
    (type === `${prefix}/rejected` && (payload as RequestFailure | undefined)?.status === 409)
  );
}

export const connectionSlice = createSlice({
  name: 'connection',
  // The screen in focus refetches whenever `dataVersion` changes.
  initialState: { isOffline: false, dataVersion: 0 },
  reducers: {
    reachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isOffline = !action.payload;
    },
    dataOutdated(state) {
      state.dataVersion += 1;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isOutdatingMutation, (state) => {
      state.dataVersion += 1;
    }),
});

export const { reachabilityChanged, dataOutdated } = connectionSlice.actions;

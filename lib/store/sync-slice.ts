import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_QUEUE_STATE, type QueueState } from '@/lib/sync/queue-types';

/** A read-only copy of the SyncQueue's state, for selectors. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState: EMPTY_QUEUE_STATE,
  reducers: {
    queueChanged: (_state, action: PayloadAction<QueueState>) => action.payload,
  },
});

export const { queueChanged } = syncSlice.actions;

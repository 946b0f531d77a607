import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './session-slice';
import { queueChanged } from './sync-slice';

export interface DraftsState {
  /** The changed fields of each unsent form, by draft key. */
  valuesByKey: Record<string, object>;
}

const initialState: DraftsState = { valuesByKey: {} };

const QUEUE_ITEM_KEY_PREFIX = 'queue-item:';

/** The key of a correction to a queue item. That draft is discarded when the item leaves the queue. */
export function getQueueItemDraftKey(itemId: string): string {
  return QUEUE_ITEM_KEY_PREFIX + itemId;
}

/** Shift Detail ticks tasks into the report form's draft, so both use this key. */
export function getReportDraftKey(shiftId: string): string {
  return `report:${shiftId}`;
}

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
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(queueChanged, (state, { payload: queue }) => {
        if (queue.storageStatus === 'unreadable') return;
        const queuedKeys = queue.items.map(({ id }) => getQueueItemDraftKey(id));
        for (const key of Object.keys(state.valuesByKey)) {
          if (key.startsWith(QUEUE_ITEM_KEY_PREFIX) && !queuedKeys.includes(key))
            delete state.valuesByKey[key];
        }
      }),
});

export const { draftsLoaded, draftChanged, draftDiscarded } = draftsSlice.actions;

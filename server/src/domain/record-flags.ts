import type { RecordFlag } from './enums.ts';

export const RECORD_FLAG_LABELS: Record<RecordFlag, string> = {
  outside_radius: 'Away from the address',
  low_accuracy: 'Weak location signal',
  no_location: 'No location',
  mock_location: 'Simulated location',
  late_sync: 'Synced late',
  manual_entry: 'Entered by a coordinator',
  shift_cancelled: 'Shift was cancelled',
  shift_reassigned: 'Shift was reassigned',
};

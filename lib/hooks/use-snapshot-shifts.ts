import { shallowEqual } from 'react-redux';
import type { ShiftDetail } from '@/api/generated';
import { listSnapshotShifts } from '@/lib/store/snapshot-shifts';
import { useAppSelector } from './use-app';

export function useSnapshotShifts(): ShiftDetail[] {
  return useAppSelector((state) => listSnapshotShifts(state.readCache.entries), shallowEqual);
}

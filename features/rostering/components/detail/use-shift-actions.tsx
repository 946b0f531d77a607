import { getClockInWindowState } from '@domain/clock';
import { isUnfilled } from '@domain/shift-status';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { ShiftDetail, ShiftSeries } from '@/api/generated';
import type { TileAction } from '@/components/records/ActionTiles';
import { ROUTES } from '@/constants/routes';
import { useNow } from '@/lib/hooks/use-now';
import { CancelShiftSheet } from './CancelShiftSheet';
import { ManualClockSheet } from './ManualClockSheet';
import { UnassignSheet } from './UnassignSheet';

interface ShiftActions {
  /** Undefined for a completed shift, which needs nothing from the coordinator. */
  primaryAction: TileAction | undefined;
  otherActions: TileAction[];
  sheet: ReactNode;
}

/** The actions that the shift's state allows. A sheet closes when its action no longer applies. */
export function useShiftActions(shift: ShiftDetail, series: ShiftSeries | undefined): ShiftActions {
  const now = useNow();
  const [sheetName, setSheetName] = useState<'unassign' | 'cancel' | 'in' | 'out'>();
  const closeSheet = (): void => setSheetName(undefined);

  const isCancelled = shift.status === 'cancelled';
  const canUnassign = shift.status === 'assigned';
  const canCancel = !isCancelled && shift.status !== 'completed';
  const clockKind = shift.clockInAt ? 'out' : 'in';
  const canRecordClock =
    !!shift.workerId &&
    !shift.clockOutAt &&
    (!!shift.clockInAt || getClockInWindowState(shift, now) !== 'not_open');
  const isClockDue =
    shift.isClockCorrectionRequested ||
    (shift.clockInAt ? shift.end <= now : shift.start <= now && !isCancelled);

  const findWorker: TileAction = {
    label: 'Find a worker',
    icon: 'search',
    onPress: () => router.push(ROUTES.findWorker(shift.id)),
  };
  const recordClock: TileAction = {
    label: `Record clock-${clockKind}`,
    icon: 'time-outline',
    onPress: () => setSheetName(clockKind),
  };
  const edit: TileAction = {
    label: 'Edit shift',
    icon: 'create-outline',
    onPress: () => router.push(ROUTES.editShift(shift.id)),
  };
  const duplicate: TileAction = {
    label: 'Duplicate',
    icon: 'copy-outline',
    onPress: () => router.push({ pathname: ROUTES.newShift, params: { copyOf: shift.id } }),
  };
  const unassign: TileAction = {
    label: 'Unassign',
    icon: 'person-remove-outline',
    tone: 'warning',
    onPress: () => setSheetName('unassign'),
  };
  const cancel: TileAction = {
    label: 'Cancel shift',
    icon: 'close-circle-outline',
    tone: 'danger',
    onPress: () => setSheetName('cancel'),
  };

  const actions = [
    isUnfilled(shift.status) && findWorker,
    canRecordClock && isClockDue && recordClock,
    !isCancelled && edit,
    duplicate,
    canRecordClock && !isClockDue && recordClock,
    canUnassign && unassign,
    canCancel && cancel,
  ].filter((action) => action !== false);
  const primaryAction = shift.status === 'completed' ? undefined : actions[0];
  const otherActions = actions.filter((action) => action !== primaryAction);

  const sheet = (
    <>
      {sheetName === 'unassign' && canUnassign && (
        <UnassignSheet shift={shift} onClose={closeSheet} />
      )}
      {sheetName === 'cancel' && canCancel && (
        <CancelShiftSheet shift={shift} series={series} onClose={closeSheet} />
      )}
      {sheetName === clockKind && canRecordClock && (
        <ManualClockSheet shift={shift} kind={clockKind} onClose={closeSheet} />
      )}
    </>
  );
  return { primaryAction, otherActions, sheet };
}

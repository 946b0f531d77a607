import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch, type Control } from 'react-hook-form';
import type { Shift, ShiftSeries } from '@/api/generated';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { useNow, useToday } from '@/lib/hooks/use-now';
import {
  ALREADY_ENDED_NOTICE,
  describeAssignmentCheck,
  describeSeriesOutcome,
  type Notice,
} from './notices';
import { toSeriesInput, toSeriesUpdate, toShiftSchedule } from './shift-form-requests';
import { isScheduleValid, type ScheduleValues, type ShiftFormValues } from './shift-form-values';

/** What the form edits. `series` makes it "this and later"; neither makes it a new shift. */
export interface EditTarget {
  shift?: Shift;
  series?: ShiftSeries;
}

/** Typing a task or a note does not re-render the caller. */
export function useScheduleValues(control: Control<ShiftFormValues>): ScheduleValues {
  return useWatch({ control, compute: ({ tasks, notes, ...schedule }) => schedule });
}

/** Asks the server what saving the form would do. Empty until the form is valid and it answers. */
export function useSaveNotices(
  control: Control<ShiftFormValues>,
  { shift, series }: EditTarget,
): Notice[] {
  const timeZone = useTimeZone();
  const today = useToday();
  const now = useNow();
  const values = useScheduleValues(control);
  const isValid = isScheduleValid(values, { timeZone, earliestDate: shift ? null : today });
  const schedule = isValid && !values.isRepeating ? toShiftSchedule(values, timeZone) : undefined;

  const check = useCachedQuery(
    'checkShift',
    schedule ? { shiftCheckInput: { ...schedule, shiftId: shift?.id } } : skipToken,
  );
  const creation = useCachedQuery(
    'previewShiftSeries',
    isValid && values.isRepeating && !shift
      ? { shiftSeriesInput: toSeriesInput(values) }
      : skipToken,
  );
  const update = useCachedQuery(
    'previewShiftSeriesUpdate',
    isValid && shift && series ? toSeriesUpdate({ shift, series }, values) : skipToken,
  );
  if (!isValid) return [];

  const names = { workerName: values.worker?.name ?? '', clientName: values.client?.name ?? '' };
  const seriesQuery = series ? update : creation;
  if (schedule && check.data) {
    const notices = describeAssignmentCheck(check.data, names);
    return !shift && schedule.end <= now ? [ALREADY_ENDED_NOTICE, ...notices] : notices;
  }
  if (seriesQuery.data) return describeSeriesOutcome(seriesQuery.data, names, today);

  const { failure } = values.isRepeating ? seriesQuery : check;
  if (!failure) return [];
  const title = "Couldn't check for clashes";
  return [{ title, detail: failure.message, tone: 'warning', icon: 'alert-circle-outline' }];
}

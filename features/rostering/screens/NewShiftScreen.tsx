import { formatCount } from '@domain/text';
import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useCreateShiftMutation, useCreateShiftSeriesMutation } from '@/api/generated';
import { goBack, PlaceholderScreen } from '@/components/layout';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { useToday } from '@/lib/hooks/use-now';
import { useToast } from '@/lib/hooks/use-toast';
import { ShiftForm } from '../components/form/ShiftForm';
import { toSeriesInput, toShiftSchedule } from '../shift-form-requests';
import {
  createBlankValues,
  getShiftValues,
  toShiftDetails,
  type ShiftFormValues,
} from '../shift-form-values';

const TITLE = 'New shift';

type NewShiftParams = Partial<Record<'clientId' | 'workerId' | 'date' | 'copyOf', string>>;

/** Route parameters can come from any link. */
function isLocalDate(text: string | undefined): text is string {
  return !!text && /^\d{4}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(Date.parse(text));
}

export function NewShiftScreen(): ReactElement {
  const { clientId, workerId, date, copyOf } = useLocalSearchParams<NewShiftParams>();
  const timeZone = useTimeZone();
  const today = useToday();
  const showToast = useToast();
  const [createShift] = useCreateShiftMutation();
  const [createSeries] = useCreateShiftSeriesMutation();
  const client = useCachedQuery('getClient', clientId ? { id: clientId } : skipToken);
  const worker = useCachedQuery('getUser', workerId ? { id: workerId } : skipToken);
  const original = useCachedQuery('getShift', copyOf ? { id: copyOf } : skipToken);

  const pendingQuery = [clientId && client, workerId && worker, copyOf && original].find(
    (query) => query && !query.data,
  );
  if (pendingQuery)
    return (
      <PlaceholderScreen title={TITLE} query={pendingQuery} skeletonHeights={[80, 80, 80, 80]} />
    );

  const defaultValues: ShiftFormValues = {
    ...(original.data ? getShiftValues(original.data, timeZone) : createBlankValues(today)),
    ...(client.data && { client: { id: client.data.id, name: client.data.preferredName } }),
    ...(worker.data && { worker: { id: worker.data.id, name: worker.data.name } }),
    ...(isLocalDate(date) && { startDate: date }),
  };

  async function saveShift(values: ShiftFormValues, clientTempId: string): Promise<void> {
    const details = { ...toShiftDetails(values), clientTempId };
    if (values.isRepeating) {
      const shiftSeriesInput = { ...toSeriesInput(values), ...details };
      const { outcome } = await createSeries({ shiftSeriesInput }).unwrap();
      showToast(`${formatCount(outcome.dates.length, 'shift')} created`);
    } else {
      const shiftInput = { ...toShiftSchedule(values, timeZone), ...details };
      await createShift({ shiftInput }).unwrap();
      showToast('Shift created');
    }
    goBack();
  }

  return (
    <ShiftForm
      title={TITLE}
      draftKey={['new-shift', clientId, workerId, date, copyOf].join(':')}
      defaultValues={defaultValues}
      target={{}}
      onSubmit={saveShift}
    />
  );
}

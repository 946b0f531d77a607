import { isHighSeverity } from '@domain/incident';
import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { goBack, PlaceholderScreen } from '@/components/layout';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { useFailedItem } from '@/lib/hooks/use-failed-item';
import { getNow } from '@/lib/hooks/use-now';
import { useToast } from '@/lib/hooks/use-toast';
import { EscalationScreen } from '../components/EscalationScreen';
import { INCIDENT_FORM_TITLE, IncidentForm } from '../components/IncidentForm';
import {
  createBlankValues,
  createUnreadLinkedShift,
  getFailedItemValues,
  getShiftValues,
  type IncidentValues,
} from '../incident-form';

export function NewIncidentScreen(): ReactElement {
  const { shiftId, itemId } = useLocalSearchParams<{ shiftId?: string; itemId?: string }>();
  const timeZone = useTimeZone();
  const showToast = useToast();
  const failedItem = useFailedItem('incident', itemId);
  const shiftQuery = useCachedQuery('getShift', shiftId ? { id: shiftId } : skipToken);
  const [escalatedItemId, setEscalatedItemId] = useState<string | null>(null);

  function handleEnqueue({ severity }: IncidentValues, newItemId: string): void {
    if (severity && isHighSeverity(severity)) return setEscalatedItemId(newItemId);
    showToast('Incident report saved');
    goBack();
  }

  function getDefaultValues(): IncidentValues {
    if (failedItem) return getFailedItemValues(failedItem, timeZone);
    const blankValues = createBlankValues(getNow(), timeZone);
    if (shiftQuery.data) return { ...blankValues, ...getShiftValues(shiftQuery.data, timeZone) };
    return { ...blankValues, shift: shiftId ? createUnreadLinkedShift(shiftId, null) : null };
  }

  if (escalatedItemId) return <EscalationScreen itemId={escalatedItemId} />;
  if (shiftId && !shiftQuery.data && !shiftQuery.failure) {
    return (
      <PlaceholderScreen
        title={INCIDENT_FORM_TITLE}
        query={shiftQuery}
        skeletonHeights={[64, 80, 80, 80, 160]}
      />
    );
  }
  return (
    <IncidentForm
      draftKey={failedItem?.draftKey ?? `incident:${shiftId ?? 'new'}`}
      defaultValues={getDefaultValues()}
      replacedItem={failedItem?.item}
      onEnqueue={handleEnqueue}
    />
  );
}

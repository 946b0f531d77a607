import { isUnfilled } from '@domain/shift-status';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlaceholderScreen, Screen } from '@/components/layout';
import { ShiftSummary } from '@/components/records/ShiftSummary';
import { Button, EmptyState } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { CandidateList } from '../components/cover/CandidateList';

const TITLE = 'Find a worker';

export function FindWorkerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCachedQuery('getShift', { id });
  const shift = query.data;
  if (!shift)
    return <PlaceholderScreen title={TITLE} query={query} skeletonHeights={[68, 112, 112, 112]} />;
  if (isUnfilled(shift.status))
    return <CandidateList title={TITLE} shift={shift} refetchShift={query.refetch} />;

  return (
    <Screen
      title={TITLE}
      query={query}
      footer={
        <Button label="View shift" onPress={() => router.dismissTo(ROUTES.manageShift(id))} />
      }
    >
      <ShiftSummary shift={shift} />
      {shift.status === 'cancelled' ? (
        <EmptyState
          icon="close-circle-outline"
          title="This shift has been cancelled"
          message="It doesn't need a worker any more."
        />
      ) : (
        <EmptyState
          icon="checkmark-circle-outline"
          title="This shift is covered"
          message={`It has been given to ${shift.workerName}, so there's nothing more to do.`}
        />
      )}
    </Screen>
  );
}

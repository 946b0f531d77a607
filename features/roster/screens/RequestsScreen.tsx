import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListScreen } from '@/components/layout';
import { useShiftRequestActions } from '@/components/records/shift-requests/use-shift-request-actions';
import { ROUTES } from '@/constants/routes';
import { usePagedQuery } from '@/lib/hooks/use-paged-query';
import { RequestCard } from '../components/RequestCard';

export function RequestsScreen(): ReactElement {
  const query = usePagedQuery('listShiftRequests', {});
  const { actions, sheet } = useShiftRequestActions();
  return (
    <>
      <ListScreen
        title="Shift requests"
        query={query}
        skeletonHeights={[124, 124, 76, 76]}
        renderItem={(request) => <RequestCard request={request} requestActions={actions} />}
        empty={{
          icon: 'hand-left-outline',
          title: 'No requests yet',
          message: "When you request an open shift, you can follow your coordinator's answer here.",
          action: { label: 'See open shifts', onPress: () => router.dismissTo(ROUTES.openShifts) },
        }}
      />
      {sheet}
    </>
  );
}

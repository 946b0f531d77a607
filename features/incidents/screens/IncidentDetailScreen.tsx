import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { FailedItemBanner } from '@/components/forms';
import { PlaceholderScreen, Screen } from '@/components/layout';
import { SyncProblemBanners } from '@/components/records/SyncProblemBanners';
import { Button } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { useAppSelector, useCurrentUser } from '@/lib/hooks/use-app';
import { IncidentHeading, IncidentRecord } from '../components/IncidentRecord';
import { ReportableSection } from '../components/ReportableSection';
import { ReviewActions } from '../components/ReviewActions';
import { ReviewHistory } from '../components/ReviewHistory';
import { useIncident } from '../use-incidents';

const TITLE = 'Incident';

export function IncidentDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isCoordinator = useCurrentUser().role === 'coordinator';
  const queueItem = useAppSelector((state) => state.sync.items.find((item) => item.id === id));
  const query = useIncident(id);
  const incident = query.data;
  if (!incident)
    return <PlaceholderScreen title={TITLE} query={query} skeletonHeights={[84, 320, 128]} />;

  const canReview = isCoordinator && !queueItem;
  const failedItem = queueItem?.status === 'failed' ? queueItem : undefined;
  const hasFailedPhoto = incident.syncStatus === 'failed' && !failedItem;

  let footer: ReactNode = null;
  if (failedItem) {
    // The correction gets a new id, so this screen must not stay behind the form.
    const href = ROUTES.editUnsentIncident(id);
    footer = <Button label="Edit and send again" onPress={() => router.replace(href)} />;
  } else if (canReview && incident.status !== 'closed') {
    footer = <ReviewActions incident={incident} />;
  }

  return (
    <Screen title={TITLE} query={query} gap="lg" footer={footer}>
      {failedItem && <FailedItemBanner item={failedItem} />}
      {hasFailedPhoto && <SyncProblemBanners />}
      <IncidentHeading incident={incident} />
      <IncidentRecord incident={incident} />
      {canReview && <ReportableSection incident={incident} />}
      {canReview && <ReviewHistory incident={incident} />}
    </Screen>
  );
}

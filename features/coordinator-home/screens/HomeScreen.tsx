import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PlaceholderScreen, Screen } from '@/components/layout';
import { SyncProblemBanners } from '@/components/records/SyncProblemBanners';
import { UnreadAlertsSection } from '@/components/records/UnreadAlertsSection';
import { Button, Row } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { NeedsYouNowSection } from '../components/NeedsYouNowSection';
import { QueuesSection } from '../components/QueuesSection';
import { findNextSetupStep, SetupGuide } from '../components/SetupGuide';
import { TodayPanel } from '../components/TodayPanel';
import { useScreenRefetch } from '../use-screen-refetch';

export function HomeScreen(): ReactElement {
  const query = useScreenRefetch(useCachedQuery('getCoordinatorHome', undefined));
  const home = query.data;
  if (!home)
    return <PlaceholderScreen title="Home" query={query} skeletonHeights={[124, 132, 50, 200]} />;

  const nextSetupStep = findNextSetupStep(home.setupProgress);
  const alerts = home.unreadAlerts.items;
  const sickCallAlerts = alerts.filter(({ kind }) => kind === 'shift_released');
  const otherAlerts = alerts.filter(({ kind }) => kind !== 'shift_released');
  // A worker can report an incident or apply for leave before set-up is complete.
  const hasActivity =
    home.setupProgress.hasShift ||
    alerts.length > 0 ||
    Object.values(home.queueCounts).some((count) => count > 0);

  const footer = nextSetupStep ? (
    <Button
      label={nextSetupStep.title}
      icon="add"
      onPress={() => router.push(nextSetupStep.href)}
    />
  ) : (
    <Row>
      <Button fill label="New shift" icon="add" onPress={() => router.push(ROUTES.newShift)} />
      <Button
        fill
        variant="secondary"
        label="Send an alert"
        onPress={() => router.push(ROUTES.newBroadcast)}
      />
    </Row>
  );
  return (
    <Screen title="Home" query={query} footer={footer}>
      <SyncProblemBanners />
      {hasActivity && (
        <>
          <TodayPanel counts={home.todayCounts} />
          <NeedsYouNowSection home={home} sickCallAlerts={sickCallAlerts} />
          <QueuesSection counts={home.queueCounts} />
          {otherAlerts.length > 0 && <UnreadAlertsSection alerts={otherAlerts} />}
        </>
      )}
      {nextSetupStep && <SetupGuide progress={home.setupProgress} />}
    </Screen>
  );
}

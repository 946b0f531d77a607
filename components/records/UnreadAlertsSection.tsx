import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Alert } from '@/api/generated';
import { Button, ListRow, RowGroup, Section } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { useAppSelector } from '@/lib/hooks/use-app';
import { AlertRow } from './AlertRow';

export function UnreadAlertsSection({ alerts }: { alerts: Alert[] }): ReactElement {
  const alertReads = useAppSelector((state) => state.alertReads);
  const unreadAlerts = alerts.filter(({ id }) => !alertReads[id]);
  return (
    <Section
      title="Alerts"
      accessory={
        <Button variant="text" label="See all" onPress={() => router.navigate(ROUTES.alerts)} />
      }
    >
      <RowGroup>
        {unreadAlerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
        {unreadAlerts.length === 0 && (
          <ListRow
            icon="checkmark-done-outline"
            tone="success"
            title="No new alerts"
            subtitle="You're all caught up."
          />
        )}
      </RowGroup>
    </Section>
  );
}

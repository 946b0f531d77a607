import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Alert } from '@/api/generated';
import { Button, ListRow, RowGroup, Section } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { AlertRow } from './AlertRow';

export function UnreadAlertsSection({ alerts }: { alerts: Alert[] }): ReactElement {
  return (
    <Section
      title="Alerts"
      accessory={
        <Button variant="text" label="See all" onPress={() => router.navigate(ROUTES.alerts)} />
      }
    >
      <RowGroup>
        {alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
        {alerts.length === 0 && (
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

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Alert, CoordinatorHome } from '@/api/generated';
import { AlertRow } from '@/components/records/AlertRow';
import { ListRow, RowGroup, Section } from '@/components/ui';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useNow } from '@/lib/hooks/use-now';
import { listUrgentItems } from '../urgent-items';

interface NeedsYouNowSectionProps {
  home: CoordinatorHome;
  sickCallAlerts: Alert[];
}

export function NeedsYouNowSection({
  home,
  sickCallAlerts,
}: NeedsYouNowSectionProps): ReactElement {
  // A released shift is also unfilled; its alert stands for both.
  const items = listUrgentItems(home, useNow(), useTimeZone()).filter(
    ({ key }) => !sickCallAlerts.some(({ linkId }) => linkId === key),
  );
  return (
    <Section title="Needs you now">
      <RowGroup>
        {sickCallAlerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
        {items.map(({ key, href, ...rowProps }) => (
          <ListRow key={key} {...rowProps} onPress={() => router.navigate(href)} />
        ))}
        {items.length + sickCallAlerts.length === 0 && (
          <ListRow
            icon="shield-checkmark-outline"
            tone="success"
            title="Nothing urgent"
            subtitle="No serious incidents, late workers or gaps to fill."
          />
        )}
      </RowGroup>
    </Section>
  );
}

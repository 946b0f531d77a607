import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ListScreen } from '@/components/layout';
import { IncidentCard } from '@/components/records/IncidentCard';
import { Button, Segments, type EmptyStateProps, type Option } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { useCurrentUser } from '@/lib/hooks/use-app';
import { useIncidents, type IncidentFilter } from '../use-incidents';

const FILTER_OPTIONS: Option<IncidentFilter>[] = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
];

const EMPTY_STATES: Record<IncidentFilter | 'own', EmptyStateProps> = {
  own: {
    icon: 'shield-checkmark-outline',
    title: 'No incidents reported',
    message: 'If something goes wrong, or nearly does, report it here. It works offline too.',
  },
  open: {
    icon: 'shield-checkmark-outline',
    title: 'No open incidents',
    message: 'New reports from your team will appear here for review.',
  },
  closed: {
    icon: 'archive-outline',
    title: 'No closed incidents',
    message: 'Incidents move here once they have been reviewed and closed.',
  },
};

export function IncidentsScreen(): ReactElement {
  const isCoordinator = useCurrentUser().role === 'coordinator';
  const [filter, setFilter] = useState<IncidentFilter>('open');
  const status = isCoordinator ? filter : undefined;
  const query = useIncidents(status);
  return (
    <ListScreen
      title="Incidents"
      query={query}
      toolbar={
        isCoordinator && (
          <Segments
            label="Incidents"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        )
      }
      renderItem={(incident) => <IncidentCard incident={incident} />}
      skeletonHeights={[164, 164, 164]}
      empty={EMPTY_STATES[status ?? 'own']}
      footer={
        <Button
          icon="add"
          label="Report an incident"
          onPress={() => router.push(ROUTES.newIncident())}
        />
      }
    />
  );
}

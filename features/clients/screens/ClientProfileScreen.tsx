import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { goBack, PlaceholderScreen, Screen } from '@/components/layout';
import { EmptyState } from '@/components/ui';
import { useCurrentUser } from '@/lib/hooks/use-app';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { useNow } from '@/lib/hooks/use-now';
import { ClientProfile } from '../components/ClientProfile';
import { ManagedClientProfile } from '../components/ManagedClientProfile';

const TITLE = 'Client';

export function ClientProfileScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { role } = useCurrentUser();
  const now = useNow();
  const query = useCachedQuery('getClient', { id });
  const client = query.data;
  // Offline there is no 403, so a cached profile is withheld once its `accessEndsAt` has passed.
  const hasAccessEnded = !!client?.accessEndsAt && client.accessEndsAt <= now;

  if (role === 'worker' && (query.failure?.status === 403 || hasAccessEnded)) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="lock-closed-outline"
          title="Not permitted"
          message="You can only see the profiles of clients assigned to you. Your coordinator can help."
          action={{ label: 'Go back', onPress: goBack }}
        />
      </Screen>
    );
  }
  if (!client)
    return <PlaceholderScreen title={TITLE} query={query} skeletonHeights={[160, 84, 72, 260]} />;
  if (role === 'coordinator') return <ManagedClientProfile client={client} query={query} />;
  return (
    <Screen title={TITLE} query={query}>
      <ClientProfile client={client} />
    </Screen>
  );
}

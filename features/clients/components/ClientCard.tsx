import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import type { ClientSummary } from '@/api/generated';
import { ClientAvatar } from '@/components/records/ClientAvatar';
import { PersonCard } from '@/components/records/PersonCard';
import type { BadgeProps } from '@/components/ui';
import { ROUTES } from '@/constants/routes';

const MEDICAL_BADGE: BadgeProps = { label: 'Medical', tone: 'danger', icon: 'medkit' };

export const ClientCard = memo(function ClientCard({
  client,
}: {
  client: ClientSummary;
}): ReactElement {
  return (
    <PersonCard
      name={client.preferredName}
      detail={client.suburb}
      avatar={<ClientAvatar client={client} />}
      badge={client.hasMedicalAlerts ? MEDICAL_BADGE : undefined}
      onPress={() => router.push(ROUTES.client(client.id))}
    />
  );
});

import type { ReactElement } from 'react';
import { goBack, Screen } from '@/components/layout';
import { Banner, Button, EmptyState, ListRow, RowGroup } from '@/components/ui';
import { useAppSelector, useCurrentUser, useDeviceServices } from '@/lib/hooks/use-app';

export const EMERGENCY_NUMBER = '000';

const DELIVERY_BANNERS = {
  sent: {
    tone: 'success',
    icon: 'checkmark-circle-outline',
    title: 'Report sent',
    message: 'Every coordinator has been alerted.',
  },
  pending: {
    tone: 'warning',
    icon: 'cloud-offline-outline',
    title: 'Waiting to sync',
    message: "It's saved on this phone. Coordinators won't know until it sends.",
  },
  failed: {
    tone: 'danger',
    icon: 'alert-circle-outline',
    title: "Couldn't send",
    message: "Coordinators haven't been told. Call now, then fix the report under Incidents.",
  },
} as const;

/** Follows a high or critical report, whose queue item `itemId` is removed once it is sent. */
export function EscalationScreen({ itemId }: { itemId: string }): ReactElement {
  const { system } = useDeviceServices();
  const { onCallPhone } = useCurrentUser().organization;
  const syncStatus = useAppSelector(
    (state) => state.sync.items.find((item) => item.id === itemId)?.status,
  );
  return (
    <Screen
      title="Serious incident"
      footer={<Button variant="secondary" label="Done" onPress={goBack} />}
    >
      <Banner {...DELIVERY_BANNERS[syncStatus ?? 'sent']} />
      <EmptyState
        isCompact
        icon="call-outline"
        title="Talk to someone now"
        message={
          onCallPhone
            ? 'An alert can go unseen, so follow a serious incident with a call.'
            : 'An alert can go unseen, so phone your coordinator as well.'
        }
      />
      <RowGroup>
        {onCallPhone ? (
          <ListRow
            icon="call"
            title="Call the on-call number"
            subtitle={onCallPhone}
            onPress={() => system.callPhoneNumber(onCallPhone)}
          />
        ) : null}
        <ListRow
          icon="medkit"
          tone="danger"
          title={`Call ${EMERGENCY_NUMBER}`}
          subtitle="If anyone is in danger or needs an ambulance"
          onPress={() => system.callPhoneNumber(EMERGENCY_NUMBER)}
        />
      </RowGroup>
    </Screen>
  );
}

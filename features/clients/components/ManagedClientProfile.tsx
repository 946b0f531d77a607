import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useUpdateClientMutation, type Client } from '@/api/generated';
import { Screen } from '@/components/layout';
import { ActionTiles, type TileAction } from '@/components/records/ActionTiles';
import { AssignmentsSection } from '@/components/records/AssignmentsSection';
import { useRosterConfirmation } from '@/components/records/use-roster-confirmation';
import { Button, ListRow, RowGroup, Section } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { formatNdisNumber } from '@/lib/format/names';
import { describeFutureShifts } from '@/lib/format/shifts';
import { useAction } from '@/lib/hooks/use-action';
import type { QueryStatus } from '@/lib/hooks/use-cached-query';
import { useToast } from '@/lib/hooks/use-toast';
import { ClientProfile } from './ClientProfile';

function listRecordActions(clientId: string): TileAction[] {
  return [
    {
      label: 'Timeline',
      icon: 'reader-outline',
      tone: 'info',
      onPress: () => router.push(ROUTES.clientTimeline(clientId)),
    },
    {
      label: 'Export record',
      icon: 'share-outline',
      onPress: () => router.push(ROUTES.clientRecord(clientId)),
    },
  ];
}

function OfficeDetailsSection({ client }: { client: Client }): ReactElement {
  return (
    <Section title="Office details">
      <RowGroup>
        <ListRow
          icon="id-card-outline"
          tone="neutral"
          title={client.legalName || 'No legal name recorded'}
          subtitle={
            client.ndisNumber ? formatNdisNumber(client.ndisNumber) : 'No NDIS number recorded'
          }
        />
        {client.lat === null && (
          <ListRow
            icon="location-outline"
            tone="warning"
            title="No map coordinates"
            subtitle="Clock-ins aren't checked for distance."
            onPress={() => router.push(ROUTES.editClient(client.id))}
          />
        )}
      </RowGroup>
    </Section>
  );
}

interface ManagedClientProfileProps {
  client: Client;
  query: QueryStatus;
}

/** The profile with a coordinator's actions. */
export function ManagedClientProfile({ client, query }: ManagedClientProfileProps): ReactElement {
  const { id, preferredName, active } = client;
  const [updateClient] = useUpdateClientMutation();
  const { requestConfirmation, confirmationSheet } = useRosterConfirmation();
  const showToast = useToast();

  async function saveActive(isActive: boolean): Promise<void> {
    await updateClient({ id, clientChanges: { active: isActive } }).unwrap();
    showToast(`${preferredName} ${isActive ? 'reactivated' : 'deactivated'}`);
  }
  const reactivate = useAction(() => saveActive(true));

  function confirmDeactivation(): void {
    void requestConfirmation({
      title: `Deactivate ${preferredName}?`,
      confirmLabel: 'Deactivate',
      shiftFilter: { clientId: id },
      describeEffect: (count) =>
        `${describeFutureShifts(count, 'cancelled')} Any repeating shifts end. Their records are kept, and you can reactivate them later.`,
      onConfirm: () => saveActive(false),
    });
  }

  return (
    <Screen
      title="Client"
      query={query}
      headerAccessory={
        <Button variant="text" label="Edit" onPress={() => router.push(ROUTES.editClient(id))} />
      }
      footer={
        active ? (
          <Button
            icon="add"
            label="New shift"
            onPress={() => router.push(`${ROUTES.newShift}?clientId=${id}`)}
          />
        ) : (
          <Button
            label="Reactivate client"
            isBusy={reactivate.isRunning}
            onPress={() => reactivate.run()}
          />
        )
      }
    >
      <ClientProfile client={client} actions={<ActionTiles actions={listRecordActions(id)} />} />
      <AssignmentsSection
        listedKind="worker"
        ownerId={id}
        assignments={client.assignments ?? []}
        canAssign={active}
      />
      <OfficeDetailsSection client={client} />
      {active && (
        <Button variant="dangerText" label="Deactivate client" onPress={confirmDeactivation} />
      )}
      {confirmationSheet}
    </Screen>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useMarkAllAlertsReadMutation } from '@/api/generated';
import { ListScreen } from '@/components/layout';
import { AlertRow } from '@/components/records/AlertRow';
import { Button, Panel, SectionHeader } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { useAction } from '@/lib/hooks/use-action';
import { useAppSelector, useCurrentUser } from '@/lib/hooks/use-app';
import { usePagedQuery } from '@/lib/hooks/use-paged-query';

export function AlertsScreen(): ReactElement {
  const isCoordinator = useCurrentUser().role === 'coordinator';
  const query = usePagedQuery('listAlerts', {});
  const [markAllAlertsRead] = useMarkAllAlertsReadMutation();
  const markAllRead = useAction(() => markAllAlertsRead().unwrap());
  const unreadCount = useAppSelector((state) => state.badgeCounts.unreadAlerts);

  return (
    <ListScreen
      title="Alerts"
      query={query}
      listHeader={
        query.items &&
        unreadCount > 0 && (
          <SectionHeader
            title={`${unreadCount} unread`}
            accessory={
              <Button
                variant="text"
                label="Mark all read"
                isBusy={markAllRead.isRunning}
                onPress={() => markAllRead.run()}
              />
            }
          />
        )
      }
      renderItem={(alert) => (
        <Panel isFlush>
          <AlertRow alert={alert} showsUnreadDot />
        </Panel>
      )}
      empty={{
        icon: 'notifications-outline',
        title: 'No alerts yet',
        message: 'Roster changes, decisions and reminders will appear here.',
      }}
      footer={
        isCoordinator && (
          <Button
            icon="megaphone-outline"
            label="Send an alert"
            onPress={() => router.push(ROUTES.newBroadcast)}
          />
        )
      }
    />
  );
}

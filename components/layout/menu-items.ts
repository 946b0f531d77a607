import type { Role } from '@domain/enums';
import type { IconName } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import type { RootState } from '@/lib/store/store';

export interface MenuItem {
  label: string;
  icon: IconName;
  href: string;
  badgeCount?: keyof RootState['badgeCounts'];
}

const CLIENTS: MenuItem = { label: 'Clients', icon: 'people-outline', href: ROUTES.clients };
const INCIDENTS: MenuItem = { label: 'Incidents', icon: 'warning-outline', href: ROUTES.incidents };
const ALERTS: MenuItem = {
  label: 'Alerts',
  icon: 'notifications-outline',
  href: ROUTES.alerts,
  badgeCount: 'unreadAlerts',
};
const SETTINGS: MenuItem = { label: 'Settings', icon: 'settings-outline', href: ROUTES.settings };

export const MENU_ITEMS: Record<Role, MenuItem[]> = {
  worker: [
    { label: 'Dashboard', icon: 'home-outline', href: ROUTES.dashboard },
    { label: 'Roster', icon: 'calendar-outline', href: ROUTES.roster },
    { label: 'Past shifts', icon: 'time-outline', href: ROUTES.pastShifts },
    CLIENTS,
    {
      label: 'Timesheets',
      icon: 'document-text-outline',
      href: ROUTES.timesheets,
      badgeCount: 'timesheetDrafts',
    },
    { label: 'Leave', icon: 'airplane-outline', href: ROUTES.leave },
    { label: 'Availability', icon: 'today-outline', href: ROUTES.availability },
    INCIDENTS,
    ALERTS,
    SETTINGS,
  ],
  coordinator: [
    { label: 'Home', icon: 'home-outline', href: ROUTES.home },
    { label: 'Roster', icon: 'calendar-outline', href: ROUTES.teamRoster },
    { label: 'Approvals', icon: 'checkmark-done-outline', href: ROUTES.approvals() },
    CLIENTS,
    { label: 'Team', icon: 'id-card-outline', href: ROUTES.team },
    INCIDENTS,
    { label: 'Payroll', icon: 'wallet-outline', href: ROUTES.payroll },
    { label: 'Import and export', icon: 'folder-open-outline', href: ROUTES.records },
    ALERTS,
    SETTINGS,
  ],
};

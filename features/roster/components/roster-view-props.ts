import type { ReactNode } from 'react';
import type { RosterScope } from '@/api/roster-window.api';
import type { ShiftRequestActions } from '@/components/records/shift-requests/use-shift-request-actions';

/** What the week view and the list view both take from the Roster screen. */
export interface RosterViewProps {
  scope: RosterScope;
  toolbar: ReactNode;
  requestActions: ShiftRequestActions;
}

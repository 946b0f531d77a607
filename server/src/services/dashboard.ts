import type { RequestContext } from '../context.ts';
import { DASHBOARD_SHIFT_COUNT } from '../domain/offline-snapshot.ts';
import { toShift } from '../policies/shifts.ts';
import { countUnreadAlerts, listAlerts } from '../repositories/alert-inbox.ts';
import {
  countDueTimesheets,
  countPendingApplications,
  listClockedInShifts,
  listNextShifts,
} from '../repositories/worker-shifts.ts';
import type { Dashboard } from '../schemas/dashboard.ts';

const UNREAD_ALERT_COUNT = 5;

export function getDashboard({ database, clock, organization, caller }: RequestContext): Dashboard {
  const now = clock.now();
  const orgId = organization.id;
  const clockedInShifts = listClockedInShifts(database, orgId, caller.id);
  const upcomingShifts = listNextShifts(database, orgId, caller.id, {
    now,
    rowCount: DASHBOARD_SHIFT_COUNT,
  });
  const unreadAlerts = listAlerts(
    database,
    orgId,
    { userId: caller.id, isUnreadOnly: true },
    { limit: UNREAD_ALERT_COUNT },
  );
  return {
    clockedInShifts: clockedInShifts.map((listing) => toShift(listing, caller, now)),
    upcomingShifts: upcomingShifts.map((listing) => toShift(listing, caller, now)),
    unreadAlerts: unreadAlerts.slice(0, UNREAD_ALERT_COUNT),
    unreadAlertCount: countUnreadAlerts(database, orgId, caller.id),
    pendingRequestCount: countPendingApplications(database, orgId, caller.id, 'request'),
    pendingLeaveCount: countPendingApplications(database, orgId, caller.id, 'leave'),
    draftCount: countDueTimesheets(database, orgId, caller.id),
  };
}

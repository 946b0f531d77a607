import type { RequestContext } from '../context.ts';
import { createId } from '../database/columns.ts';
import { validateBroadcast } from '../domain/broadcast.ts';
import { ROLES } from '../domain/enums.ts';
import { assertValidFields, NotPermittedError, requireRecord } from '../errors.ts';
import {
  countUnreadAlerts,
  listAlerts,
  setAlertReadAt,
  setUnreadAlertsReadAt,
} from '../repositories/alert-inbox.ts';
import { listActiveUsers, listUsersById } from '../repositories/users.ts';
import type {
  Alert,
  AlertPage,
  Broadcast,
  BroadcastBody,
  ListAlertsQuery,
  UnreadAlertCount,
} from '../schemas/alerts.ts';
import type { EmptyResponse } from '../schemas/fields.ts';
import { toPage } from '../schemas/pagination.ts';
import { alertUsers } from './alert-delivery.ts';
import { recordAuditEvent } from './audit.ts';
import { createOnce, type CreateResult } from './idempotency.ts';

export function listOwnAlerts(
  { database, organization, caller }: RequestContext,
  query: ListAlertsQuery,
): AlertPage {
  const filter = { userId: caller.id, isUnreadOnly: query.unread };
  const alerts = listAlerts(database, organization.id, filter, query);
  return {
    ...toPage(alerts, query.limit, (alert) => alert.createdAt),
    unreadCount: countUnreadAlerts(database, organization.id, caller.id),
  };
}

export function getUnreadAlertCount({
  database,
  organization,
  caller,
}: RequestContext): UnreadAlertCount {
  return { count: countUnreadAlerts(database, organization.id, caller.id) };
}

export function markAlertRead(
  { database, clock, organization, caller }: RequestContext,
  alertId: string,
): Alert {
  const key = { userId: caller.id, alertId };
  return requireRecord(setAlertReadAt(database, organization.id, key, clock.now()));
}

export function markAllAlertsRead({
  database,
  clock,
  organization,
  caller,
}: RequestContext): EmptyResponse {
  setUnreadAlertsReadAt(database, organization.id, caller.id, clock.now());
  return {};
}

function resolveRecipientIds(
  { database, organization, caller }: RequestContext,
  userIds: string[] | undefined,
): string[] {
  if (!userIds) {
    return ROLES.flatMap((role) => listActiveUsers(database, organization.id, role))
      .map((user) => user.id)
      .filter((userId) => userId !== caller.id);
  }
  const uniqueUserIds = [...new Set(userIds)];
  const users = listUsersById(database, organization.id, uniqueUserIds);
  if (users.length !== uniqueUserIds.length) throw new NotPermittedError();
  return users.filter((user) => user.active).map((user) => user.id);
}

export function createBroadcast(
  context: RequestContext,
  { clientTempId, ...fields }: BroadcastBody,
): CreateResult<Broadcast> {
  return createOnce(context, 'createBroadcast', clientTempId, () => {
    assertValidFields(validateBroadcast(fields));
    const recipientIds = resolveRecipientIds(context, fields.userIds);
    alertUsers(context, recipientIds, {
      kind: 'broadcast',
      title: fields.title,
      body: fields.body,
    });
    const broadcast = { id: createId(), recipientCount: recipientIds.length };
    recordAuditEvent(context, {
      action: 'broadcast.sent',
      entityId: broadcast.id,
      newValues: { ...fields, recipientCount: broadcast.recipientCount },
    });
    return broadcast;
  });
}

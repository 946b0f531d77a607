import type { RequestContext } from '../context.ts';
import { runInTransaction } from '../database/connection.ts';
import { validateOrganization } from '../domain/organization.ts';
import { assertValidFields } from '../errors.ts';
import { updateOrganizationRow } from '../repositories/organizations.ts';
import { updateUserRow } from '../repositories/user-directory.ts';
import type { CurrentUser } from '../schemas/auth.ts';
import type { UpdateCurrentUserBody, UpdateOrganizationBody } from '../schemas/users.ts';
import { diffValues, recordAuditEvent } from './audit.ts';
import { getCurrentUser } from './sessions.ts';

export function updateCurrentUser(
  context: RequestContext,
  body: UpdateCurrentUserBody,
): CurrentUser {
  updateUserRow(context.database, context.organization.id, context.caller.id, body);
  return getCurrentUser(context);
}

export function updateOrganization(
  context: RequestContext,
  body: UpdateOrganizationBody,
): CurrentUser['organization'] {
  return runInTransaction(context.database, () => {
    const { organization } = getCurrentUser(context);
    const { oldValues, newValues } = diffValues(organization, body);
    if (Object.keys(newValues).length === 0) return organization;

    const updatedOrganization = { ...organization, ...newValues };
    assertValidFields(validateOrganization(updatedOrganization));
    updateOrganizationRow(context.database, organization.id, newValues);
    recordAuditEvent(context, {
      action: 'organization.updated',
      entityId: organization.id,
      oldValues,
      newValues,
    });
    return updatedOrganization;
  });
}

import type { DatabaseContext } from '../context.ts';
import { createId } from '../database/columns.ts';
import { runInTransaction } from '../database/connection.ts';
import type { OrganizationRow } from '../database/schema/organizations.ts';
import type { UserRow } from '../database/schema/users.ts';
import { insertOrganization } from '../repositories/organizations.ts';
import { insertUser } from '../repositories/users.ts';
import { recordAuditEvent } from './audit.ts';

interface NewOrganization {
  name: string;
  timeZone: string;
  coordinatorName: string;
  coordinatorEmail: string;
}

export function createOrganization(
  context: DatabaseContext,
  input: NewOrganization,
): { organization: OrganizationRow; coordinator: UserRow } {
  const { database, clock } = context;
  return runInTransaction(database, () => {
    const createdAt = clock.now();
    const organization = insertOrganization(database, {
      id: createId(),
      name: input.name,
      timeZone: input.timeZone,
      createdAt,
    });
    const coordinator = insertUser(database, organization.id, {
      id: createId(),
      name: input.coordinatorName,
      email: input.coordinatorEmail,
      role: 'coordinator',
      createdAt,
    });
    recordAuditEvent(
      { ...context, organization, caller: null },
      { action: 'organization.created', entityId: organization.id, newValues: input },
    );
    return { organization, coordinator };
  });
}

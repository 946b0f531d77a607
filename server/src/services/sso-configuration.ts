import type { DatabaseContext } from '../context.ts';
import { runInTransaction } from '../database/connection.ts';
import type { SsoConnectionRow } from '../database/schema/sso.ts';
import { listOrganizations } from '../repositories/organizations.ts';
import { findSsoConnectionByDomain, upsertSsoConnection } from '../repositories/sso.ts';
import { recordAuditEvent } from './audit.ts';

/** Sets or replaces an organization's OpenID Connect provider. */
export function configureSso(context: DatabaseContext, connection: SsoConnectionRow): void {
  const { database } = context;
  const { orgId, clientSecret, ...auditedValues } = connection;
  runInTransaction(database, () => {
    const organizations = listOrganizations(database);
    const organization = organizations.find(({ id }) => id === orgId);
    if (!organization) {
      const options = organizations.map(({ id, name }) => `\n  ${id} ${name}`).join('');
      throw new Error(`Organization "${orgId}" does not exist. Known organizations:${options}`);
    }
    const domainOwnerId = findSsoConnectionByDomain(database, connection.emailDomain)?.orgId;
    if (domainOwnerId && domainOwnerId !== orgId) {
      throw new Error(
        `Email domain "${connection.emailDomain}" is configured for organization ${domainOwnerId}`,
      );
    }
    upsertSsoConnection(database, connection);
    recordAuditEvent(
      { ...context, organization, caller: null },
      { action: 'organization.sso_configured', entityId: orgId, newValues: auditedValues },
    );
  });
}

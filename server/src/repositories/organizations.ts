import { eq } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { organizations, type OrganizationRow } from '../database/schema/organizations.ts';

export function insertOrganization(
  database: Database,
  values: typeof organizations.$inferInsert,
): OrganizationRow {
  return database.insert(organizations).values(values).returning().get();
}

export function listOrganizations(database: Database): OrganizationRow[] {
  return database.select().from(organizations).all();
}

export function updateOrganizationRow(
  database: Database,
  orgId: string,
  changes: Partial<OrganizationRow>,
): void {
  database.update(organizations).set(changes).where(eq(organizations.id, orgId)).run();
}

import { eq } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { clients, type ClientRow } from '../database/schema/clients.ts';
import { users } from '../database/schema/users.ts';

/** Includes deactivated clients. */
export function listClientIdentities(
  database: Database,
  orgId: string,
): Pick<ClientRow, 'preferredName' | 'dob'>[] {
  return database
    .select({ preferredName: clients.preferredName, dob: clients.dob })
    .from(clients)
    .where(eq(clients.orgId, orgId))
    .all();
}

/** Includes deactivated users. */
export function listUserEmails(database: Database, orgId: string): string[] {
  return database
    .select({ email: users.email })
    .from(users)
    .where(eq(users.orgId, orgId))
    .all()
    .map((user) => user.email);
}

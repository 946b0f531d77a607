import type { Database } from '../database/connection.ts';
import { organizations } from '../database/schema/organizations.ts';

/** Throws when the database cannot be read. */
export function probeDatabase(database: Database): void {
  database.select({ id: organizations.id }).from(organizations).limit(1).get();
}

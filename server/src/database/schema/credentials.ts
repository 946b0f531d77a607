import { check, index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { CREDENTIAL_TYPES } from '../../domain/credentials.ts';
import { isOneOf } from '../columns.ts';
import { organizations } from './organizations.ts';
import { users } from './users.ts';

export const credentials = sqliteTable(
  'credentials',
  {
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    workerId: text()
      .notNull()
      .references(() => users.id),
    type: text({ enum: CREDENTIAL_TYPES }).notNull(),
    number: text().notNull(),
    /** The last date on which the credential is valid. */
    expiryDate: text().notNull(),
    /** The last expiry alert that was sent for this `expiryDate`. */
    alertedStage: text({ enum: ['first_notice', 'final_notice', 'expired'] }),
  },
  (table) => [
    primaryKey({ columns: [table.workerId, table.type] }),
    index('credentials_expiry').on(table.orgId, table.expiryDate),
    check('credentials_type_value', isOneOf(table.type, CREDENTIAL_TYPES)),
  ],
);

export type CredentialRow = typeof credentials.$inferSelect;

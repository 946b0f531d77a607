import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { organizations } from './organizations.ts';
import { users } from './users.ts';

/** The response to each create that carried a `clientTempId`, replayed to a retry. */
export const idempotentWrites = sqliteTable(
  'idempotent_writes',
  {
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    userId: text()
      .notNull()
      .references(() => users.id),
    operation: text().notNull(),
    clientTempId: text().notNull(),
    response: text({ mode: 'json' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.operation, table.clientTempId] })],
);

import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './users.ts';

export const sessions = sqliteTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    createdAt: text().notNull(),
    lastUsedAt: text().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const signInCodes = sqliteTable(
  'sign_in_codes',
  {
    id: text().primaryKey(),
    email: text().notNull(),
    codeHash: text().notNull(),
    failedAttemptCount: integer().notNull().default(0),
    usedAt: text(),
    createdAt: text().notNull(),
  },
  (table) => [index('sign_in_codes_email').on(table.email, table.createdAt)],
);

export type SignInCodeRow = typeof signInCodes.$inferSelect;

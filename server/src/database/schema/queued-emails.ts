import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { organizations } from './organizations.ts';

export const queuedEmails = sqliteTable(
  'queued_emails',
  {
    id: integer().primaryKey(),
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    recipient: text().notNull(),
    subject: text().notNull(),
    body: text().notNull(),
    isUrgent: integer({ mode: 'boolean' }).notNull().default(false),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('queued_emails_due').on(table.nextAttemptAt)],
);

export type QueuedEmailRow = typeof queuedEmails.$inferSelect;

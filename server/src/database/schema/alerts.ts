import { sql } from 'drizzle-orm';
import { index, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { ALERT_KINDS, ALERT_LINK_TYPES } from '../../domain/enums.ts';
import { organizations } from './organizations.ts';
import { users } from './users.ts';

export const alerts = sqliteTable(
  'alerts',
  {
    id: text().primaryKey(),
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    userId: text()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: ALERT_KINDS }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    linkType: text({ enum: ALERT_LINK_TYPES }).notNull(),
    linkId: text(),
    deduplicationKey: text(),
    readAt: text(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('alerts_user').on(table.userId, table.createdAt, table.id),
    index('alerts_unread')
      .on(table.userId, table.createdAt, table.id)
      .where(sql`read_at is null`),
    uniqueIndex('alerts_deduplication')
      .on(table.userId, table.deduplicationKey)
      .where(sql`deduplication_key is not null`),
  ],
);

export type AlertRow = typeof alerts.$inferSelect;

import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { organizations } from './organizations.ts';
import { users } from './users.ts';

export const auditEvents = sqliteTable(
  'audit_events',
  {
    id: integer().primaryKey(),
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    /** Null for a job or an operator command. */
    actorId: text().references(() => users.id),
    entityId: text().notNull(),
    /** `<entity>.<past participle>`, for example `shift.cancelled`. */
    action: text().notNull(),
    oldValues: text({ mode: 'json' }).$type<object>().notNull(),
    newValues: text({ mode: 'json' }).$type<object>().notNull(),
    reason: text(),
    createdAt: text().notNull(),
  },
  (table) => [index('audit_events_entity').on(table.entityId)],
);

export type AuditEventRow = typeof auditEvents.$inferSelect;

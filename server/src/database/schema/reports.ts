import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { REPORT_STATUSES } from '../../domain/enums.ts';
import { isOneOf } from '../columns.ts';
import { clients } from './clients.ts';
import { organizations } from './organizations.ts';
import { shifts } from './shifts.ts';
import { users } from './users.ts';

export const reports = sqliteTable(
  'reports',
  {
    id: text().primaryKey(),
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    shiftId: text()
      .notNull()
      .unique()
      .references(() => shifts.id),
    clientId: text()
      .notNull()
      .references(() => clients.id),
    authorId: text()
      .notNull()
      .references(() => users.id),
    tasksDone: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    mood: integer(),
    mealsFluids: text().notNull().default(''),
    medicationGiven: integer({ mode: 'boolean' }),
    medicationDetail: text().notNull().default(''),
    summary: text().notNull().default(''),
    handover: text().notNull().default(''),
    wakeUps: text({ mode: 'json' })
      .$type<{ start: string; end: string; reason: string }[]>()
      .notNull()
      .default([]),
    status: text({ enum: REPORT_STATUSES }).notNull(),
    updatedAt: text().notNull(),
    submittedAt: text(),
  },
  (table) => [
    index('reports_client').on(table.clientId, table.submittedAt, table.id),
    index('reports_handover')
      .on(table.clientId, table.submittedAt, table.id)
      .where(sql`submitted_at is not null and handover <> ''`),
    check('reports_status_value', isOneOf(table.status, REPORT_STATUSES)),
    check('reports_mood', sql`${table.mood} between 1 and 5`),
  ],
);

export type ReportRow = typeof reports.$inferSelect;

import { sql } from 'drizzle-orm';
import { check, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { APPLICATION_STATUSES, LEAVE_TYPES } from '../../domain/enums.ts';
import { isOneOf } from '../columns.ts';
import { organizations } from './organizations.ts';
import { users } from './users.ts';

export const leaveApplications = sqliteTable(
  'leave_applications',
  {
    id: text().primaryKey(),
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    workerId: text()
      .notNull()
      .references(() => users.id),
    type: text({ enum: LEAVE_TYPES }).notNull(),
    startDate: text().notNull(),
    /** Inclusive. */
    endDate: text().notNull(),
    partialDay: integer({ mode: 'boolean' }).notNull().default(false),
    hours: real(),
    reason: text().notNull().default(''),
    status: text({ enum: APPLICATION_STATUSES }).notNull(),
    reviewerId: text().references(() => users.id),
    reviewerComment: text(),
    reviewedAt: text(),
    /** The shifts that approval took from the worker. */
    reopenedShiftIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    createdAt: text().notNull(),
  },
  (table) => [
    // With startDate in the index, a search for overlapping leave reads only the rows that match.
    index('leave_queue').on(table.orgId, table.status, table.endDate, table.id, table.startDate),
    index('leave_worker').on(table.workerId, table.endDate, table.id),
    index('leave_organization').on(table.orgId, table.endDate, table.id),
    index('leave_decisions')
      .on(table.orgId, table.reviewedAt, table.id)
      .where(sql`reviewed_at is not null`),
    check('leave_type_value', isOneOf(table.type, LEAVE_TYPES)),
    check('leave_status_value', isOneOf(table.status, APPLICATION_STATUSES)),
    check('leave_dates', sql`${table.endDate} >= ${table.startDate}`),
  ],
);

export type LeaveApplicationRow = typeof leaveApplications.$inferSelect;

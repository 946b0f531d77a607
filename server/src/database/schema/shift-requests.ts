import { sql } from 'drizzle-orm';
import { check, index, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { APPLICATION_STATUSES } from '../../domain/enums.ts';
import { isOneOf } from '../columns.ts';
import { organizations } from './organizations.ts';
import { shifts } from './shifts.ts';
import { users } from './users.ts';

export const shiftRequests = sqliteTable(
  'shift_requests',
  {
    id: text().primaryKey(),
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    shiftId: text()
      .notNull()
      .references(() => shifts.id),
    workerId: text()
      .notNull()
      .references(() => users.id),
    message: text(),
    status: text({ enum: APPLICATION_STATUSES }).notNull(),
    reviewerId: text().references(() => users.id),
    reviewerComment: text(),
    reviewedAt: text(),
    createdAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('shift_requests_pending')
      .on(table.shiftId, table.workerId)
      .where(sql`status = 'pending'`),
    index('shift_requests_shift').on(table.shiftId),
    index('shift_requests_queue').on(table.orgId, table.status, table.createdAt, table.id),
    index('shift_requests_worker').on(table.workerId, table.status, table.createdAt, table.id),
    index('shift_requests_worker_history').on(table.workerId, table.createdAt, table.id),
    index('shift_requests_decided')
      .on(table.orgId, table.reviewedAt, table.id)
      .where(sql`status <> 'pending'`),
    check('shift_requests_status_value', isOneOf(table.status, APPLICATION_STATUSES)),
  ],
);

export type ShiftRequestRow = typeof shiftRequests.$inferSelect;

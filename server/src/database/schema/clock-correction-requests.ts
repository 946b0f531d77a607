import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { organizations } from './organizations.ts';
import { shifts } from './shifts.ts';
import { users } from './users.ts';

/** Unanswered requests to record a missing clock event. The audit log has the answered ones. */
export const clockCorrectionRequests = sqliteTable(
  'clock_correction_requests',
  {
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    shiftId: text()
      .notNull()
      .references(() => shifts.id),
    workerId: text()
      .notNull()
      .references(() => users.id),
    createdAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.shiftId, table.workerId] })],
);

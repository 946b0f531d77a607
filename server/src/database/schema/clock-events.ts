import { sql } from 'drizzle-orm';
import { check, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { CLOCK_KINDS, type RecordFlag } from '../../domain/enums.ts';
import { isOneOf } from '../columns.ts';
import { organizations } from './organizations.ts';
import { shifts } from './shifts.ts';
import { users } from './users.ts';

export const clockEvents = sqliteTable(
  'clock_events',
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
    /** The worker, or the coordinator who recorded a missing event. */
    recordedById: text()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: CLOCK_KINDS }).notNull(),
    at: text().notNull(),
    deviceAt: text().notNull(),
    lat: real(),
    lng: real(),
    accuracyM: real(),
    distanceM: real(),
    outsideReason: text(),
    flags: text({ mode: 'json' }).$type<RecordFlag[]>().notNull(),
    clientTempId: text(),
  },
  (table) => [
    uniqueIndex('clock_events_shift').on(
      table.shiftId,
      table.workerId,
      table.kind,
      table.recordedById,
    ),
    check('clock_events_kind_value', isOneOf(table.kind, CLOCK_KINDS)),
    check('clock_events_coordinates', sql`(${table.lat} is null) = (${table.lng} is null)`),
  ],
);

export type ClockEventRow = typeof clockEvents.$inferSelect;

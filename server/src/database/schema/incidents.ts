import { check, index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { INCIDENT_CATEGORIES, INCIDENT_SEVERITIES, INCIDENT_STATUSES } from '../../domain/enums.ts';
import { isOneOf } from '../columns.ts';
import { clients } from './clients.ts';
import { organizations } from './organizations.ts';
import { shifts } from './shifts.ts';
import { users } from './users.ts';

export const incidents = sqliteTable(
  'incidents',
  {
    id: text().primaryKey(),
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    reporterId: text()
      .notNull()
      .references(() => users.id),
    clientId: text().references(() => clients.id),
    shiftId: text().references(() => shifts.id),
    occurredAt: text().notNull(),
    location: text().notNull(),
    category: text({ enum: INCIDENT_CATEGORIES }).notNull(),
    severity: text({ enum: INCIDENT_SEVERITIES }).notNull(),
    description: text().notNull(),
    actionTaken: text().notNull(),
    witnesses: text().notNull().default(''),
    status: text({ enum: INCIDENT_STATUSES }).notNull(),
    clientTempId: text(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('incidents_organization').on(table.orgId, table.occurredAt, table.id),
    index('incidents_queue').on(table.orgId, table.status, table.occurredAt, table.id),
    index('incidents_reporter').on(table.reporterId, table.occurredAt, table.id),
    index('incidents_client').on(table.clientId, table.occurredAt, table.id),
    check('incidents_category_value', isOneOf(table.category, INCIDENT_CATEGORIES)),
    check('incidents_severity_value', isOneOf(table.severity, INCIDENT_SEVERITIES)),
    check('incidents_status_value', isOneOf(table.status, INCIDENT_STATUSES)),
  ],
);

export type IncidentRow = typeof incidents.$inferSelect;

import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import {
  INCIDENT_CATEGORIES,
  INCIDENT_ENTRY_KINDS,
  INCIDENT_SEVERITIES,
  INCIDENT_STATUSES,
  NOTIFICATION_KINDS,
  REPORTABLE_CATEGORIES,
} from '../../domain/enums.ts';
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
    /** Null unless a coordinator has marked the incident as reportable to the NDIS Commission. */
    reportableCategory: text({ enum: REPORTABLE_CATEGORIES }),
    /** When the provider became aware of a reportable incident. */
    awareAt: text(),
    causedHarm: integer({ mode: 'boolean' }).notNull().default(false),
    /** The earliest `dueAt` of the incident's outstanding notifications. */
    nextNotificationDueAt: text(),
    clientTempId: text(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('incidents_organization').on(table.orgId, table.occurredAt, table.id),
    index('incidents_queue').on(table.orgId, table.status, table.occurredAt, table.id),
    index('incidents_open')
      .on(table.orgId, table.occurredAt, table.id)
      .where(sql`status <> 'closed'`),
    index('incidents_reporter').on(table.orgId, table.reporterId, table.occurredAt, table.id),
    index('incidents_client').on(table.clientId, table.occurredAt, table.id),
    index('incidents_notification_due')
      .on(table.orgId, table.nextNotificationDueAt, table.id)
      .where(sql`next_notification_due_at is not null`),
    check(
      'incidents_reportable_awareness',
      sql`(${table.reportableCategory} is null) = (${table.awareAt} is null)`,
    ),
    check('incidents_category_value', isOneOf(table.category, INCIDENT_CATEGORIES)),
    check('incidents_severity_value', isOneOf(table.severity, INCIDENT_SEVERITIES)),
    check('incidents_status_value', isOneOf(table.status, INCIDENT_STATUSES)),
  ],
);

/** The append-only log of a review: each decision with its comment, and each follow-up. */
export const incidentEntries = sqliteTable(
  'incident_entries',
  {
    id: text().primaryKey(),
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    incidentId: text()
      .notNull()
      .references(() => incidents.id),
    authorId: text()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: INCIDENT_ENTRY_KINDS }).notNull(),
    comment: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('incident_entries_incident').on(table.incidentId, table.createdAt, table.id),
    check('incident_entries_kind_value', isOneOf(table.kind, INCIDENT_ENTRY_KINDS)),
  ],
);

/** A notification that is due to the NDIS Commission. It is outstanding while `notifiedAt` is null. */
export const incidentNotifications = sqliteTable(
  'incident_notifications',
  {
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    incidentId: text()
      .notNull()
      .references(() => incidents.id),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    dueAt: text().notNull(),
    notifiedAt: text(),
    reference: text(),
    recordedById: text().references(() => users.id),
  },
  (table) => [
    primaryKey({ columns: [table.incidentId, table.kind] }),
    check('incident_notifications_kind_value', isOneOf(table.kind, NOTIFICATION_KINDS)),
  ],
);

export type IncidentRow = typeof incidents.$inferSelect;
export type IncidentEntryRow = typeof incidentEntries.$inferSelect;
export type IncidentNotificationRow = typeof incidentNotifications.$inferSelect;

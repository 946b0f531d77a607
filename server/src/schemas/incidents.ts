import { z } from 'zod';
import {
  INCIDENT_CATEGORIES,
  INCIDENT_ENTRY_KINDS,
  INCIDENT_SEVERITIES,
  INCIDENT_STATUSES,
  NOTIFICATION_KINDS,
  REPORTABLE_CATEGORIES,
} from '../domain/enums.ts';
import { MAX_LONG_TEXT_LENGTH } from '../domain/limits.ts';
import {
  clientTempIdSchema,
  idSchema,
  instantSchema,
  requiredText,
  timestampSchema,
} from './fields.ts';
import { pageQuerySchema } from './pagination.ts';

const incidentEntrySchema = z
  .object({
    id: z.string(),
    kind: z.enum(INCIDENT_ENTRY_KINDS),
    comment: z.string(),
    authorName: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'IncidentEntry' });
export type IncidentEntry = z.infer<typeof incidentEntrySchema>;

const incidentNotificationSchema = z
  .object({
    kind: z.enum(NOTIFICATION_KINDS),
    dueAt: timestampSchema,
    notifiedAt: timestampSchema.nullable(),
    reference: z.string().nullable(),
    recordedByName: z.string().nullable(),
  })
  .meta({ id: 'IncidentNotification' });
export type IncidentNotification = z.infer<typeof incidentNotificationSchema>;

const reportableIncidentSchema = z
  .object({
    category: z.enum(REPORTABLE_CATEGORIES),
    awareAt: timestampSchema,
    causedHarm: z.boolean(),
    nextNotificationDueAt: timestampSchema.nullable(),
    notifications: z.array(incidentNotificationSchema),
  })
  .meta({ id: 'ReportableIncident' });

export const incidentSchema = z
  .object({
    id: z.string(),
    reporterId: z.string(),
    reporterName: z.string(),
    clientId: z.string().nullable(),
    clientName: z.string().nullable(),
    shiftId: z.string().nullable(),
    occurredAt: timestampSchema,
    location: z.string(),
    category: z.enum(INCIDENT_CATEGORIES),
    severity: z.enum(INCIDENT_SEVERITIES),
    description: z.string(),
    actionTaken: z.string(),
    witnesses: z.string(),
    photoUrls: z.array(z.string()),
    status: z.enum(INCIDENT_STATUSES),
    clientTempId: z.string().nullable(),
    createdAt: timestampSchema,
    entries: z
      .array(incidentEntrySchema)
      .optional()
      .meta({ description: 'Oldest first. Coordinators only.' }),
    /** Present only for a coordinator, on an incident that is marked as reportable. */
    reportable: reportableIncidentSchema.optional(),
  })
  .meta({ id: 'Incident' });
export type Incident = z.infer<typeof incidentSchema>;

export const createIncidentBodySchema = z
  .object({
    clientTempId: clientTempIdSchema.optional(),
    clientId: idSchema.nullish(),
    shiftId: idSchema.nullish(),
    occurredAt: instantSchema,
    location: z.string().trim(),
    category: z.enum(INCIDENT_CATEGORIES),
    severity: z.enum(INCIDENT_SEVERITIES),
    description: z.string().trim(),
    actionTaken: z.string().trim(),
    witnesses: z.string().trim().optional(),
  })
  .meta({ id: 'IncidentInput' });
export type CreateIncidentBody = z.infer<typeof createIncidentBodySchema>;

export const listIncidentsQuerySchema = pageQuerySchema.extend({
  status: z
    .enum(['open', ...INCIDENT_STATUSES])
    .optional()
    .meta({ description: '`open` is every incident that is not closed.' }),
});
export type ListIncidentsQuery = z.infer<typeof listIncidentsQuerySchema>;

const commentSchema = requiredText(MAX_LONG_TEXT_LENGTH, 'Add a comment.');

export const reviewIncidentBodySchema = z
  .object({ status: z.enum(['under_review', 'closed']), comment: commentSchema })
  .meta({ id: 'IncidentReviewInput' });
export type ReviewIncidentBody = z.infer<typeof reviewIncidentBodySchema>;

export const createFollowUpBodySchema = z
  .object({ clientTempId: clientTempIdSchema.optional(), comment: commentSchema })
  .meta({ id: 'IncidentFollowUpInput' });
export type CreateFollowUpBody = z.infer<typeof createFollowUpBodySchema>;

export const markReportableBodySchema = z
  .object({
    category: z.enum(REPORTABLE_CATEGORIES),
    awareAt: instantSchema,
    causedHarm: z.boolean().optional(),
  })
  .meta({ id: 'ReportableIncidentInput' });
export type MarkReportableBody = z.infer<typeof markReportableBodySchema>;

export const clearReportableBodySchema = z.object({
  reason: requiredText(MAX_LONG_TEXT_LENGTH, 'Say why it is not reportable.'),
});

export const recordNotificationBodySchema = z
  .object({
    clientTempId: clientTempIdSchema.optional(),
    kind: z.enum(NOTIFICATION_KINDS),
    notifiedAt: instantSchema,
    reference: z.string().trim(),
  })
  .meta({ id: 'IncidentNotificationInput' });
export type RecordNotificationBody = z.infer<typeof recordNotificationBodySchema>;

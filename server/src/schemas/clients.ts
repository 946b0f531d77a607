import { z } from 'zod';
import { INCIDENT_CATEGORIES, INCIDENT_SEVERITIES } from '../domain/enums.ts';
import { MAX_NAME_LENGTH } from '../domain/limits.ts';
import { assignmentSchema } from './assignments.ts';
import {
  clientTempIdSchema,
  latitudeSchema,
  limitedText,
  localDateSchema,
  longitudeSchema,
  timestampSchema,
} from './fields.ts';
import { pageQuerySchema } from './pagination.ts';
import { handoverSchema } from './reports.ts';

export const clientSchema = z
  .object({
    id: z.string(),
    orgId: z.string(),
    preferredName: z.string(),
    dob: z.string(),
    address: z.string(),
    suburb: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    supportNeeds: z.string(),
    communication: z.string(),
    medicalAlerts: z.string(),
    emergencyContact: z.string(),
    goals: z.string(),
    photoUrl: z.string().nullable(),
    active: z.boolean(),
    handovers: z.array(handoverSchema).describe('Empty for a worker whose assignment has ended'),
    accessEndsAt: timestampSchema
      .nullable()
      .describe('When a worker whose assignment has ended loses access to this profile'),
    legalName: z.string().optional().describe('For coordinators only'),
    ndisNumber: z.string().optional().describe('For coordinators only'),
    assignments: z.array(assignmentSchema).optional().describe('For coordinators only'),
  })
  .meta({ id: 'Client' });
export type Client = z.infer<typeof clientSchema>;

export const clientSummarySchema = clientSchema
  .pick({ id: true, preferredName: true, suburb: true, photoUrl: true, active: true })
  .extend({ hasMedicalAlerts: z.boolean() })
  .meta({ id: 'ClientSummary' });
export type ClientSummary = z.infer<typeof clientSummarySchema>;

// validateClient checks the content of the text fields.
const textSchema = z.string().trim();

const clientFieldsSchema = z.object({
  preferredName: textSchema,
  dob: localDateSchema,
  address: textSchema,
  suburb: textSchema.optional(),
  legalName: textSchema.optional(),
  ndisNumber: textSchema.optional(),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  supportNeeds: textSchema.optional(),
  communication: textSchema.optional(),
  medicalAlerts: textSchema.optional(),
  emergencyContact: textSchema.optional(),
  goals: textSchema.optional(),
});

export const createClientBodySchema = clientFieldsSchema
  .extend({ clientTempId: clientTempIdSchema.optional() })
  .meta({ id: 'ClientInput' });
export type CreateClientBody = z.infer<typeof createClientBodySchema>;

export const updateClientBodySchema = clientFieldsSchema
  .extend({ active: z.boolean() })
  .partial()
  .meta({ id: 'ClientChanges' });
export type UpdateClientBody = z.infer<typeof updateClientBodySchema>;

export const listClientsQuerySchema = pageQuerySchema.extend({
  search: limitedText(MAX_NAME_LENGTH).optional().describe('Part of a preferred name or suburb'),
  active: z.stringbool().optional().describe("A worker's list holds only active clients"),
});
export type ListClientsQuery = z.infer<typeof listClientsQuerySchema>;

const timelineEntryBaseSchema = z.object({
  id: z.string().describe('The id of the note, report or incident'),
  occurredAt: timestampSchema,
  shiftId: z.string().nullable(),
  authorName: z.string(),
  text: z.string().describe("A note's body, a report's summary or an incident's description"),
  photoUrls: z.array(z.string()),
});

export const timelineEntrySchema = z
  .union([
    timelineEntryBaseSchema.extend({ type: z.literal('note') }),
    timelineEntryBaseSchema.extend({ type: z.literal('report'), mood: z.number().nullable() }),
    timelineEntryBaseSchema.extend({
      type: z.literal('incident'),
      category: z.enum(INCIDENT_CATEGORIES),
      severity: z.enum(INCIDENT_SEVERITIES),
    }),
  ])
  .meta({ id: 'TimelineEntry' });
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

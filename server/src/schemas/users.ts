import { z } from 'zod';
import { ROLES } from '../domain/enums.ts';
import { MAX_NAME_LENGTH } from '../domain/limits.ts';
import { assignmentSchema } from './assignments.ts';
import { credentialStatusSchema } from './credentials.ts';
import { clientTempIdSchema, emailSchema, limitedText, timeZoneSchema } from './fields.ts';
import { pageQuerySchema } from './pagination.ts';
import { shiftSchema } from './shifts.ts';

export const userSchema = z
  .object({
    id: z.string(),
    orgId: z.string(),
    name: z.string(),
    email: z.string(),
    role: z.enum(ROLES),
    phone: z.string().nullable(),
    payrollId: z.string().nullable(),
    active: z.boolean(),
    credentialStatus: z
      .union([credentialStatusSchema, z.null()])
      .describe('The status of the credential that expires first; null when none is recorded'),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const userDetailSchema = userSchema
  .extend({
    assignments: z.array(assignmentSchema),
    upcomingShifts: z.array(shiftSchema).describe('The first few; the roster lists the rest'),
  })
  .meta({ id: 'UserDetail' });
export type UserDetail = z.infer<typeof userDetailSchema>;

/** Blank text clears the field. */
const clearableTextSchema = z
  .string()
  .trim()
  .nullable()
  .transform((text) => text || null)
  .optional();

const userFieldsSchema = z.object({
  name: z.string().trim(),
  email: emailSchema,
  role: z.enum(ROLES),
  phone: clearableTextSchema,
  payrollId: clearableTextSchema,
});

export const createUserBodySchema = userFieldsSchema
  .extend({ clientTempId: clientTempIdSchema.optional() })
  .meta({ id: 'UserInput' });
export type CreateUserBody = z.infer<typeof createUserBodySchema>;

export const updateUserBodySchema = userFieldsSchema
  .extend({ active: z.boolean() })
  .partial()
  .meta({ id: 'UserChanges' });
export type UpdateUserBody = z.infer<typeof updateUserBodySchema>;

export const listUsersQuerySchema = pageQuerySchema.extend({
  search: limitedText(MAX_NAME_LENGTH).optional().describe('Part of a name or an email address'),
  role: z.enum(ROLES).optional(),
  active: z.stringbool().optional(),
  expiring: z
    .stringbool()
    .optional()
    .describe('`true` keeps users with a credential that is expiring or has expired'),
});
export type ListUsersQuery = z.infer<typeof listUsersQuerySchema>;

export const updateCurrentUserBodySchema = z.object({ emailRosterChanges: z.boolean() });
export type UpdateCurrentUserBody = z.infer<typeof updateCurrentUserBodySchema>;

export const updateOrganizationBodySchema = z
  .object({
    name: z.string().trim(),
    timeZone: timeZoneSchema,
    clockRadiusM: z.number(),
    onCallPhone: clearableTextSchema,
  })
  .partial()
  .meta({ id: 'OrganizationChanges' });
export type UpdateOrganizationBody = z.infer<typeof updateOrganizationBodySchema>;

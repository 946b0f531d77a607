import { z } from 'zod';
import { ROLES } from '../domain/enums.ts';
import { emailSchema, idSchema } from './fields.ts';

export const organizationSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    timeZone: z.string(),
    clockRadiusM: z.number(),
    onCallPhone: z.string().nullable(),
  })
  .meta({ id: 'Organization' });

export const currentUserSchema = z
  .object({
    id: z.string(),
    orgId: z.string(),
    name: z.string(),
    email: z.string(),
    role: z.enum(ROLES),
    emailRosterChanges: z.boolean(),
    organization: organizationSchema,
  })
  .meta({ id: 'CurrentUser' });
export type CurrentUser = z.infer<typeof currentUserSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: currentUserSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

const organizationChoiceSchema = z
  .object({ organizations: z.array(organizationSchema.pick({ id: true, name: true })) })
  .meta({ id: 'OrganizationChoice' });

export const signInResultSchema = z
  .union([sessionSchema, organizationChoiceSchema])
  .meta({ id: 'SignInResult' });
export type SignInResult = z.infer<typeof signInResultSchema>;

export const requestCodeBodySchema = z.object({ email: emailSchema });

export const verifyCodeBodySchema = z.object({
  email: emailSchema,
  // A pasted code often holds a space or a hyphen.
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the 6-digit code from the email.'),
  orgId: idSchema.optional(),
});
export type VerifyCodeBody = z.infer<typeof verifyCodeBodySchema>;

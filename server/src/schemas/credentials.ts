import { z } from 'zod';
import { CREDENTIAL_STATUSES, CREDENTIAL_TYPES } from '../domain/credentials.ts';
import { idParamsSchema, localDateSchema } from './fields.ts';

export const credentialStatusSchema = z.enum(CREDENTIAL_STATUSES).meta({ id: 'CredentialStatus' });

export const credentialSchema = z
  .object({
    workerId: z.string(),
    type: z.enum(CREDENTIAL_TYPES),
    number: z.string(),
    expiryDate: z.string().describe('The last date on which the credential is valid'),
    status: credentialStatusSchema,
    daysUntilExpiry: z.number().describe('Negative after the expiry date'),
  })
  .meta({ id: 'Credential' });
export type Credential = z.infer<typeof credentialSchema>;

export const credentialParamsSchema = idParamsSchema.extend({ type: z.enum(CREDENTIAL_TYPES) });

export const saveCredentialBodySchema = z
  .object({ number: z.string().trim(), expiryDate: localDateSchema })
  .meta({ id: 'SaveCredentialBody' });
export type SaveCredentialBody = z.infer<typeof saveCredentialBodySchema>;

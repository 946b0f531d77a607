import { z } from 'zod';
import { sessionSchema, verifyCodeBodySchema } from './auth.ts';
import { emailSchema } from './fields.ts';

const codeVerifierSchema = z.string().min(43).max(128);

export const startSsoBodySchema = z
  .object({
    email: emailSchema,
    codeChallenge: z
      .string()
      .regex(/^[\w-]{43}$/)
      .meta({ description: 'The SHA-256 of the code verifier, in unpadded base64url.' }),
    redirectUri: z.string().max(500).optional().meta({
      description: '`alongside://sso` by default, or a URL on an origin in CORS_ORIGINS.',
    }),
  })
  .meta({ id: 'SsoStartInput' });
export type StartSsoBody = z.infer<typeof startSsoBodySchema>;

export const ssoAuthorizationSchema = z
  .object({ authorizationUrl: z.string() })
  .meta({ id: 'SsoAuthorization' });
export type SsoAuthorization = z.infer<typeof ssoAuthorizationSchema>;

export const ssoCallbackQuerySchema = z.object({
  state: z.string().optional(),
  code: z.string().optional(),
  iss: z.string().optional(),
  error: z.string().optional(),
});
export type SsoCallbackQuery = z.infer<typeof ssoCallbackQuerySchema>;

export const exchangeSsoCodeBodySchema = z
  .object({ code: z.string().max(100), codeVerifier: codeVerifierSchema })
  .meta({ id: 'SsoExchangeInput' });
export type ExchangeSsoCodeBody = z.infer<typeof exchangeSsoCodeBodySchema>;

/** The answer when the first link needs the code that has just been sent to `email`. */
const ssoEmailChallengeSchema = z
  .object({ email: z.string(), linkToken: z.string() })
  .meta({ id: 'SsoEmailChallenge' });

export const ssoExchangeResultSchema = z
  .union([sessionSchema, ssoEmailChallengeSchema])
  .meta({ id: 'SsoExchangeResult' });
export type SsoExchangeResult = z.infer<typeof ssoExchangeResultSchema>;

export const confirmSsoLinkBodySchema = z
  .object({
    linkToken: z.string().max(100),
    codeVerifier: codeVerifierSchema,
    code: verifyCodeBodySchema.shape.code,
  })
  .meta({ id: 'SsoLinkInput' });
export type ConfirmSsoLinkBody = z.infer<typeof confirmSsoLinkBodySchema>;

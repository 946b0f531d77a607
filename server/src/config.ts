import { z } from 'zod';

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'];

const environmentSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('must be an email address').includes('@'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(4000),
  DATA_DIRECTORY: z.string().default('./data'),
  TRUST_PROXY: z.coerce.number('must be the number of reverse proxies').int().min(0).default(0),
  CORS_ORIGINS: z.string().default(''),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

export interface Config {
  smtpUrl: string;
  mailFrom: string;
  publicUrl: string;
  host: string;
  port: number;
  dataDirectory: string;
  trustedProxyCount: number;
  corsOrigins: string[];
  logLevel: string;
}

type Environment = Record<string, string | undefined>;

// `PORT=` in an environment file means unset; coerced, it would be port 0.
function omitEmptyValues(environment: Environment): Environment {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
}

export function parseConfig(environment: Environment): Config {
  const result = environmentSchema.safeParse(omitEmptyValues(environment));
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join()}: ${issue.message}`);
    throw new Error(`Invalid settings. ${problems.join('; ')}`);
  }
  const settings = result.data;
  return {
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    publicUrl: settings.PUBLIC_URL,
    host: settings.HOST,
    port: settings.PORT,
    dataDirectory: settings.DATA_DIRECTORY,
    trustedProxyCount: settings.TRUST_PROXY,
    corsOrigins: settings.CORS_ORIGINS.split(',')
      .map((origin) => origin.trim())
      .filter(Boolean),
    logLevel: settings.LOG_LEVEL,
  };
}

/** Operator commands need no other setting. */
export function parseDataDirectory(environment: Environment): string {
  return environmentSchema.shape.DATA_DIRECTORY.parse(omitEmptyValues(environment).DATA_DIRECTORY);
}

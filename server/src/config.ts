import { z } from 'zod';

const environmentSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('must be an email address').includes('@'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  DATA_DIRECTORY: z.string().min(1).default('./data'),
  TRUST_PROXY: z.coerce.number('must be the number of reverse proxies').int().min(0).default(0),
  CORS_ORIGINS: z.string().default(''),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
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

export function parseConfig(environment: Environment): Config {
  const result = environmentSchema.safeParse(environment);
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
  return environmentSchema.pick({ DATA_DIRECTORY: true }).parse(environment).DATA_DIRECTORY;
}

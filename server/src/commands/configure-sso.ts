import { text } from 'node:stream/consumers';
import { z } from 'zod';
import { isLoopbackUrl } from '../adapters/oidc-client.ts';
import { MAX_SHORT_TEXT_LENGTH } from '../domain/limits.ts';
import { requiredText } from '../schemas/fields.ts';
import { SSO_CALLBACK_PATH } from '../services/sso-authorization.ts';
import { configureSso } from '../services/sso-configuration.ts';
import { parseOptions, withDatabase, type Command } from './command.ts';

function isAllowedIssuer(issuer: string): boolean {
  if (!URL.canParse(issuer)) return false;
  const url = new URL(issuer);
  return url.protocol === 'https:' || (url.protocol === 'http:' && isLoopbackUrl(url));
}

const optionsSchema = z.object({
  'organization-id': z.string('is required'),
  issuer: z
    .string('is required')
    .trim()
    .refine(isAllowedIssuer, 'must be an https:// URL, or http:// on loopback'),
  'email-domain': z
    .string('is required')
    .trim()
    .toLowerCase()
    .regex(z.regexes.domain, 'must be a domain, such as example.org'),
  'client-id': requiredText(MAX_SHORT_TEXT_LENGTH, 'is required'),
});

// An argument would expose the secret in the process list and the shell history.
async function readClientSecret(): Promise<string> {
  const input =
    process.env.SSO_CLIENT_SECRET ?? (process.stdin.isTTY ? '' : await text(process.stdin));
  if (input.trim() === '') {
    throw new Error('The client secret is required: set SSO_CLIENT_SECRET or pipe it to stdin');
  }
  return input.trim();
}

export const configureSsoCommand: Command = {
  name: 'configure-sso',
  usage:
    '--organization-id O --issuer U --email-domain D --client-id C (secret in SSO_CLIENT_SECRET or on stdin)',
  async run(args, dataDirectory) {
    const options = parseOptions(args, optionsSchema);
    const connection = {
      orgId: options['organization-id'],
      issuer: options.issuer,
      emailDomain: options['email-domain'],
      clientId: options['client-id'],
      clientSecret: await readClientSecret(),
    };
    await withDatabase(dataDirectory, (context) => configureSso(context, connection));
    return `Configured SSO for @${connection.emailDomain}. Register <PUBLIC_URL>${SSO_CALLBACK_PATH} as the redirect URI at the provider.`;
  },
};

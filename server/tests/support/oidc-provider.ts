import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import Provider, { type Configuration, type InteractionResults } from 'oidc-provider';

const CLIENT_ID = 'alongside';
const LIFETIME_SECONDS = 600;

export interface EmailClaims {
  email: string;
  email_verified?: boolean;
}

interface ProviderOptions {
  callbackUrl: string;
  /** By default the email claims come from the UserInfo endpoint only. */
  hasEmailInIdToken?: boolean;
  /** Returns the claims of the subject that was submitted as `login`. */
  getClaims(subject: string): EmailClaims;
  /** Returns a page whose form posts `login`, or `cancel`, to the page's own URL. */
  renderLoginPage(loginHint: string): string;
}

function createConfiguration(
  { callbackUrl, getClaims, hasEmailInIdToken }: ProviderOptions,
  clientSecret: string,
): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    clients: [{ client_id: CLIENT_ID, client_secret: clientSecret, redirect_uris: [callbackUrl] }],
    claims: { email: ['email', 'email_verified'] },
    conformIdTokenClaims: !hasEmailInIdToken,
    cookies: { keys: [randomUUID()] },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    features: { devInteractions: { enabled: false } },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((name) => [
        name,
        LIFETIME_SECONDS,
      ]),
    ),
    findAccount: (_context, subject) => ({
      accountId: subject,
      claims: () => ({ sub: subject, ...getClaims(subject) }),
    }),
  };
}

async function readLoginResult(
  provider: Provider,
  request: IncomingMessage,
): Promise<InteractionResults> {
  const form = new URLSearchParams(await text(request));
  const accountId = form.get('login');
  if (form.has('cancel') || !accountId) return { error: 'access_denied' };
  const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
  grant.addOIDCScope('openid email');
  return { login: { accountId }, consent: { grantId: await grant.save() } };
}

/** Starts an in-memory OpenID Connect provider on loopback, which asks for no password. */
export async function startOidcProvider(options: ProviderOptions) {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const issuer = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  const clientSecret = randomUUID();
  const provider = new Provider(issuer, createConfiguration(options, clientSecret));
  const handleProtocolRequest = provider.callback();

  async function handleLogin(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.method === 'POST') {
      return provider.interactionFinished(
        request,
        response,
        await readLoginResult(provider, request),
      );
    }
    const { params } = await provider.interactionDetails(request, response);
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(options.renderLoginPage(String(params.login_hint ?? '')));
  }

  httpServer.on('request', (request, response) => {
    if (!request.url?.startsWith('/interaction/')) return handleProtocolRequest(request, response);
    return handleLogin(request, response).catch((error: Error) =>
      response.writeHead(400).end(error.message),
    );
  });

  return {
    clientSettings: { issuer, clientId: CLIENT_ID, clientSecret },
    stop(): void {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}

import type { Router } from 'express';
import type { AppContext } from '../../server/src/context.ts';
import { listAccountsByEmail } from '../../server/src/repositories/sessions.ts';
import { SSO_CALLBACK_PATH } from '../../server/src/services/sso-authorization.ts';
import { configureSso } from '../../server/src/services/sso-configuration.ts';
import { startOidcProvider, type EmailClaims } from '../../server/tests/support/oidc-provider.ts';
import { getDemoEmail } from './demo/people.ts';

const COORDINATOR_EMAIL = getDemoEmail('grace');
const EMAIL_DOMAIN = COORDINATOR_EMAIL.slice(COORDINATOR_EMAIL.indexOf('@') + 1);

/** The start of the address selects how the identity service describes it. */
function getClaims(email: string): EmailClaims {
  // Microsoft Entra omits `email_verified`.
  if (email.startsWith('entra@')) return { email };
  return { email, email_verified: !email.startsWith('unverified@') };
}

function renderLoginPage(loginHint: string): string {
  const escapedHint = loginHint.replace(/[&"<>]/g, (character) => `&#${character.charCodeAt(0)};`);
  return `<!doctype html>
<html lang="en-AU">
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Work account sign-in</title>
  <style>
    form { display: grid; gap: 12px; max-width: 320px; margin: 48px auto; font: 16px system-ui; }
    input, button { padding: 12px; font: inherit; }
  </style>
  <form method="post">
    <h1>Work account</h1>
    <p>This development identity service needs no password.</p>
    <label for="login">Email</label>
    <input id="login" name="login" type="email" value="${escapedHint}" required />
    <button>Sign in</button>
    <button name="cancel" formnovalidate>Cancel</button>
  </form>
</html>`;
}

/**
 * Starts a local identity service and makes it the main demo organization's single sign-on.
 * `POST /sso-connections` on `devRouter` connects another organization to it.
 * Call it once `config.publicUrl` is final. Returns a function that stops the service.
 */
export async function startDemoOidcProvider(
  context: AppContext,
  devRouter: Router,
): Promise<() => void> {
  const { clientSettings, stop } = await startOidcProvider({
    callbackUrl: context.config.publicUrl + SSO_CALLBACK_PATH,
    getClaims,
    renderLoginPage,
  });
  const [account] = listAccountsByEmail(context.database, COORDINATOR_EMAIL);
  if (account) {
    configureSso(context, {
      ...clientSettings,
      orgId: account.organization.id,
      emailDomain: EMAIL_DOMAIN,
    });
  }
  devRouter.post('/sso-connections', ({ body: { orgId, emailDomain } }, response) => {
    configureSso(context, { ...clientSettings, orgId, emailDomain });
    response.json({});
  });
  return stop;
}

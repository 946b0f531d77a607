import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { create as createAxios } from 'axios';
import { redirectSystemPath } from '@/app/+native-intent';
import { createProvider } from '../support/provider';
import { launchApp, press, server, typeText } from '../support/render-app';

/** Follows the redirects as a browser would, submitting `form` on the login page. */
async function browseToAppRedirect(authorizationUrl: string, form: string) {
  const browser = createAxios({
    adapter: 'http',
    proxy: false,
    maxRedirects: 0,
    validateStatus: null,
  });
  const cookies: string[] = [];
  let url = new URL(authorizationUrl);
  while (url.protocol !== 'alongside:') {
    const isLoginPage = url.pathname.startsWith('/interaction/');
    const { headers } = await browser.request({
      url: url.href,
      headers: { Cookie: cookies.join('; ') },
      ...(isLoginPage && { method: 'POST', data: form }),
    });
    cookies.push(...(headers['set-cookie'] ?? []).map((cookie) => cookie.replace(/;.*/, '')));
    url = new URL(headers.location, url);
  }
  return url.href;
}

/** Starts single sign-on as Leila, whose address starts with `mailbox`. */
async function startSso(mailbox: string, getLoginForm = (email: string) => `login=${email}`) {
  const { coordinator, createUser } = await createProvider(server);
  const emailDomain = `${randomUUID()}.example.org`;
  const email = `${mailbox}@${emailDomain}`;
  await createUser({ name: 'Leila Haddad', email });
  await server.anonymous.post('/dev/sso-connections', { orgId: coordinator.orgId, emailDomain });
  const phone = await launchApp();
  phone.ssoBrowser.openAuthSession = (url) => browseToAppRedirect(url, getLoginForm(email));
  await typeText('Work email', email);
  await press('Use single sign-on');
  return email;
}

it('signs in with a verified work account', async () => {
  await startSso('leila');

  expect(await screen.findByText('Good morning, Leila')).toBeOnTheScreen();
});

it('links an account without email_verified through an emailed code', async () => {
  const email = await startSso('entra');
  await screen.findByText("Confirm it's you");

  await typeText(
    'Sign-in code',
    (await server.anonymous.get(`/dev/sign-in-code?email=${email}`)).code,
  );

  expect(await screen.findByText('Good morning, Leila')).toBeOnTheScreen();
});

it('reports a sign-in that is cancelled at the identity service', async () => {
  await startSso('leila', () => 'cancel=');

  expect(await screen.findByText('Sign-in was cancelled.')).toBeOnTheScreen();
});

it('explains an unknown work account', async () => {
  await startSso('leila', (email) => `login=other.${email}`);

  expect(await screen.findByText(/That work account isn't set up/)).toBeOnTheScreen();
});

it('explains an unverified email', async () => {
  await startSso('unverified');

  expect(await screen.findByText(/email isn't verified/)).toBeOnTheScreen();
});

it('shows a field error for a domain without single sign-on', async () => {
  await launchApp();

  await typeText('Work email', 'leila@example.net');
  await press('Use single sign-on');

  expect(await screen.findByText(/Single sign-on isn't set up/)).toBeOnTheScreen();
});

it.each([
  { path: 'alongside://sso?code=abc', initial: false, expected: null },
  { path: 'alongside://sso?code=abc', initial: true, expected: '/' },
  { path: 'alongside://alerts', initial: false, expected: 'alongside://alerts' },
])('routes $path with initial $initial to $expected', ({ expected, ...link }) => {
  expect(redirectSystemPath(link)).toBe(expected);
});

import { useEffect, useState, type CSSProperties, type ReactElement } from 'react';
import type { Session, SignInResult } from '@/api/generated';
import { openStoredUser } from '@/lib/session/stored-values';
import { FAKE_POSITIONS } from '../fakes/fake-location';
import { apiBaseUrl, services } from './preview-services';

interface DemoLogin {
  name: string;
  email: string;
  role: string;
  organizationName: string;
}

const POSITION_LABELS = { near: 'Near the client', far: '2 km away', denied: 'Permission denied' };

async function requestJson<Result>(path: string, body?: object): Promise<Result> {
  const response = await fetch(
    apiBaseUrl + path,
    body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  const result = await response.json();
  if (!response.ok) throw new Error(result.message);
  return result;
}

/** Runs the real code flow, with the code that the local SMTP receiver got, then restarts the app. */
async function signInAs(email: string): Promise<void> {
  await requestJson('/auth/code', { email });
  const { code } = await requestJson<{ code: string }>(
    `/dev/sign-in-code?email=${encodeURIComponent(email)}`,
  );
  let result = await requestJson<SignInResult>('/auth/verify', { email, code });
  if ('organizations' in result)
    result = await requestJson<Session>('/auth/verify', {
      email,
      code,
      orgId: result.organizations[0]?.id,
    });

  const storedUser = openStoredUser(services.keyValueStorage);
  await storedUser.load();
  await storedUser.save({ user: result.user });
  await services.tokenStorage.writeToken(result.token);
  window.location.assign('/');
}

export function PreviewPanel(): ReactElement {
  const [logins, setLogins] = useState<DemoLogin[]>([]);
  const [errorMessage, setErrorMessage] = useState('');
  const showError = (error: Error): void => setErrorMessage(error.message);

  useEffect(() => {
    requestJson<DemoLogin[]>('/dev/logins').then(setLogins, (error: Error) =>
      setErrorMessage(error.message),
    );
  }, []);

  return (
    <details open={window.innerWidth > 900} style={styles.panel}>
      <summary style={styles.summary}>Preview tools</summary>
      <div style={styles.controls}>
        {logins.map(({ name, email, role, organizationName }) => (
          <button key={email} onClick={() => signInAs(email).catch(showError)} style={styles.login}>
            Sign in as {name}
            <br />
            <small>
              {role}, {organizationName}
            </small>
          </button>
        ))}
        <label>
          Position{' '}
          <select
            onChange={({ target }) =>
              services.location.setPosition(
                FAKE_POSITIONS[target.value as keyof typeof FAKE_POSITIONS],
              )
            }
          >
            {Object.entries(POSITION_LABELS).map(([value, label]) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
        </label>
        <label>
          <input
            type="checkbox"
            onChange={({ target }) => services.network.setOnline(!target.checked)}
          />{' '}
          Offline
        </label>
        {errorMessage && <span role="alert">{errorMessage}</span>}
      </div>
    </details>
  );
}

const styles = {
  panel: {
    position: 'fixed',
    top: 0,
    right: 0,
    zIndex: 10,
    maxWidth: 230,
    padding: '2px 10px',
    borderBottomLeftRadius: 10,
    background: '#F1F3FC',
    color: '#0F172A',
    font: '13px system-ui',
  },
  summary: { cursor: 'pointer', fontWeight: 600 },
  controls: { display: 'grid', gap: 8, padding: '8px 0' },
  login: { textAlign: 'left', padding: 6, cursor: 'pointer' },
} satisfies Record<string, CSSProperties>;

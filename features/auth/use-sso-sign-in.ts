import { SSO_ERROR_MESSAGES, type SsoErrorCode } from '@domain/sso';
import {
  useExchangeSsoCodeMutation,
  useStartSsoMutation,
  type SsoEmailChallenge,
} from '@/api/generated';
import type { RequestFailure } from '@/api/http/request-failure';
import { useAppRuntime } from '@/lib/hooks/use-app';

/** What a first sign-in needs when the identity service does not vouch for the email. */
export type SsoLinkChallenge = SsoEmailChallenge & { codeVerifier: string };

type SsoOutcome =
  { status: 'signed_in' | 'cancelled' } | { status: 'challenged'; challenge: SsoLinkChallenge };

function toSsoFailure(errorCode: string | null): RequestFailure {
  const isKnown = errorCode !== null && Object.hasOwn(SSO_ERROR_MESSAGES, errorCode);
  const code = isKnown ? (errorCode as SsoErrorCode) : 'provider_error';
  return { kind: 'refused', code, message: SSO_ERROR_MESSAGES[code] };
}

/** Returns a function that signs in through the system browser. It rejects with a RequestFailure. */
export function useSsoSignIn(): (email: string) => Promise<SsoOutcome> {
  const { services, sessionManager } = useAppRuntime();
  const { ssoBrowser } = services;
  const [startSso] = useStartSsoMutation();
  const [exchangeSsoCode] = useExchangeSsoCodeMutation();

  return async (email) => {
    const { codeVerifier, codeChallenge } = await ssoBrowser.createPkcePair();
    const { authorizationUrl } = await startSso({
      ssoStartInput: { email, codeChallenge, redirectUri: ssoBrowser.redirectUri },
    }).unwrap();

    const redirectUrl = await ssoBrowser.openAuthSession(authorizationUrl);
    const parameters = redirectUrl && new URL(redirectUrl).searchParams;
    if (!parameters || parameters.get('error') === 'cancelled') return { status: 'cancelled' };
    const code = parameters.get('code');
    if (!code) throw toSsoFailure(parameters.get('error'));

    const result = await exchangeSsoCode({ ssoExchangeInput: { code, codeVerifier } }).unwrap();
    if ('linkToken' in result)
      return { status: 'challenged', challenge: { ...result, codeVerifier } };
    await sessionManager.signIn(result);
    return { status: 'signed_in' };
  };
}

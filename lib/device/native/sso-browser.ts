import { SSO_APP_REDIRECT_URI } from '@domain/sso';
import * as Crypto from 'expo-crypto';
import * as WebBrowser from 'expo-web-browser';
import type { SsoBrowser } from '../device-services';

const CODE_VERIFIER_BYTES = 32;

export const nativeSsoBrowser: SsoBrowser = {
  redirectUri: SSO_APP_REDIRECT_URI,
  async createPkcePair() {
    const bytes = await Crypto.getRandomBytesAsync(CODE_VERIFIER_BYTES);
    const codeVerifier = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
    const digest = await Crypto.digestStringAsync(
      Crypto.CryptoDigestAlgorithm.SHA256,
      codeVerifier,
      { encoding: Crypto.CryptoEncoding.BASE64 },
    );
    const codeChallenge = digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
    return { codeVerifier, codeChallenge };
  },
  async openAuthSession(authorizationUrl) {
    const result = await WebBrowser.openAuthSessionAsync(authorizationUrl, SSO_APP_REDIRECT_URI);
    return result.type === 'success' ? result.url : null;
  },
};

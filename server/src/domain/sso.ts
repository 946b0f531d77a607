/** The address at which the phone app receives the result of single sign-on. */
export const SSO_APP_REDIRECT_URI = 'alongside://sso';

/** User-facing messages, by the `error` parameter of the redirect to the app. */
export const SSO_ERROR_MESSAGES = {
  cancelled: 'Sign-in was cancelled.',
  expired: 'That sign-in has expired. Try again.',
  unknown_user:
    "That work account isn't set up in Alongside. Ask your coordinator, or sign in with an emailed code.",
  email_unverified:
    "Your work account's email isn't verified. Sign in with an emailed code instead.",
  provider_error:
    "Your organisation's sign-in isn't working right now. Try again, or sign in with an emailed code.",
};
export type SsoErrorCode = keyof typeof SSO_ERROR_MESSAGES;

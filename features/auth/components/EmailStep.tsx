import { SSO_ERROR_MESSAGES } from '@domain/sso';
import { isBlank } from '@domain/text';
import { useRef, useState, type ReactElement } from 'react';
import { useRequestSignInCodeMutation } from '@/api/generated';
import { FormFailureBanner, TextField } from '@/components/forms';
import { AppText, Banner, Button, Column, Panel } from '@/components/ui';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { useSsoSignIn, type SsoLinkChallenge } from '../use-sso-sign-in';

type SignInMethod = 'code' | 'sso';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
  onSsoChallenge(challenge: SsoLinkChallenge): void;
}

export function EmailStep({
  initialEmail,
  onCodeSent,
  onSsoChallenge,
}: EmailStepProps): ReactElement {
  const [requestSignInCode] = useRequestSignInCodeMutation();
  const signInWithSso = useSsoSignIn();
  // A ref, because the submission reads it in the event that sets it. Retry repeats the method.
  const requestedMethodRef = useRef<SignInMethod>('code');
  const [runningMethod, setRunningMethod] = useState<SignInMethod | null>(null);
  const [isSsoCancelled, setIsSsoCancelled] = useState(false);

  async function sendCode(email: string): Promise<void> {
    await requestSignInCode({ body: { email } }).unwrap();
    onCodeSent(email.trim());
  }

  async function openSso(email: string): Promise<void> {
    const outcome = await signInWithSso(email);
    if (outcome.status === 'cancelled') setIsSsoCancelled(true);
    if (outcome.status === 'challenged') onSsoChallenge(outcome.challenge);
  }

  const form = useAppForm({
    defaultValues: { email: initialEmail },
    validate: ({ email }) => ({ email: isBlank(email) ? 'Enter your work email.' : undefined }),
    onSubmit({ email }) {
      setIsSsoCancelled(false);
      setRunningMethod(requestedMethodRef.current);
      const signIn = requestedMethodRef.current === 'sso' ? openSso : sendCode;
      return signIn(email).finally(() => setRunningMethod(null));
    },
  });

  function submitEmail(method: SignInMethod): Promise<void> {
    requestedMethodRef.current = method;
    return form.submit();
  }

  return (
    <>
      <FormFailureBanner form={form} />
      {isSsoCancelled && (
        <Banner
          tone="info"
          icon="information-circle-outline"
          title={SSO_ERROR_MESSAGES.cancelled}
        />
      )}
      <Panel>
        <Column gap="xs">
          <AppText role="heading" variant="title">
            Sign in
          </AppText>
          <AppText tone="secondary">We&apos;ll email you a code. No password needed.</AppText>
        </Column>
        <TextField
          control={form.control}
          name="email"
          label="Work email"
          placeholder="you@example.org"
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => submitEmail('code')}
        />
        <Button
          label="Email me a code"
          isBusy={runningMethod === 'code'}
          onPress={() => submitEmail('code')}
        />
        <Button
          variant="secondary"
          icon="key-outline"
          label="Use single sign-on"
          isBusy={runningMethod === 'sso'}
          onPress={() => submitEmail('sso')}
        />
      </Panel>
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { Banner, useAndroidBack } from '@/components/ui';
import { useAppSelector } from '@/lib/hooks/use-app';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { SignInFrame } from '../components/SignInFrame';
import { SsoLinkStep } from '../components/SsoLinkStep';
import type { SsoLinkChallenge } from '../use-sso-sign-in';

type SignInStep =
  | { name: 'email' | 'code'; email: string }
  | { name: 'ssoLink'; email: string; challenge: SsoLinkChallenge };

export function SignInScreen(): ReactElement {
  const isExpired = useAppSelector((state) => state.session.isExpired);
  const [step, setStep] = useState<SignInStep>({ name: 'email', email: '' });

  function showEmailStep(): void {
    setStep({ name: 'email', email: step.email });
  }

  useAndroidBack(showEmailStep, step.name !== 'email');

  return (
    <SignInFrame>
      {isExpired && (
        <Banner
          tone="info"
          icon="lock-closed-outline"
          title="Please sign in again"
          message="Anything you hadn't sent is still on this phone."
        />
      )}
      {step.name === 'email' && (
        <EmailStep
          initialEmail={step.email}
          onCodeSent={(email) => setStep({ name: 'code', email })}
          onSsoChallenge={(challenge) =>
            setStep({ name: 'ssoLink', email: challenge.email, challenge })
          }
        />
      )}
      {step.name === 'code' && <CodeStep email={step.email} onChangeEmail={showEmailStep} />}
      {step.name === 'ssoLink' && (
        <SsoLinkStep challenge={step.challenge} onRestart={showEmailStep} />
      )}
    </SignInFrame>
  );
}

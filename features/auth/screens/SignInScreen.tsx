import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { useAppSelector } from '@/lib/hooks/use-app';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { SignInFrame } from '../components/SignInFrame';

export function SignInScreen(): ReactElement {
  const isExpired = useAppSelector((state) => state.session.isExpired);
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<'email' | 'code'>('email');

  function showCodeStep(submittedEmail: string): void {
    setEmail(submittedEmail);
    setStep('code');
  }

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
      {step === 'email' ? (
        <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
      ) : (
        <CodeStep email={email} onChangeEmail={() => setStep('email')} />
      )}
    </SignInFrame>
  );
}

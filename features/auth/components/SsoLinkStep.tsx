import type { ReactElement } from 'react';
import { useConfirmSsoLinkMutation } from '@/api/generated';
import { useAppRuntime } from '@/lib/hooks/use-app';
import type { SsoLinkChallenge } from '../use-sso-sign-in';
import { CodeForm } from './CodeForm';

interface SsoLinkStepProps {
  challenge: SsoLinkChallenge;
  onRestart(): void;
}

export function SsoLinkStep({
  challenge: { email, ...proof },
  onRestart,
}: SsoLinkStepProps): ReactElement {
  const { sessionManager } = useAppRuntime();
  const [confirmSsoLink] = useConfirmSsoLinkMutation();

  async function confirmLink(code: string): Promise<void> {
    const session = await confirmSsoLink({ ssoLinkInput: { ...proof, code } }).unwrap();
    await sessionManager.signIn(session);
  }

  return (
    <CodeForm
      title="Confirm it's you"
      instruction="You only do this once. To link your work account, enter the 6-digit code we sent to"
      email={email}
      backLabel="Start again"
      onBack={onRestart}
      onSubmit={confirmLink}
    />
  );
}

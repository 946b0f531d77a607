import { useEffect, useState, type ReactElement } from 'react';
import { useRequestSignInCodeMutation } from '@/api/generated';
import { AppText, Button } from '@/components/ui';
import { useAction } from '@/lib/hooks/use-action';
import { useToast } from '@/lib/hooks/use-toast';

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ email }: { email: string }): ReactElement {
  const [requestSignInCode] = useRequestSignInCodeMutation();
  const showToast = useToast();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    if (remainingSeconds === 0) return;
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1_000);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  const resend = useAction(async () => {
    await requestSignInCode({ body: { email } }).unwrap();
    setRemainingSeconds(RESEND_DELAY_SECONDS);
    showToast('New code sent');
  });

  if (remainingSeconds > 0) {
    return (
      <AppText variant="caption" tone="muted" isTabular>
        Send again in 0:{String(remainingSeconds).padStart(2, '0')}
      </AppText>
    );
  }
  return (
    <Button
      variant="text"
      label="Send again"
      isBusy={resend.isRunning}
      onPress={() => resend.run()}
    />
  );
}

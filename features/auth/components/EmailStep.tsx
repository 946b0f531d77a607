import { isBlank } from '@domain/text';
import type { ReactElement } from 'react';
import { useRequestSignInCodeMutation } from '@/api/generated';
import { FormFailureBanner, TextField } from '@/components/forms';
import { AppText, Button, Column, Panel } from '@/components/ui';
import { useAppForm } from '@/lib/hooks/use-app-form';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const [requestSignInCode] = useRequestSignInCodeMutation();
  const form = useAppForm({
    defaultValues: { email: initialEmail },
    validate: ({ email }) => ({ email: isBlank(email) ? 'Enter your work email.' : undefined }),
    async onSubmit({ email }) {
      await requestSignInCode({ body: { email } }).unwrap();
      onCodeSent(email.trim());
    },
  });

  return (
    <>
      <FormFailureBanner form={form} />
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
          onSubmitEditing={form.submit}
        />
        <Button label="Email me a code" isBusy={form.isSubmitting} onPress={form.submit} />
      </Panel>
    </>
  );
}

import type { ReactElement } from 'react';
import { FormFailureBanner } from '@/components/forms';
import { AppText, Button, Column, Panel, Row } from '@/components/ui';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { CODE_LENGTH, CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeFormProps {
  title: string;
  /** The words before the email address. */
  instruction: string;
  email: string;
  backLabel: string;
  onBack(): void;
  onSubmit(code: string): Promise<void>;
}

export function CodeForm({
  title,
  instruction,
  email,
  backLabel,
  onBack,
  onSubmit,
}: CodeFormProps): ReactElement {
  const form = useAppForm({
    defaultValues: { code: '' },
    validate: ({ code }) => ({
      code: code.length === CODE_LENGTH ? undefined : 'Enter the 6-digit code from the email.',
    }),
    onSubmit: ({ code }) => onSubmit(code),
  });
  return (
    <>
      <FormFailureBanner form={form} />
      <Panel>
        <Column gap="xs">
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText tone="secondary">
            {instruction} <AppText variant="bodyStrong">{email}</AppText>
          </AppText>
        </Column>
        <CodeField control={form.control} onComplete={form.submit} />
        <Column gap="xs">
          <Button label="Sign in" isBusy={form.isSubmitting} onPress={form.submit} />
          <Row justify="space-between" wrap>
            <Button variant="text" label={backLabel} onPress={onBack} />
            <ResendCodeButton email={email} />
          </Row>
        </Column>
      </Panel>
    </>
  );
}

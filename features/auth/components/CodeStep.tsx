import { useState, type ReactElement } from 'react';
import { useVerifySignInCodeMutation, type OrganizationChoice } from '@/api/generated';
import { FormFailureBanner } from '@/components/forms';
import { AppText, Button, Column, ListRow, Panel, Row, RowGroup } from '@/components/ui';
import { useAction } from '@/lib/hooks/use-action';
import { useAppRuntime } from '@/lib/hooks/use-app';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { CODE_LENGTH, CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';

export function CodeStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail(): void;
}): ReactElement {
  const { sessionManager } = useAppRuntime();
  const [verifySignInCode] = useVerifySignInCodeMutation();
  const [organizations, setOrganizations] = useState<OrganizationChoice['organizations'] | null>(
    null,
  );

  async function verifyCode(code: string, orgId?: string): Promise<void> {
    const result = await verifySignInCode({ body: { email, code, orgId } }).unwrap();
    if ('token' in result) await sessionManager.signIn(result);
    else setOrganizations(result.organizations);
  }

  const form = useAppForm({
    defaultValues: { code: '' },
    validate: ({ code }) => ({
      code: code.length === CODE_LENGTH ? undefined : 'Enter the 6-digit code from the email.',
    }),
    onSubmit: ({ code }) => verifyCode(code),
  });
  const chooseOrganization = useAction((orgId: string) =>
    verifyCode(form.getValues('code'), orgId),
  );
  const changeEmailButton = <Button variant="text" label="Change email" onPress={onChangeEmail} />;

  if (organizations) {
    return (
      <Panel>
        <AppText role="heading" variant="title">
          Who are you working for?
        </AppText>
        <RowGroup>
          {organizations.map(({ id, name }) => (
            <ListRow
              key={id}
              icon="business-outline"
              title={name}
              onPress={() => chooseOrganization.run(id)}
            />
          ))}
        </RowGroup>
        <Row>{changeEmailButton}</Row>
      </Panel>
    );
  }
  return (
    <>
      <FormFailureBanner form={form} />
      <Panel>
        <Column gap="xs">
          <AppText role="heading" variant="title">
            Check your email
          </AppText>
          <AppText tone="secondary">
            Enter the 6-digit code we sent to <AppText variant="bodyStrong">{email}</AppText>
          </AppText>
        </Column>
        <CodeField control={form.control} onComplete={form.submit} />
        <Column gap="xs">
          <Button label="Sign in" isBusy={form.isSubmitting} onPress={form.submit} />
          <Row justify="space-between" wrap>
            {changeEmailButton}
            <ResendCodeButton email={email} />
          </Row>
        </Column>
      </Panel>
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useVerifySignInCodeMutation, type OrganizationChoice } from '@/api/generated';
import { AppText, Button, ListRow, Panel, Row, RowGroup } from '@/components/ui';
import { useAction } from '@/lib/hooks/use-action';
import { useAppRuntime } from '@/lib/hooks/use-app';
import { CodeForm } from './CodeForm';

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const { sessionManager } = useAppRuntime();
  const [verifySignInCode] = useVerifySignInCodeMutation();
  const [choice, setChoice] = useState<(OrganizationChoice & { code: string }) | null>(null);

  async function verifyCode(code: string, orgId?: string): Promise<void> {
    const result = await verifySignInCode({ body: { email, code, orgId } }).unwrap();
    if ('token' in result) await sessionManager.signIn(result);
    else setChoice({ ...result, code });
  }

  const chooseOrganization = useAction(verifyCode);

  if (!choice) {
    return (
      <CodeForm
        title="Check your email"
        instruction="Enter the 6-digit code we sent to"
        email={email}
        backLabel="Change email"
        onBack={onChangeEmail}
        onSubmit={verifyCode}
      />
    );
  }
  return (
    <Panel>
      <AppText role="heading" variant="title">
        Who are you working for?
      </AppText>
      <RowGroup>
        {choice.organizations.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="business-outline"
            title={name}
            onPress={() => chooseOrganization.run(choice.code, id)}
          />
        ))}
      </RowGroup>
      <Row>
        <Button variant="text" label="Change email" onPress={onChangeEmail} />
      </Row>
    </Panel>
  );
}

import { CREDENTIAL_LABELS, validateCredential, type CredentialType } from '@domain/credentials';
import { formatDateWithYear } from '@domain/time-format';
import type { ReactElement } from 'react';
import { useSaveCredentialMutation, type Credential } from '@/api/generated';
import { DateField, FormSheet, TextField } from '@/components/forms';
import { Button } from '@/components/ui';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { useToast } from '@/lib/hooks/use-toast';

interface CredentialSheetProps {
  workerId: string;
  type: CredentialType;
  /** Undefined while the worker has no credential of this `type`. */
  credential: Credential | undefined;
  onRemove(): void;
  onClose(): void;
}

export function CredentialSheet({
  workerId,
  type,
  credential,
  onRemove,
  onClose,
}: CredentialSheetProps): ReactElement {
  const [saveCredential] = useSaveCredentialMutation();
  const showToast = useToast();
  const form = useAppForm({
    draftKey: `credential:${workerId}:${type}`,
    defaultValues: { number: credential?.number ?? '', expiryDate: credential?.expiryDate ?? '' },
    validate: validateCredential,
    async onSubmit(saveCredentialBody) {
      await saveCredential({ id: workerId, type, saveCredentialBody }).unwrap();
      showToast('Credential saved');
      onClose();
    },
  });

  return (
    <FormSheet
      title={CREDENTIAL_LABELS[type]}
      form={form}
      submitLabel="Save credential"
      secondaryAction={
        credential && <Button variant="dangerText" label="Remove credential" onPress={onRemove} />
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="number"
        label="Number"
        placeholder="On the card or certificate"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField
        control={form.control}
        name="expiryDate"
        label="Expiry date"
        hint="You'll both get an alert 60 days before, 14 days before and when it expires."
        formatValue={formatDateWithYear}
        isYearFirst
      />
    </FormSheet>
  );
}

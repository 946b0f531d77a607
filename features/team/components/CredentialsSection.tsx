import { CREDENTIAL_LABELS, CREDENTIAL_TYPES, type CredentialType } from '@domain/credentials';
import { useState, type ReactElement } from 'react';
import { useRemoveCredentialMutation } from '@/api/generated';
import { ConfirmSheet } from '@/components/forms';
import { SectionPlaceholder } from '@/components/layout';
import { CredentialList } from '@/components/records/CredentialList';
import { Button, ListRow, RowGroup, Section, Sheet } from '@/components/ui';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { useToast } from '@/lib/hooks/use-toast';
import { CredentialSheet } from './CredentialSheet';

type OpenSheet = { step: 'choose' } | { step: 'edit' | 'remove'; type: CredentialType };

export function CredentialsSection({ workerId }: { workerId: string }): ReactElement {
  const query = useCachedQuery('listCredentials', { id: workerId });
  const [removeCredential] = useRemoveCredentialMutation();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const showToast = useToast();

  const credentials = query.data?.items;
  if (!credentials) {
    return (
      <Section title="Credentials">
        <SectionPlaceholder query={query} skeletonHeights={[150]} />
      </Section>
    );
  }
  const missingTypes = CREDENTIAL_TYPES.filter((type) =>
    credentials.every((credential) => credential.type !== type),
  );
  const closeSheet = (): void => setSheet(null);

  return (
    <Section
      title="Credentials"
      accessory={
        missingTypes.length > 0 && (
          <Button
            variant="text"
            label="Add a credential"
            onPress={() => setSheet({ step: 'choose' })}
          />
        )
      }
    >
      <CredentialList
        credentials={credentials}
        onPress={({ type }) => setSheet({ step: 'edit', type })}
      />
      {sheet?.step === 'choose' && (
        <Sheet title="Add a credential" onClose={closeSheet}>
          <RowGroup>
            {missingTypes.map((type) => (
              <ListRow
                key={type}
                icon="ribbon-outline"
                title={CREDENTIAL_LABELS[type]}
                onPress={() => setSheet({ step: 'edit', type })}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
      {sheet?.step === 'edit' && (
        <CredentialSheet
          workerId={workerId}
          type={sheet.type}
          credential={credentials.find(({ type }) => type === sheet.type)}
          onRemove={() => setSheet({ step: 'remove', type: sheet.type })}
          onClose={closeSheet}
        />
      )}
      {sheet?.step === 'remove' && (
        <ConfirmSheet
          isDestructive
          title="Remove this credential?"
          subtitle={CREDENTIAL_LABELS[sheet.type]}
          message="Its expiry will no longer raise alerts, or be checked when you assign shifts."
          confirmLabel="Remove"
          onConfirm={async () => {
            await removeCredential({ id: workerId, type: sheet.type }).unwrap();
            showToast('Credential removed');
          }}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}

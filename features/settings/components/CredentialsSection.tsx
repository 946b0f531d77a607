import type { ReactElement } from 'react';
import { SectionPlaceholder } from '@/components/layout';
import { CredentialList } from '@/components/records/CredentialList';
import { AppText, Section } from '@/components/ui';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';

export function CredentialsSection({ workerId }: { workerId: string }): ReactElement {
  const query = useCachedQuery('listCredentials', { id: workerId });
  return (
    <Section title="Your credentials" variant="overline">
      {query.data ? (
        <CredentialList credentials={query.data.items} />
      ) : (
        <SectionPlaceholder query={query} skeletonHeights={[132]} />
      )}
      <AppText variant="caption" tone="muted">
        When you renew one, send it to your coordinator to record.
      </AppText>
    </Section>
  );
}
